import { Timestamp } from 'firebase-admin/firestore';
import { randomInt, timingSafeEqual } from 'node:crypto';

import type { Refusal } from '@/domain/refusals';
import { SIGN_IN_LIMITS } from '@/domain/signIn/signIn';

import { collection } from '../core/documents';
import { keyedHash } from '../core/keyedHash';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';

const { codeDigits, codeLifeMs, triesPerCode } = SIGN_IN_LIMITS;

const codeDocumentOf = (server: Server, email: string) =>
  collection(server.db, 'signInCodes').doc(keyedHash(server, 'address', email));

/** Makes a code for the address, in place of any earlier one. */
export async function issueCode(server: Server, email: string): Promise<string> {
  const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
  await codeDocumentOf(server, email).set({
    codeHash: keyedHash(server, 'code', email, code),
    triesLeft: triesPerCode,
    expiresAt: Timestamp.fromMillis(server.clock.now() + codeLifeMs),
  });
  return code;
}

/** Uses up the code if it is right. Otherwise uses up a try, and refuses. */
export async function redeemCode(server: Server, email: string, code: string): Promise<void> {
  const document = codeDocumentOf(server, email);
  const offered = Buffer.from(keyedHash(server, 'code', email, code));

  // The reason is returned, since throwing it would roll back the used try.
  const reason = await server.db.runTransaction<Refusal | null>(async (transaction) => {
    const stored = (await transaction.get(document)).data();
    if (!stored || stored.expiresAt.toMillis() <= server.clock.now()) return 'code_expired';
    if (stored.triesLeft <= 0) return 'code_tries_used';

    if (timingSafeEqual(offered, Buffer.from(stored.codeHash))) {
      transaction.delete(document);
      return null;
    }
    const triesLeft = stored.triesLeft - 1;
    transaction.update(document, { triesLeft });
    return triesLeft > 0 ? 'code_wrong' : 'code_tries_used';
  });
  if (reason) throw refusal(reason);
}
