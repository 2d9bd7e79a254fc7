export const AREA_LIMITS = {
  longestName: 40,
  longestOutline: 4000,
  /** What a circle promises to cover. "Hide me around here" takes the first. */
  radiiM: [300, 600, 1000],
  /** Fewer than a circle has, which is how the two are told apart. */
  mostDrawnCorners: 40,
} as const;
