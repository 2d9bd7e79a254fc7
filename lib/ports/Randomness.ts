/** Must be unpredictable: it decides how far a private area lies off the rider's door. */
export interface Randomness {
  id(): string;
  /** From 0 up to, not including, 1. */
  fraction(): number;
}
