export const AREA_LIMITS = {
  longestName: 40,
  longestOutline: 4000,
  /** What "Hide me around here" promises to cover. */
  homeRadiusM: 300,
} as const;
