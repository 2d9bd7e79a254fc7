import { z } from 'zod';

import { MINUTE_MS } from '../time';

export const PASSKEY_LIMITS = { mostPasskeys: 10, challengeLifeMs: 5 * MINUTE_MS } as const;

/** What a rider sees of `passkeys/{id}`. */
export interface Passkey {
  readonly id: string;
  /** The password manager that holds it, where that is a known one. */
  readonly keeper: string | null;
  readonly createdAt: number;
  readonly usedAt: number | null;
}

/** The parts of WebAuthn's request options that both phone systems read. */
export interface PasskeyPrompt {
  readonly challenge: string;
  readonly rpId: string;
  readonly timeout: number;
  readonly userVerification: 'required';
}

/** Likewise of its creation options. */
export interface NewPasskeyPrompt {
  readonly challenge: string;
  readonly rp: { id?: string; name: string };
  readonly user: { id: string; name: string; displayName: string };
  readonly pubKeyCredParams: { alg: number; type: 'public-key' }[];
  readonly excludeCredentials?: { id: string; type: 'public-key' }[];
}

const bytes = (longest: number) => z.base64url().min(1).max(longest);

/** WebAuthn allows a credential id 1,023 bytes. */
const signed = { challenge: bytes(64), credentialId: bytes(1364), clientDataJSON: bytes(4096) };

export const newPasskeySchema = z.strictObject({ ...signed, attestationObject: bytes(16_384) });
export const passkeyProofSchema = z.strictObject({
  ...signed,
  authenticatorData: bytes(4096),
  signature: bytes(2048),
});

export type NewPasskey = z.infer<typeof newPasskeySchema>;
export type PasskeyProof = z.infer<typeof passkeyProofSchema>;
