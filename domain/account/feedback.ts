import { z } from 'zod';

import { filled, proseOf } from '../text';
import { DAY_MS } from '../time';

export const FEEDBACK_TOPICS = ['question', 'idea', 'problem'] as const;

export const FEEDBACK_LIMITS = {
  longestMessage: 2000,
  perRider: { most: 20, windowMs: DAY_MS },
} as const;

export const feedbackSchema = z.strictObject({
  topic: z.enum(FEEDBACK_TOPICS),
  message: filled(proseOf(FEEDBACK_LIMITS.longestMessage, 'settings:contact.tooLong')),
});
