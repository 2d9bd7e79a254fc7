import { getLocales } from 'expo-localization';

import { isTranslated, type Translated } from './languages';

const locales = getLocales();
const [{ regionCode }] = locales;

export function deviceLanguage(): Translated {
  return locales.map((locale) => locale.languageCode).find(isTranslated) ?? 'en';
}

/** The app's language with the phone's region, which decides such things as the 24-hour clock. */
export function formattingLocale(language: string): string {
  return regionCode ? `${language}-${regionCode}` : language;
}
