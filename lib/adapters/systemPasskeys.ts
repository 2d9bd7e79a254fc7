import { create, get, isSupported } from 'react-native-passkeys';

import { PasskeyError, type Passkeys, type PasskeyTrouble } from '@/lib/ports/Passkeys';

/** iOS tells a trouble in the error's code, Android in its message, and a browser in its name. */
const SIGNS: readonly (readonly [PasskeyTrouble, RegExp])[] = [
  ['cancelled', /User_?Cancelled|NotAllowedError|AbortError/i],
  ['none_here', /NoCredentials/],
  // Apple's error 1006 arrives as an unknown one, with the number in its description.
  ['already_here', /InvalidStateError|AuthorizationError\D+1006/],
  ['no_lock', /Biometric/i],
];

async function answerTo<Credential>(sheet: Promise<Credential | null>): Promise<Credential> {
  const credential = await sheet.catch((error: Error & { code?: unknown }) => {
    const told = `${error.name} ${error.code} ${error.message}`;
    throw new PasskeyError(SIGNS.find(([, sign]) => sign.test(told))?.[0] ?? 'failed', error);
  });
  if (!credential) throw new PasskeyError('failed');
  return credential;
}

export const systemPasskeys: Passkeys = {
  isSupported,
  async create(prompt) {
    const { id: credentialId, response } = await answerTo(create(prompt));
    const { clientDataJSON, attestationObject } = response;
    return { challenge: prompt.challenge, credentialId, clientDataJSON, attestationObject };
  },
  async prove(prompt) {
    const { id: credentialId, response } = await answerTo(get(prompt));
    const { clientDataJSON, authenticatorData, signature } = response;
    const { challenge } = prompt;
    return { challenge, credentialId, clientDataJSON, authenticatorData, signature };
  },
};
