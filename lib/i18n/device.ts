import { getLocales } from 'expo-localization';

import { isCurrency } from '@/domain/market/currency';
import type { Language } from '@/domain/rider/preferences';

import { isLanguage } from './languages';
import { writeNumbersFor } from './placeholders';

const locales = getLocales();
const [{ regionCode, decimalSeparator }] = locales;

export function deviceLanguage(): Language {
  // Android may call Hebrew by its old code.
  const codes = locales.map(({ languageCode }) => (languageCode === 'iw' ? 'he' : languageCode));
  return codes.find(isLanguage) ?? 'en';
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

writeNumbersFor(formattingLocale);
