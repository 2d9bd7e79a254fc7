export const FEED_LIMITS = {
  longestPost: 2000,
  longestComment: 500,
  mostPhotos: 10,
  /** Further handles in one text stay plain words. */
  mostMentions: 10,
  /** How many of a rider's posts a new follower gets. */
  recentPosts: 20,
} as const;
