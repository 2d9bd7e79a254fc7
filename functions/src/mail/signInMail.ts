import { directionOfLanguage } from '@/domain/direction';
import type { Language } from '@/domain/rider/preferences';
import { SIGN_IN_LIMITS } from '@/domain/signIn/signIn';
import { MINUTE_MS } from '@/domain/time';

import type { Mail } from '../core/services';

type Texts = Record<'subject' | 'lead' | 'life' | 'unasked', string>;

function textsIn(language: Language): Texts {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- esbuild bundles every match.
  return require(`../../../locales/${language}/mail.json`).signIn;
}

const escaped = (text: string): string =>
  text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export function signInMail(to: string, code: string, language: Language = 'en'): Mail {
  const texts = { ...textsIn('en'), ...textsIn(language) };
  const { subject, lead, unasked } = texts;
  const life = texts.life.replace('{{minutes}}', String(SIGN_IN_LIMITS.codeLifeMs / MINUTE_MS));
  const dir = directionOfLanguage(language);
  return {
    to,
    subject: subject.replace('{{code}}', code),
    text: [lead, code, life, unasked].join('\n\n'),
    html: `<div lang="${language}" dir="${dir}" style="font: 16px/1.5 system-ui, sans-serif; max-width: 30em">
  <p>${escaped(lead)}</p>
  <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">${code}</p>
  <p>${escaped(life)}</p>
  <p>${escaped(unasked)}</p>
</div>`,
  };
}
