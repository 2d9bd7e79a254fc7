export const AREA_LIMITS = {
  longestName: 40,
  longestOutline: 4000,
  /** What a circle promises to cover. */
  radiiM: [300, 600, 1000],
  /** Fewer than a circle has, which is how the two are told apart. */
  mostDrawnCorners: 40,
} as const;

/** For "Hide me around here". */
export const [QUICK_RADIUS_M] = AREA_LIMITS.radiiM;
