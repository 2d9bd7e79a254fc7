import type { z } from 'zod';

import { photoSchema } from '@/domain/media/media';
import { newRiderSchema } from '@/domain/rider/rider';

/** The avatar follows through the outbox, since only a rider with a profile may upload. */
export const answersSchema = newRiderSchema.extend({ avatar: photoSchema.nullable() });

export type Answers = z.input<typeof answersSchema>;
