import { searchCurrencies } from '@/domain/market/currency';
import { matches } from '@/domain/search';

import { writeNumber } from './numbers';

interface NamedCurrency {
  readonly code: string;
  readonly name: string;
}

const named = new Map<string, readonly NamedCurrency[]>();

/**
 * Hermes has no `Intl.DisplayNames`, so this writes "1 euro" and takes the number away. The phone's
 * region is left out, since some regions add the code to the name.
 */
function nameOf(currency: string, language: string): string | undefined {
  const written = writeNumber(1, language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const name = written.replace(/[\p{Nd}\p{Cf}]/gu, '').trim();
  // A phone that knows no name writes the code or a sign.
  if (name.includes(currency) || /\p{Sc}/u.test(name)) return undefined;
  return name.charAt(0).toLocaleUpperCase(language) + name.slice(1);
}

function currenciesIn(language: string): readonly NamedCurrency[] {
  const currencies =
    named.get(language) ??
    searchCurrencies('').map(({ code, currency }) => ({
      code,
      name: nameOf(code, language) ?? currency,
    }));
  named.set(language, currencies);
  return currencies;
}

/** By code first, then by name in the rider's language, then by English name or country. */
export function findCurrencies(sought: string, language: string): NamedCurrency[] {
  const currencies = currenciesIn(language);
  const inEnglish = searchCurrencies(sought).map(({ code }) => code);
  return [
    ...new Set([
      ...currencies.filter(({ code }) => matches(code, sought)),
      ...currencies.filter(({ name }) => matches(name, sought)),
      ...currencies.filter(({ code }) => inEnglish.includes(code)),
    ]),
  ];
}
