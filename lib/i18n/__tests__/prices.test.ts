import './hermesIntl';

import * as fc from 'fast-check';

import { MARKET_LIMITS } from '@/domain/market/listing';
import { readPrice } from '@/domain/market/price';
import { LANGUAGES } from '@/domain/rider/preferences';

import { i18n } from '..';
import { findCurrencies } from '../currencies';
import { deviceCurrency, deviceDecimalMark } from '../device';
import { createFormat } from '../format';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'es', regionCode: '419', currencyCode: 'XXX', decimalSeparator: ',' },
    { languageCode: 'es', regionCode: 'CL', currencyCode: 'CLP', decimalSeparator: ',' },
  ],
}));

test("the currency starts as the first real one in the phone's settings", () => {
  expect([deviceCurrency(), deviceDecimalMark()]).toEqual(['CLP', ',']);
});

test.each([
  ['249,90 €', 'de-DE', 24_990, 'EUR'],
  ['$1,299', 'en-US', 129_900, 'USD'],
  ['₹1,29,999', 'en-IN', 12_999_900, 'INR'],
  ['¥12,800', 'en-US', 12_800, 'JPY'],
  ['KWD 1.250', 'en-US', 1250, 'KWD'],
  ['IQD 1.005', 'en-US', 1005, 'IQD'],
  ['Free', 'en-US', 0, 'USD'],
])('writes %s', (text, locale, priceMinor, currency) => {
  const written = createFormat(i18n.t, locale, 'km').price({ priceMinor, currency });
  expect(written.replace(/\s/g, ' ')).toBe(text);
});

test.each([
  ['schweizer', 'de', 'CHF', 'Schweizer Franken'],
  ['switzerland', 'fr', 'CHF', 'Franc suisse'],
  ['доллар сша', 'ru', 'USD', 'Доллар США'],
  ['pln', 'pl', 'PLN', 'Złoty polski'],
  ['كويتي', 'ar', 'KWD', 'دينار كويتي'],
  ['欧元', 'zh', 'EUR', '欧元'],
])('"%s" finds a currency, named as in %s', (sought, language, code, name) => {
  expect(findCurrencies(sought, language)[0]).toEqual({ code, name });
});

test('no language names a currency by its code or with a number', () => {
  const all = LANGUAGES.flatMap((language) => findCurrencies('', language));
  expect(all.length).toBeGreaterThan(150 * LANGUAGES.length);
  expect(all.filter(({ code, name }) => name === code || /^$|\p{Nd}/u.test(name))).toEqual([]);
});

test('a price shown in any language can be pasted back into the form', () => {
  const prices = fc.record({
    priceMinor: fc.integer({ min: 1, max: MARKET_LIMITS.mostPriceMinor }),
    currency: fc.constantFrom('EUR', 'JPY', 'KWD', 'INR', 'PLN'),
  });
  fc.assert(
    fc.property(fc.constantFrom(...LANGUAGES), prices, (language, price) => {
      const written = createFormat(i18n.t, language, 'km').price(price);
      expect(readPrice(written, price.currency, '.')).toContainEqual(price.priceMinor);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('a distance between blurred places is whole, and never nothing', () => {
  const { wholeDistance } = createFormat(i18n.t, 'en-US', 'mi');
  expect([0, 10, 5000].map((km) => wholeDistance(km).replace(/\s/g, ' '))).toEqual([
    '1 mi',
    '6 mi',
    '3,107 mi',
  ]);
});
