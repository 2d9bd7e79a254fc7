import './hermesIntl';

import * as fc from 'fast-check';

import { i18n } from '..';
import { createFormat } from '../format';

const british = createFormat(i18n.t, 'en-GB', 'km');
const american = createFormat(i18n.t, 'en-US', 'mi');
const german = createFormat(i18n.t, 'de-DE', 'km');

afterEach(() => jest.useRealTimers());

test.each([
  ['3.4 km', british.distance(3.4)],
  ['3.46 km', british.distance(3.456)],
  ['0.00 km', british.runningDistance(0)],
  ['1,250 km', british.roughDistance(1250.04)],
  ['1.250,5 km', german.roughDistance(1250.5)],
  ['25 km/h', british.speed(24.6)],
  ['6.21 mi', american.distance(10)],
  ['16 mph', american.speed(25)],
])('writes %s', (text, measure) => {
  const [value, unit] = text.split(' ');
  expect(measure).toMatchObject({ value, unit });
  expect(measure.text.split(/\s/)).toEqual([value, unit]);
});

test('a duration shows hours only when it has some', () => {
  const texts = [0, 59.9, 3599, 3600, 86_400].map(british.duration);
  expect(texts).toEqual(['00:00', '00:59', '59:59', '1:00:00', '24:00:00']);
});

test('any duration can be read back', () => {
  fc.assert(
    fc.property(fc.nat(86_400), (seconds) => {
      const text = british.duration(seconds);
      expect(text).toMatch(/^(\d+:)?[0-5]\d:[0-5]\d$/);
      expect(text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0)).toBe(seconds);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-01-03T00:01', 'Today, 12:01 AM'],
  ['2027-01-02T23:59', 'Yesterday, 11:59 PM'],
  ['2027-01-01T14:05', 'Jan 1, 2:05 PM'],
  ['2026-12-31T14:05', 'Dec 31, 2026, 2:05 PM'],
])('just after midnight on 3 January, %s is %j', (local, text) => {
  jest.useFakeTimers({ now: new Date('2027-01-03T00:10') });
  expect(american.moment(Date.parse(local)).replace(/\s/g, ' ')).toBe(text);
});

test('a stamp is a time today, a weekday for a week, and then a date or a year', () => {
  const now = Date.parse('2027-01-03T00:10');
  const moments = ['2027-01-03T00:01', '2027-01-02T23:59', '2026-12-27T14:05', '2025-06-01T09:00'];
  const stamps = moments.map((local) => american.stamp(Date.parse(local), now).replace(/\s/g, ' '));
  expect(stamps).toEqual(['12:01 AM', 'Sat', 'Dec 27', '2025']);
});

test('plurals work without the engine knowing them', () => {
  i18n.addResourceBundle('pl', 'common', { back_one: 'one', back_few: 'few', back_many: 'many' });
  const forms = [1, 3, 5].map((count) => i18n.t('back', { lng: 'pl', count }));
  expect(forms).toEqual(['one', 'few', 'many']);
});
