import { LANGUAGES } from '@/domain/rider/preferences';

import { signInMail } from '../signInMail';

jest.mock('@/locales/he/mail.json', () => ({
  signIn: { subject: 'קוד {{code}}', lead: '<a> & b' },
}));

test.each(LANGUAGES)('the mail in %s has the code, and no placeholder is left', (language) => {
  const { subject, text, html } = signInMail('ann@example.com', '012345', language);
  for (const part of [subject, text, html]) {
    expect(part).toContain('012345');
    expect(part).not.toContain('{{');
  }
});

test('a mail names its language and direction, and only its HTML is escaped', () => {
  const { subject, text, html } = signInMail('ann@example.com', '012345', 'he');
  expect(subject).toBe('קוד 012345');
  expect(text).toContain('<a> & b');
  expect(html).toContain('lang="he" dir="rtl"');
  expect(html).toContain('<p>&#60;a&#62; &#38; b</p>');
});
