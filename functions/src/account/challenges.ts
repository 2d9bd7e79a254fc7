import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { PASSKEY_LIMITS } from '@/domain/account/passkey';

import { collection } from '../core/documents';
import { keyedHash } from '../core/keyedHash';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';

const challengeRef = (server: Server, challenge: string) =>
  collection(server.db, 'passkeyChallenges').doc(keyedHash(server, 'challenge', challenge));

export async function keepChallenge(
  server: Server,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = Timestamp.fromMillis(server.clock.now() + PASSKEY_LIMITS.challengeLifeMs);
  await challengeRef(server, challenge).create({ userId, expiresAt });
}

interface Expected {
  readonly expectedChallenge: string;
  readonly expectedRPID: string;
  readonly expectedOrigin: string[];
}

/** Uses the challenge up, whatever comes of its answer, and says what that answer must hold. */
export async function redeemChallenge(
  server: Server,
  challenge: string,
  userId: string | null,
): Promise<Expected> {
  const ref = challengeRef(server, challenge);
  await server.db.runTransaction(async (transaction) => {
    const kept = (await transaction.get(ref)).data();
    if (kept?.userId !== userId || kept.expiresAt.toMillis() <= server.clock.now()) {
      throw refusal('passkey_failed');
    }
    transaction.delete(ref);
  });
  const { domain, origins } = server.relyingParty();
  return { expectedChallenge: challenge, expectedRPID: domain, expectedOrigin: [...origins] };
}

/** The reason is logged, since an origin that the settings lack shows nowhere else. */
export function refuseAnswer(error: unknown): never {
  logger.warn('A passkey was refused', { reason: String(error) });
  throw refusal('passkey_failed');
}
