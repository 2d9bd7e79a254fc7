import './hermesIntl';

import { type Language, LANGUAGES } from '@/domain/rider/preferences';

import { TRANSLATIONS } from '../languages';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
const COUNTS = [...Array(200).keys(), 1e6, 2e6];

function flatten(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const textsIn = (language: Language) =>
  flatten({
    ...TRANSLATIONS[language].load(),
    mail: jest.requireActual(`@/locales/${language}/mail.json`),
    system: jest.requireActual(`@/locales/${language}/system.json`),
  });

const english = new Map(textsIn('en'));

describe.each(LANGUAGES)('the texts in %s', (language) => {
  const texts = textsIn(language);
  const keys = new Set(texts.map(([key]) => key));
  const plurals = new Intl.PluralRules(language);
  const forms = plurals.resolvedOptions().pluralCategories;
  const needed = new Set(
    [...english.keys()].flatMap((key) => forms.map((form) => key.replace(PLURAL_FORM, `_${form}`))),
  );

  test('lack no key and no plural form', () => {
    expect([...needed].filter((key) => !keys.has(key)).join(' ')).toBe('');
  });

  test('have no key or plural form to spare', () => {
    expect([...keys].filter((key) => !needed.has(key))).toEqual([]);
  });

  test('are not blank', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('have the same placeholders as English', () => {
    const formsOfOneNumber = forms.filter(
      (form) => COUNTS.filter((count) => plurals.select(count) === form).length === 1,
    );
    const differing = texts.flatMap(([key, text]) => {
      const tellsCount = formsOfOneNumber.some((form) => key.endsWith(`_${form}`));
      const general = english.get(key.replace(PLURAL_FORM, '_other'));
      // Russian's `_one` serves 21 too, so only a true singular may follow the English one.
      const singular = (tellsCount && english.get(key)) || general;
      const [has, needs, mayHave] = [text, general, singular].map((one) =>
        [...new Set(one?.match(/{{.*?}}|\$t\(.+?\)|[{}]/g))]
          .filter((placeholder) => !(tellsCount && placeholder === '{{count}}'))
          .sort()
          .join(' '),
      );
      return has === needs || has === mayHave ? [] : { key, has, needs };
    });
    expect(differing).toEqual([]);
  });

  // Expo writes them between quotes into InfoPlist.strings, and escapes nothing.
  test('have no straight quote or backslash in a permission text', () => {
    expect(texts.filter(([key, text]) => /^system\./.test(key) && /["\\]/.test(text))).toEqual([]);
  });
});
