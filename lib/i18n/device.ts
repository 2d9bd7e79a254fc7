import { getLocales } from 'expo-localization';

import { isCurrency } from '@/domain/market/currency';

import { isTranslated, type Translated } from './languages';

const locales = getLocales();
const [{ regionCode, decimalSeparator }] = locales;

export function deviceLanguage(): Translated {
  return locales.map((locale) => locale.languageCode).find(isTranslated) ?? 'en';
}

export function deviceCurrency(): string {
  return locales.map((locale) => locale.currencyCode).find(isCurrency) ?? 'USD';
}

/** The mark on the phone's number pad. */
export function deviceDecimalMark(): string {
  return decimalSeparator ?? '.';
}

/** The app's language with the phone's region, which decides such things as the 24-hour clock. */
export function formattingLocale(language: string): string {
  return regionCode ? `${language}-${regionCode}` : language;
}
