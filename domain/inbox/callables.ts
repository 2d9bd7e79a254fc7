import { z } from 'zod';

export const INBOX_INPUTS = {
  /** A token belongs to one rider at a time: whoever last signed in on that phone. */
  setPushToken: z.strictObject({ token: z.string().min(1).max(4096), active: z.boolean() }),
} as const;

export interface InboxOutputs {
  setPushToken: null;
}
