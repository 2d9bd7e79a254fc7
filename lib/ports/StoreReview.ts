export type StoreReview = object;
