import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { spokenLanguage } from '@/lib/i18n/languages';
import type { Passkeys } from '@/lib/ports/Passkeys';

import type { Backend } from './backend';
import { callFunction } from './connection';
import { request } from './errors';

export interface AuthApi {
  requestCode(email: string): Promise<unknown>;
  signIn(email: string, code: string): Promise<void>;
  signInWithPasskey(passkeys: Passkeys): Promise<void>;
  signOut(): Promise<void>;
  isAccountGone(riderId: string): Promise<boolean>;
  watchRider(listener: (riderId: string | null) => void): () => void;
}

export function createAuthApi(backend: Backend): AuthApi {
  // A code works once. If the connection drops after it was accepted, Retry needs its token.
  let accepted: { email: string; code: string; token: string } | null = null;

  return {
    requestCode: (email) =>
      request(() => callFunction(backend, 'requestSignInCode', { email, lang: spokenLanguage() })),
    signIn: (email, code) =>
      request(async () => {
        if (accepted?.email !== email || accepted.code !== code) {
          const { token } = await callFunction(backend, 'verifySignInCode', { email, code });
          accepted = { email, code, token };
        }
        await signInWithCustomToken(backend.auth, accepted.token);
        accepted = null;
      }),
    async signInWithPasskey(passkeys) {
      const prompt = await request(() => callFunction(backend, 'beginPasskeySignIn', {}));
      // Outside any request, since the rider may take longer than its deadline.
      const proof = await passkeys.prove(prompt);
      const { token } = await request(() => callFunction(backend, 'verifyPasskey', proof));
      await request(() => signInWithCustomToken(backend.auth, token));
    },
    signOut: () => signOut(backend.auth),
    isAccountGone: (riderId) => request(() => callFunction(backend, 'isAccountGone', { riderId })),
    watchRider: (listener) =>
      onAuthStateChanged(backend.auth, (user) => listener(user?.uid ?? null)),
  };
}
