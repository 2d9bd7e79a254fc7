import * as fc from 'fast-check';

import { decimalsOf, isCurrency, searchCurrencies } from '../currency';
import { listingFormSchema, settlePrice } from '../form';
import { MARKET_LIMITS } from '../listing';
import { readPrice, typePrice } from '../price';

const RUNS = { seed: 6, numRuns: 1000 };
const currencies = fc.constantFrom('EUR', 'USD', 'INR', 'JPY', 'KRW', 'KWD', 'TND');
const marks = fc.constantFrom('.', ',', '\u066b');
const amounts = fc.oneof(
  fc.nat(2_000_000),
  fc.integer({ min: 0, max: MARKET_LIMITS.mostPriceMinor }),
);

describe.each(['.', ','])('on a keypad with "%s"', (mark) => {
  test.each([
    ['249,90', 'EUR', 24_990],
    ['249.90', 'EUR', 24_990],
    ['249,9', 'EUR', 24_990],
    ['1.299,00', 'EUR', 129_900],
    ['1,299.00', 'EUR', 129_900],
    ['1 299', 'EUR', 129_900],
    ['1\u202f299,50\u00a0€', 'EUR', 129_950],
    ['249,-', 'EUR', 24_900],
    ['Fr. 1’299.–', 'CHF', 129_900],
    ['1 299:-', 'SEK', 129_900],
    ['₹1,29,999', 'INR', 12_999_900],
    ['Rs.500', 'INR', 50_000],
    ['१२५०', 'INR', 125_000],
    ['١٬٢٥٠٫٥ د.ك', 'KWD', 1_250_500],
    ['١٫٢٥٠', 'KWD', 1250],
    ['１２，８００円', 'JPY', 12_800],
    ['12.800', 'JPY', 12_800],
    ['1500.00', 'JPY', 1500],
    ['0.750', 'KWD', 750],
    ['1,250.125', 'KWD', 1_250_125],
    ['Rp 4.500.000', 'IDR', 450_000_000],
    ['US$ 19.99', 'USD', 1999],
    ['$.5', 'USD', 50],
    ['5.', 'USD', 500],
    [' 0 ', 'USD', 0],
  ])('"%s" in %s is %d', (typed, currency, minor) => {
    expect(readPrice(typed, currency, mark)).toEqual([minor]);
  });

  test.each([
    [' ', 'EUR', 'missing'],
    ['cheap', 'EUR', 'unreadable'],
    ['.', 'EUR', 'unreadable'],
    ['100-200', 'EUR', 'unreadable'],
    ['1e3', 'EUR', 'unreadable'],
    ['12 50', 'EUR', 'unreadable'],
    ['1.2.3', 'EUR', 'unreadable'],
    ['1,299,00', 'EUR', 'unreadable'],
    ['9'.repeat(400), 'EUR', 'unreadable'],
    ['-5', 'EUR', 'sign'],
    ['12k', 'USD', 'sign'],
    ['1.5万', 'CNY', 'sign'],
    ['2½', 'EUR', 'sign'],
    ['€250', 'USD', 'sign'],
    ['$250', 'EUR', 'sign'],
    ['US$250', 'MXN', 'sign'],
    ['1299.999', 'EUR', 'decimals'],
    ['1.2345', 'KWD', 'decimals'],
    ['15.50', 'JPY', 'whole'],
    ['9'.repeat(30), 'EUR', 'tooHigh'],
  ])('"%s" in %s is refused as %s', (typed, currency, problem) => {
    expect(readPrice(typed, currency, mark)).toBe(problem);
  });
});

test.each([
  ['1.250', 'KWD', '.', [1250, 1_250_000]],
  ['1,250', 'KWD', '.', [1250, 1_250_000]],
  ['1,250', 'EUR', ',', [125, 125_000]],
  ['249,900', 'EUR', ',', [24_990, 24_990_000]],
  ['1.299', 'USD', '.', [130, 129_900]],
  ['1.299', 'EUR', ',', [129_900]],
  ['1,299', 'USD', '.', [129_900]],
])('"%s" in %s on a keypad with "%s" can mean %j', (typed, currency, mark, readings) => {
  expect(readPrice(typed, currency, mark)).toEqual(readings);
});

test('a price with two readings waits for an answer that is one of them', () => {
  const price = { typed: '1.250', currency: 'KWD', decimalMark: '.' };
  expect([null, 7, 1_250_000].map((meant) => settlePrice({ ...price, meant }))).toEqual([
    'unanswered',
    'unanswered',
    { priceMinor: 1_250_000, currency: 'KWD' },
  ]);
});

test('the form tells of all its problems at once', () => {
  const { error } = listingFormSchema.safeParse({
    ...{ title: 'ab', description: '', category: 'part', condition: 'new', photos: [] },
    price: { typed: '', currency: 'EUR', decimalMark: ',', meant: null },
  });
  expect(error?.issues.map(({ path }) => path.join('.'))).toEqual([
    'title',
    'photos',
    'price.typed',
  ]);
});

test('any price, as any country writes it, is read exactly or offered as a choice', () => {
  const locales = fc.constantFrom(
    ...'en-US de-DE de-CH fr-FR es-ES sv-SE en-IN hi-IN-u-nu-deva bn-BD ar-EG fa-IR th-TH-u-nu-thai'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(
      amounts,
      currencies,
      locales,
      marks,
      fc.boolean(),
      (amount, currency, locale, mark, round) => {
        const decimals = decimalsOf(currency);
        const minor = round ? amount - (amount % 10 ** decimals) : amount;
        const written = (minor / 10 ** decimals).toLocaleString(locale, {
          minimumFractionDigits: round ? 0 : decimals,
        });
        const readings = readPrice(written, currency, mark);
        expect(readings).toContainEqual(minor);
        if (decimals === 0 || (decimals === 2 && !round)) expect(readings).toHaveLength(1);
      },
    ),
    RUNS,
  );
});

test('editing a listing leaves its price as it was', () => {
  fc.assert(
    fc.property(amounts, currencies, marks, (priceMinor, currency, decimalMark) => {
      const typed = typePrice({ priceMinor, currency }, decimalMark);
      expect(settlePrice({ typed, currency, decimalMark, meant: priceMinor })).toEqual({
        priceMinor,
        currency,
      });
    }),
    RUNS,
  );
});

test('whatever is typed, a sure reading is a whole number with the same digits', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0012345789.., '-€k٥"), maxLength: 12 });
  const significant = (text: string) =>
    text
      .replace(/٥/g, '5')
      .replace(/\D/g, '')
      .replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(texts, currencies, marks, (typed, currency, mark) => {
      const readings = readPrice(typed, currency, mark);
      fc.pre(typeof readings !== 'string' && readings.length === 1);
      expect(Number.isSafeInteger(readings[0])).toBe(true);
      expect(significant(String(readings[0]))).toBe(significant(typed));
    }),
    RUNS,
  );
});

test('currencies are found by code, name or country, and gold is not one', () => {
  const firstFor = (sought: string) => searchCurrencies(sought)[0]?.code;
  expect(['eur', 'ZŁOTY', 'kuwait', 'franc swiss', 'gold bar'].map(firstFor)).toEqual([
    'EUR',
    'PLN',
    'KWD',
    'CHF',
    undefined,
  ]);
  expect(['XOF', 'XAU', 'eur', null].map(isCurrency)).toEqual([true, false, false, false]);
});
