import type { AuthenticationResponseJSON } from '@simplewebauthn/server';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { hash } from 'node:crypto';

import { collection, type Documents } from '../core/documents';

/** The hash is not keyed, so that passkeys outlast a change of the sign-in secret. */
export const passkeyRef = (
  db: Firestore,
  credentialId: string,
): DocumentReference<Documents['passkeys']> =>
  collection(db, 'passkeys').doc(hash('sha256', credentialId));

/** Puts an authenticator's response back into the shape that a browser gives it. */
export function asCredential<Response>(
  id: string,
  response: Response,
): Omit<AuthenticationResponseJSON, 'response'> & { response: Response } {
  return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response };
}

/** Password managers by the model id (AAGUID) that they claim. It serves only as a label. */
export const KEEPERS: Readonly<Record<string, string | undefined>> = {
  'fbfc3007-154e-4ecc-8c0b-6e020557d7bd': 'Apple Passwords',
  'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4': 'Google Password Manager',
  '53414d53-554e-4700-0000-000000000000': 'Samsung Pass',
  'bada5566-a7aa-401f-bd96-45619a55120d': '1Password',
  'd548826e-79b4-db40-a3d8-11116f7e8349': 'Bitwarden',
};
