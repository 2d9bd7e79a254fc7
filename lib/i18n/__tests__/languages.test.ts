import './hermesIntl';

import { LANGUAGES } from '@/domain/rider/preferences';
import { english } from '@/locales/en';

import { i18n } from '..';
import { isTranslated, speak, TRANSLATIONS } from '../languages';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

function flatten(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const englishTexts = new Map(flatten(english));
const inEnglish = (key: string) => englishTexts.get(key.replace(PLURAL_FORM, '_other'));
const placeholders = (text = '') => text.match(/{{.+?}}|\$t\(.+?\)/g)?.sort() ?? [];

describe.each(LANGUAGES.filter(isTranslated))('the texts in %s', (language) => {
  const texts = flatten(TRANSLATIONS[language].load());
  const keys = texts.map(([key]) => key);

  test('have no key that English lacks', () => {
    expect(keys.filter((key) => inEnglish(key) === undefined)).toEqual([]);
  });

  test('have the same placeholders as English', () => {
    for (const [key, text] of texts) {
      expect({ [key]: placeholders(text) }).toEqual({ [key]: placeholders(inEnglish(key)) });
    }
  });

  test('have all plural forms of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const counted = keys.filter((key) => PLURAL_FORM.test(key));
    const needed = counted.flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_FORM, `_${form}`)),
    );
    expect(new Set(counted)).toEqual(new Set(needed));
  });
});

describe('speak', () => {
  afterEach(() => {
    jest.restoreAllMocks();
    for (const namespace of Object.keys(english)) i18n.removeResourceBundle('de', namespace);
  });

  test.each([
    ['de', 'Zurück', '2 Fahrer hier'],
    ['es', 'Atrás', '2 riders aquí'],
    ['fr', 'Retour', '2 riders ici'],
    ['en', 'Back', '2 riders here'],
  ] as const)('switches to %s', async (language, back, crowd) => {
    await speak(language);
    expect(i18n.language).toBe(language);
    expect([i18n.t('back'), i18n.t('map:crowd', { count: 2 })]).toEqual([back, crowd]);
  });

  test('says in English what a translation lacks, also within a group of texts', async () => {
    const german: { load(): object } = TRANSLATIONS.de;
    jest.spyOn(german, 'load').mockReturnValue({ common: { crashed: { title: 'Hoppla' } } });
    await speak('de');
    expect(i18n.t('back')).toBe(english.common.back);
    expect(i18n.t('crashed', { returnObjects: true })).toEqual({
      title: 'Hoppla',
      body: english.common.crashed.body,
    });
  });

  test('speaks English for a language without a translation', async () => {
    await speak('de');
    await speak('ja');
    expect(i18n.language).toBe('en');
    expect(i18n.t('back')).toBe(english.common.back);
  });
});
