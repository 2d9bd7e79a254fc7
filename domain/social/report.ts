import { z } from 'zod';

import { idSchema } from '../id';
import { SOCIAL_LIMITS } from './limits';

export const REPORT_REASONS = [
  'following_me',
  'harassment',
  'dangerous',
  'offensive',
  'spam',
  'other',
] as const;

export const reportSchema = z.strictObject({
  targetType: z.enum(['rider']),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z
    .string()
    .trim()
    .refine((note) => note.length <= SOCIAL_LIMITS.longestReportNote, 'noteLength'),
});
