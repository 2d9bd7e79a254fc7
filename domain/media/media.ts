import { z } from 'zod';

import { lineOf } from '../text';
import { MEDIA_LIMITS } from './limits';

export const MEDIA_KINDS = ['image', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const urlSchema = z.string().min(1).max(MEDIA_LIMITS.longestUrl);
const side = z.int().min(1).max(MEDIA_LIMITS.longestSidePx);

/** A photo or a video. Until it is uploaded, its addresses name files that the phone keeps. */
export const mediaSchema = z.strictObject({
  kind: z.enum(MEDIA_KINDS),
  url: urlSchema,
  /** The small copy of a photo, or the poster of a video. */
  cardUrl: urlSchema,
  w: side,
  h: side,
  /** A hash of the picture, which is drawn blurred while the picture loads. */
  blur: z.string().max(MEDIA_LIMITS.longestBlur),
  alt: lineOf(MEDIA_LIMITS.longestAlt),
});

export const photoSchema = mediaSchema.refine(({ kind }) => kind === 'image', 'Must be a photo');

export type Media = z.output<typeof mediaSchema>;

export function filesOf(media: readonly Media[]): string[] {
  return [...new Set(media.flatMap(({ url, cardUrl }) => [url, cardUrl]))];
}

/** For a field that holds one file, several or none. */
export const mediaIn = (field: Media | readonly Media[] | null | undefined): Media[] =>
  [field ?? []].flat();
