import { z } from 'zod';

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
  targetType: z.enum(['rider', 'post', 'comment', 'message', 'route', 'meetup', 'clan', 'listing']),
  /** A message's is its conversation's id, a full stop, and its own. */
  targetId: z.string().regex(/^[a-z0-9][\w-]{0,140}(\.[a-z0-9-]{1,64})?$/i),
  reason: z.enum(REPORT_REASONS),
  note: proseOf(SOCIAL_LIMITS.longestReportNote, 'noteLength'),
});

export type ReportTarget = Pick<z.output<typeof reportSchema>, 'targetType' | 'targetId'>;

export const messageTarget = (message: { conversationId: string; id: string }): ReportTarget => ({
  targetType: 'message',
  targetId: `${message.conversationId}.${message.id}`,
});
