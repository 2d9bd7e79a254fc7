import './hermesIntl';

import { type Language, LANGUAGES } from '@/domain/rider/preferences';
import { english } from '@/locales/en';

import { i18n } from '..';
import { speak, spokenLanguage, TRANSLATIONS } from '../languages';

afterEach(() => jest.restoreAllMocks());

test('only the chosen language is loaded', async () => {
  await speak('de');
  expect([spokenLanguage(), i18n.t('back')]).toEqual(['de', 'Zurück']);
  expect(LANGUAGES.filter((one) => i18n.hasResourceBundle(one, 'common'))).toEqual(['en', 'de']);
});

test('what a translation lacks is said in English, also within a group of texts', async () => {
  jest
    .spyOn(TRANSLATIONS.sv, 'load')
    .mockReturnValue({ common: { crashed: { title: 'Hoppsan' } } });
  await speak('sv');
  expect(i18n.t('back')).toBe(english.common.back);
  expect(i18n.t('crashed', { returnObjects: true })).toEqual({
    title: 'Hoppsan',
    body: english.common.crashed.body,
  });
});

test.each<[string, Language, string, object, string]>([
  ['a count', 'de', '{{count}} Fahrer', { count: 12_500 }, '12.500 Fahrer'],
  ['a year', 'de', 'ab {{firstYear}}', { firstYear: 1990 }, 'ab 1990'],
  ['a name that runs the same way', 'de', '{{name}} folgt', { name: 'Ann' }, 'Ann folgt'],
  ['a Hebrew name', 'de', '{{name}} folgt', { name: 'דן' }, '\u200e\u2068דן\u2069 folgt'],
  ['a Latin name', 'he', '{{name}} כאן', { name: 'Ann!' }, '\u200f\u2068Ann!\u2069 כאן'],
  ['an address', 'he', 'אל {{email}}', { email: '1@a.de' }, 'אל \u20681@a.de\u2069'],
  ['a handle', 'he', '@{{handle}}', { handle: 'ann_' }, '\u200f\u2068@ann_\u2069'],
  ['a link', 'he', 'אל {{link}}', { link: 'https://a.de/b' }, 'אל https://a.de/b'],
])('sets %s into a text in %s', async (_, language, back, values, written) => {
  jest.spyOn(TRANSLATIONS[language], 'load').mockReturnValue({ common: { back } });
  await speak(language);
  expect(i18n.t('back', { ...values })).toBe(written);
});
