export interface StoreReview {
  /** False where there is no review sheet. The system rations it, and never says if it showed. */
  ask(): Promise<boolean>;
  /** Absent while the app has no page in the store. */
  readonly openPage?: () => Promise<void>;
}
