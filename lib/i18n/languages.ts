import { type Language, LANGUAGES } from '@/domain/rider/preferences';
import { english } from '@/locales/en';

import { i18n } from '.';

interface Translation {
  /** In the language itself, so that a reader of it can find it from any other. */
  readonly name: string;
  load(): Record<string, object>;
}

/* eslint-disable @typescript-eslint/no-require-imports -- A required language is evaluated only
   when chosen. With import(), a browser would have to fetch it, which fails offline. */
export const TRANSLATIONS: Record<Language, Translation> = {
  en: { name: 'English', load: () => english },
  es: { name: 'Español', load: () => require('@/locales/es').texts },
  fr: { name: 'Français', load: () => require('@/locales/fr').texts },
  de: { name: 'Deutsch', load: () => require('@/locales/de').texts },
  it: { name: 'Italiano', load: () => require('@/locales/it').texts },
  pt: { name: 'Português', load: () => require('@/locales/pt').texts },
  nl: { name: 'Nederlands', load: () => require('@/locales/nl').texts },
  pl: { name: 'Polski', load: () => require('@/locales/pl').texts },
  cs: { name: 'Čeština', load: () => require('@/locales/cs').texts },
  ro: { name: 'Română', load: () => require('@/locales/ro').texts },
  sv: { name: 'Svenska', load: () => require('@/locales/sv').texts },
  el: { name: 'Ελληνικά', load: () => require('@/locales/el').texts },
  tr: { name: 'Türkçe', load: () => require('@/locales/tr').texts },
  ru: { name: 'Русский', load: () => require('@/locales/ru').texts },
  uk: { name: 'Українська', load: () => require('@/locales/uk').texts },
  ar: { name: 'العربية', load: () => require('@/locales/ar').texts },
  he: { name: 'עברית', load: () => require('@/locales/he').texts },
  hi: { name: 'हिन्दी', load: () => require('@/locales/hi').texts },
  ja: { name: '日本語', load: () => require('@/locales/ja').texts },
  ko: { name: '한국어', load: () => require('@/locales/ko').texts },
  zh: { name: '简体中文', load: () => require('@/locales/zh').texts },
};
/* eslint-enable @typescript-eslint/no-require-imports */

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function spokenLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

export async function speak(language: Language): Promise<void> {
  // Laid over English, since i18next fills no gaps in a group that is read with `returnObjects`.
  for (const layer of [english, TRANSLATIONS[language].load()]) {
    for (const [namespace, texts] of Object.entries(layer)) {
      i18n.addResourceBundle(language, namespace, texts, true, true);
    }
  }
  await i18n.changeLanguage(language);
}
