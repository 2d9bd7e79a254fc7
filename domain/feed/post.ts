import { z } from 'zod';

import { idSchema } from '../id';
import { type Media, mediaSchema } from '../media/media';
import { trackSourceSchema } from '../routes/route';
import type { Track } from '../routes/track';
import { isBlank, proseOf } from '../text';
import { FEED_LIMITS } from './limits';
import type { Mention } from './mentions';

export const POST_AUDIENCES = ['everyone', 'friends', 'clan'] as const;
export type PostAudience = (typeof POST_AUDIENCES)[number];

/** `posts/{id}`. */
export interface Post {
  readonly id: string;
  /** Null once its author has deleted their account. */
  readonly authorId: string | null;
  readonly text: string;
  readonly mentions: readonly Mention[];
  readonly media: readonly Media[];
  readonly track: Track | null;
  /** Null where the track is a ride's. */
  readonly routeName: string | null;
  readonly audience: PostAudience;
  /** The clan that the audience means, if it means one. */
  readonly clanId: string | null;
  readonly likeCount: number;
  readonly commentCount: number;
  readonly hidden: boolean;
  readonly createdAt: number;
  readonly editedAt: number | null;
}

/** A post as one rider has read it. */
export interface SeenPost extends Post {
  readonly liked: boolean;
}

export const postTextSchema = proseOf(FEED_LIMITS.longestPost);

export const saysNothing = (post: {
  text: string;
  media: readonly unknown[];
  track: unknown;
}): boolean => isBlank(post.text) && post.media.length === 0 && post.track === null;

export const newPostSchema = z
  .strictObject({
    id: idSchema,
    text: postTextSchema,
    media: z
      .array(mediaSchema)
      .max(FEED_LIMITS.mostPhotos)
      .refine(
        (media) => media.length === 1 || media.every(({ kind }) => kind === 'image'),
        'A video stands alone',
      ),
    track: trackSourceSchema.nullable(),
    audience: z.enum(POST_AUDIENCES),
  })
  .refine((post) => !saysNothing(post), 'A post needs text, media or a track');

export function withEdit<Edited extends Pick<Post, 'text' | 'media'>>(
  post: Edited,
  { text, alts }: { text: string; alts: readonly string[] },
): Edited {
  const media = post.media.map((one, index) => ({ ...one, alt: alts[index] ?? one.alt }));
  return { ...post, text, media };
}
