import { DIGIT, plainText } from '../digits';
import { decimalsOf, isSignOf } from './currency';
import { MARKET_LIMITS, type Price } from './listing';

export type PriceProblem = 'missing' | 'unreadable' | 'sign' | 'decimals' | 'whole' | 'tooHigh';

/** What a typed price can mean, in minor units and lowest first. Between two, the rider must choose. */
type Readings = readonly [number, ...number[]];

/** A dot straight after a letter belongs to the sign, as in "Rs.500". */
const SIGN_AMOUNT_SIGN = /^((?:[\p{L}\p{M}]\.|[^\d.,\u066b])*)([\d.,\u066b' ]*)(\D*)$/u;
/** U+066B is the Arabic decimal mark, which never groups. */
const WHOLE_MARK_FRACTION = /^(.*)([.,\u066b])(\d*)$/;
const UNGROUPED = /^\d*$/;
const IN_THOUSANDS = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?([, ])(?:\d{2}\1)+\d{3}$/;
const CENTS = 2;

const isWhole = (amount: string): boolean =>
  [UNGROUPED, IN_THOUSANDS, IN_LAKHS].some((form) => form.test(amount));

/** Joins digits as text, since 19.99 × 100 is not 1999 in floating point. */
const minorOf = (whole: string, fraction: string, decimals: number): number =>
  Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals));

function readAmount(amount: string, decimals: number, ownMark: string): number[] | PriceProblem {
  const [, whole = '', mark, fraction = ''] = WHOLE_MARK_FRACTION.exec(amount) ?? [];
  const mayHaveFraction = mark !== undefined && isWhole(whole) && !whole.includes(mark);
  const withFraction = minorOf(whole, fraction, decimals);
  const surplus = Number(fraction.slice(decimals));

  if (isWhole(amount)) {
    const grouped = minorOf(amount, '', decimals);
    // After the phone's own decimal mark, a third digit may be a slip of the thumb.
    const inDoubt = mayHaveFraction && (decimals > CENTS || (decimals > 0 && mark === ownMark));
    return inDoubt ? [withFraction + Number(surplus >= 5), grouped] : [grouped];
  }
  if (!mayHaveFraction) return 'unreadable';
  if (surplus === 0 && fraction.length <= Math.max(decimals, CENTS)) return [withFraction];
  return decimals === 0 ? 'whole' : 'decimals';
}

/** Takes any country's way of writing a price. The phone's `decimalMark` only decides when to ask. */
export function readPrice(
  typed: string,
  currency: string,
  decimalMark: string,
): Readings | PriceProblem {
  if (typed.length > MARKET_LIMITS.longestTypedPrice) return 'unreadable';
  const text = plainText(typed);
  if (text === '') return 'missing';

  const [, before = '', amount = '', after = ''] = SIGN_AMOUNT_SIGN.exec(text) ?? [];
  if (!DIGIT.test(amount)) return 'unreadable';
  if (!isSignOf(currency, before) || !isSignOf(currency, after)) return 'sign';

  const readings = readAmount(amount.trim(), decimalsOf(currency), decimalMark);
  if (typeof readings === 'string') return readings;
  const [lowest, ...others] = readings.filter((minor) => minor <= MARKET_LIMITS.mostPriceMinor);
  return lowest === undefined ? 'tooHigh' : [lowest, ...others];
}

/** A stored price as its seller would type it. */
export function typePrice({ priceMinor, currency }: Price, decimalMark: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(priceMinor).padStart(decimals + 1, '0');
  const whole = digits.slice(0, digits.length - decimals);
  const fraction = digits.slice(whole.length);
  return Number(fraction) === 0 ? whole : whole + decimalMark + fraction;
}
