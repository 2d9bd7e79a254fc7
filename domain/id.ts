import { z } from 'zod';

/** Safe as a Firestore document id and as part of a storage key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
