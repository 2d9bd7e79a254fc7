import type { StoreReview } from '@/lib/ports/StoreReview';

export const expoStoreReview: StoreReview = {};
