import * as logger from 'firebase-functions/logger';

import { type Allowance, refund, spend } from '../core/allowances';
import type { Handler } from '../core/callable';
import { refusal } from '../core/refusal';
import { signInMail } from '../mail/signInMail';
import { issueCode } from './codes';

/** Looks up no account, so neither the reply nor its timing tells whether the address has one. */
export const requestSignInCode: Handler<'requestSignInCode'> = async (
  server,
  { email, lang },
  caller,
) => {
  const shortTerm: Allowance = { limit: 'codesPerAddress', holder: email };
  await spend(server, [
    shortTerm,
    { limit: 'codesPerAddressDaily', holder: email },
    { limit: 'codesPerNetwork', holder: caller.network },
  ]);

  const code = await issueCode(server, email);
  try {
    await server.mailer.send(signInMail(email, code, lang));
  } catch (error) {
    logger.error('A sign-in code could not be mailed', error);
    // Retry must keep working through an outage. The daily count stands, since it bounds guessing.
    await refund(server, shortTerm);
    throw refusal('mail_failed');
  }
  return null;
};
