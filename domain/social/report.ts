import { z } from 'zod';

import { idSchema } from '../id';
import { proseOf } from '../text';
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
  targetType: z.enum(['rider', 'post', 'comment']),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: proseOf(SOCIAL_LIMITS.longestReportNote, 'noteLength'),
});

export type ReportTarget = Pick<z.output<typeof reportSchema>, 'targetType' | 'targetId'>;
