import { z } from 'zod';

import { idSchema } from '../id';
import { filled, proseOf } from '../text';
import { FEED_LIMITS } from './limits';
import type { Mention } from './mentions';

/** `comments/{id}`. */
export interface Comment {
  readonly id: string;
  readonly postId: string;
  /** The comment that this one answers, which is never itself a reply. */
  readonly parentId: string | null;
  /** Null once its author has deleted their account. */
  readonly authorId: string | null;
  readonly text: string;
  readonly mentions: readonly Mention[];
  readonly replyCount: number;
  /** A removed comment stays without its text, so that readers hear of it and a resend finds it. */
  readonly removed: boolean;
  readonly createdAt: number;
  readonly changedAt: number;
}

export const newCommentSchema = z.strictObject({
  id: idSchema,
  postId: idSchema,
  parentId: idSchema.nullable(),
  text: filled(proseOf(FEED_LIMITS.longestComment)),
});
