import { z } from 'zod';

import { placeSchema } from '../geo/district';
import { decodePath } from '../geo/polyline';
import { idSchema } from '../id';
import { cursorSchema, type Page } from '../page';
import { AREA_LIMITS } from '../privacy/limits';
import { areaNameSchema } from '../privacy/privateArea';
import { proseOf } from '../text';
import {
  CASE_STATUSES,
  DECISIONS,
  MODERATION_LIMITS,
  type ShownCase,
  type ShownDecision,
  type ShownFeedback,
} from './moderation';

export { TRUST_QUERIES } from './queries';

const note = proseOf(MODERATION_LIMITS.longestNote);

const cornersSchema = z.array(placeSchema).min(3);

export const TRUST_INPUTS = {
  readCases: z.strictObject({ status: z.enum(CASE_STATUSES), after: cursorSchema }),
  readDecisions: z.strictObject({ after: cursorSchema }),
  readFeedback: z.strictObject({ after: cursorSchema }),
  /** `reportCount` is the one that the moderator saw, so that no report is waved through unread. */
  decideCase: z.strictObject({
    caseId: idSchema,
    decision: z.enum(DECISIONS),
    reportCount: z.int().min(0),
    note,
  }),
  /** For a rider whose content was reported, rather than they themselves. */
  hideRider: z.strictObject({ riderId: idSchema, note }),
  /** Names the caller, so that it cannot hit whoever has signed in since the question was asked. */
  deleteAccount: z.strictObject({ riderId: idSchema, eraseWords: z.boolean() }),
  isAccountGone: z.strictObject({ riderId: idSchema }),
  saveArea: z.strictObject({
    id: idSchema,
    name: areaNameSchema.shape.name,
    outline: z
      .string()
      .max(AREA_LIMITS.longestOutline)
      .regex(/^[?-~]+$/)
      .refine((outline) => cornersSchema.safeParse(decodePath(outline)).success),
  }),
} as const;

export interface TrustOutputs {
  readCases: Page<ShownCase>;
  readDecisions: Page<ShownDecision>;
  readFeedback: Page<ShownFeedback>;
  decideCase: null;
  hideRider: null;
  deleteAccount: null;
  isAccountGone: boolean;
  saveArea: null;
}
