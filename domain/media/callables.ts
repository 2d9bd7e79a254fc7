import { z } from 'zod';

import { idSchema } from '../id';
import { MEDIA_LIMITS } from './limits';
import { MEDIA_KINDS, urlSchema } from './media';

export const MEDIA_INPUTS = {
  signUpload: z.strictObject({
    id: idSchema,
    kind: z.enum(MEDIA_KINDS),
    bytes: z.int().min(1).max(MEDIA_LIMITS.largestVideoBytes),
  }),
  removeUpload: z.strictObject({ url: urlSchema }),
} as const;

export interface MediaOutputs {
  /** The file is sent to `uploadUrl` with `headers`, and can then be read at `url`. */
  signUpload: { uploadUrl: string; headers: Record<string, string>; url: string };
  removeUpload: null;
}
