import { SIGN_IN_LIMITS } from '@/domain/signIn/signIn';
import { MINUTE_MS } from '@/domain/time';
// eslint-disable-next-line import/no-restricted-paths -- Translators find every text in locales/.
import texts from '@/locales/en/mail.json';

import type { Mail } from '../core/services';

export function signInMail(to: string, code: string): Mail {
  const { subject, lead, unasked } = texts.signIn;
  const minutes = String(SIGN_IN_LIMITS.codeLifeMs / MINUTE_MS);
  const life = texts.signIn.life.replace('{{minutes}}', minutes);
  return {
    to,
    subject: subject.replace('{{code}}', code),
    text: [lead, code, life, unasked].join('\n\n'),
    html: `<div lang="en" style="font: 16px/1.5 system-ui, sans-serif; max-width: 30em">
  <p>${lead}</p>
  <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">${code}</p>
  <p>${life}</p>
  <p>${unasked}</p>
</div>`,
  };
}
