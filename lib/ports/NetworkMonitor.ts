export interface NetworkMonitor {
  /** Reports the current state, then each change. */
  watch(listener: (online: boolean) => void): () => void;
}
