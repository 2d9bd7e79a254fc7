const MB = 1_000_000;

export const MEDIA_LIMITS = {
  largestPhotoBytes: 50 * MB,
  largestVideoBytes: 200 * MB,
  longestVideoS: 60,
  longestAlt: 300,
  longestUrl: 500,
  longestBlur: 100,
  longestSidePx: 8192,
} as const;
