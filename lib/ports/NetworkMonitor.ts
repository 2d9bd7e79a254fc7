export interface NetworkMonitor {
  /** Reports the current state, then each change. */
  watch(listener: (online: boolean) => void): () => void;
  /** The same, for whether the rider pays for the data. */
  watchMobileData(listener: (onMobileData: boolean) => void): () => void;
}
