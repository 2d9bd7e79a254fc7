export interface MotionSensor {
  /** Reports the total acceleration in g, about ten times a second, in the foreground only. */
  watch(listener: (g: number) => void): () => void;
}
