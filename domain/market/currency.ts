import { type CurrencyCodeRecord, data } from 'currency-codes';

import { matches } from '../search';

type Currency = CurrencyCodeRecord;

/** ISO 4217 also lists metals and units of account, in which nobody buys a scooter. */
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;
const CURRENCIES = data.filter(({ code }) => !NOT_MONEY.test(code));
const DECIMALS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

/** What riders write beside an amount, in lower case and without dots. */
const SIGNS: Readonly<Record<string, readonly string[]>> = {
  AED: ['دإ', 'درهم'],
  BHD: ['bd', 'دب'],
  BRL: ['r$', 'reais'],
  CHF: ['fr', 'sfr'],
  CNY: ['¥', '元', '块'],
  CZK: ['kč', 'kc'],
  DKK: ['kr'],
  EGP: ['£', 'جم', 'جنيه'],
  EUR: ['€', 'euro', 'euros', 'ευρώ'],
  GBP: ['£'],
  HUF: ['ft'],
  IDR: ['rp'],
  ILS: ['₪', 'ש״ח', 'ש"ח'],
  INR: ['₹', 'rs', 'रु'],
  ISK: ['kr'],
  JOD: ['jd', 'دأ'],
  JPY: ['¥', '円'],
  KRW: ['₩', '원'],
  KWD: ['kd', 'دك'],
  MYR: ['rm'],
  NOK: ['kr'],
  PKR: ['rs'],
  PLN: ['zł', 'zl'],
  RON: ['lei'],
  RUB: ['₽', 'р', 'руб'],
  SAR: ['رس', 'ريال'],
  SEK: ['kr'],
  TND: ['dt', 'دت'],
  TRY: ['₺', 'tl'],
  UAH: ['₴', 'грн'],
  VND: ['₫', 'đ'],
  ZAR: ['r'],
};

export const isCurrency = (code: unknown): code is string =>
  typeof code === 'string' && DECIMALS.has(code);

/** A currency newer than this version of the app most likely has two. */
export const decimalsOf = (code: string): number => DECIMALS.get(code) ?? 2;

/** Whether a sign can stand for this currency. "€" beside dollars cannot, and nor can "k". */
export function isSignOf(code: string, written: string): boolean {
  const sign = written.normalize('NFKC').toLowerCase().replace(/[.\s]/g, '');
  const own = SIGNS[code];
  if (sign === '' || sign === code.toLowerCase() || own?.includes(sign)) return true;

  const [, country = '', symbol] = /^([a-z]{0,3})(\p{Sc})$/u.exec(sign) ?? [];
  if (!symbol || !code.toLowerCase().startsWith(country)) return false;
  return own ? own.includes(symbol) : !Object.values(SIGNS).flat().includes(symbol);
}

/** By code first, then by English name or country. */
export function searchCurrencies(sought: string): Currency[] {
  return [
    ...new Set([
      ...CURRENCIES.filter(({ code }) => matches(code, sought)),
      ...CURRENCIES.filter(({ currency, countries }) =>
        matches([currency, ...countries].join(' '), sought),
      ),
    ]),
  ];
}
