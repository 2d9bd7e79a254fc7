import type { Timestamp } from 'firebase-admin/firestore';

import type { Passkey } from '@/domain/account/passkey';

export interface AccountDocuments {
  /** The credential's id and public key are in base64url. */
  passkeys: Passkey & { userId: string; credentialId: string; publicKey: string; counter: number };
  /** One for adding a passkey names its rider. One for signing in names nobody. */
  passkeyChallenges: { userId: string | null; expiresAt: Timestamp };
  feedback: { id: string; userId: string; topic: string; message: string; createdAt: number };
}
