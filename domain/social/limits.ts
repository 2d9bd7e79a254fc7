export const SOCIAL_LIMITS = {
  mostFollows: 5000,
  mostBlocks: 5000,
  mostSearchResults: 20,
  longestReportNote: 500,
} as const;
