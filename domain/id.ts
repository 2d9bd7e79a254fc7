import { z } from 'zod';

/** Safe as a Firestore document id and as part of a storage key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** The name of a document that belongs to someone. Phones make ids, so two riders' may be the same. */
export const ownedId = (ownerId: string, id: string): string => `${ownerId}_${id}`;
