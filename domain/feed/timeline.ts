import { z } from 'zod';

import { idSchema } from '../id';
import type { Ties } from '../social/ties';

/** `of` is the id of a rider or a city. `home` is a rider's Following feed, and `profile` their own posts. */
export const timelineSchema = z.strictObject({
  kind: z.enum(['home', 'profile', 'city', 'world']),
  of: idSchema,
});

export type Timeline = z.output<typeof timelineSchema>;

/** `timelines/{kind}_{of}_{postId}`. It holds no content, so the post's own audience has the last word. */
export interface TimelineEntry extends Timeline {
  readonly postId: string;
  readonly createdAt: number;
  /** Only in a home timeline, since blocked riders can list the others. */
  readonly authorId: string | null;
}

export const WORLD: Timeline = { kind: 'world', of: 'world' };
export const cityTimeline = (cityId: number): Timeline => ({ kind: 'city', of: String(cityId) });

/** Whose posts belong in a reader's Following feed. */
export function reachesHome(authorId: string, readerId: string, ties: Ties): boolean {
  const isTied = ties.following.includes(authorId) || ties.clanmates.includes(authorId);
  return authorId === readerId || (isTied && !ties.blocking.includes(authorId));
}
