import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { decimalsOf } from '@/domain/market/currency';
import type { Price } from '@/domain/market/listing';
import type { Units } from '@/domain/rider/preferences';
import { inUnits } from '@/domain/rider/units';

import { writeNumber } from './numbers';

/** A number and its unit, apart for large figures and as one text for sentences. */
interface Measure {
  readonly value: string;
  readonly unit: string;
  readonly text: string;
}

export interface Format {
  /** "3.4 km" and "3.46 km". */
  distance(km: number): Measure;
  /** Always two decimals, so that a running figure keeps its width. */
  runningDistance(km: number): Measure;
  roughDistance(km: number): Measure;
  /** For blurred places: whole units, and at least one. */
  wholeDistance(km: number): string;
  /** How far apart two places are, no finer than live positions are: "150 m", "2.4 km". */
  gap(metres: number): string;
  speed(kmh: number): Measure;
  duration(seconds: number): string;
  moment(at: number): string;
  /** "Just now", "5 min ago", and from a day back as `moment`. */
  ago(at: number, now: number): string;
  /** For the corner of a row: "4:12 PM" today, "Tue" for a week, and then "3 Mar". */
  stamp(at: number, now: number): string;
  count(value: number): string;
  /** By significant digits, so that a tiny share still shows: "0.034%", "12.5%". */
  percent(share: number): string;
  /** "€249.90", "€250" and "Free". */
  price(price: Price): string;
}

/** Metres and feet: how many make the long unit, and how they are rounded. */
const SHORT_UNITS = { km: { per: 1000, step: 50 }, mi: { per: 5280, step: 150 } } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const DATE = { day: 'numeric', month: 'short' } as const;

export function createFormat(t: TFunction, locale: string, units: Units): Format {
  function measure(km: number, unit: string, fewest: number, most: number): Measure {
    const digits = { minimumFractionDigits: fewest, maximumFractionDigits: most };
    const value = writeNumber(inUnits(km, units), locale, digits);
    return { value, unit, text: t('formats.measure', { value, unit }) };
  }

  function moment(at: number): string {
    const then = dayjs(at);
    const time = then.toDate().toLocaleTimeString(locale, TIME);
    if (then.isSame(dayjs(), 'day')) return t('formats.today', { time });
    if (then.isSame(dayjs().subtract(1, 'day'), 'day')) return t('formats.yesterday', { time });
    const year = then.isSame(dayjs(), 'year') ? undefined : 'numeric';
    const day = then.toDate().toLocaleDateString(locale, { ...DATE, year });
    return t('formats.dayAndTime', { day, time });
  }

  const lengthUnit = t(`units.${units}.length`);
  const count = (value: number): string => writeNumber(value, locale);
  const twoDigits = (value: number): string => count(Math.floor(value)).padStart(2, count(0));

  return {
    distance: (km) => measure(km, lengthUnit, 1, 2),
    runningDistance: (km) => measure(km, lengthUnit, 2, 2),
    roughDistance: (km) => measure(km, lengthUnit, 0, 1),
    wholeDistance(km) {
      const value = count(Math.max(1, Math.round(inUnits(km, units))));
      return t('formats.measure', { value, unit: lengthUnit });
    },
    gap(metres) {
      const { per, step } = SHORT_UNITS[units];
      const value = Math.max(1, Math.round((inUnits(metres / 1000, units) * per) / step)) * step;
      if (value >= 1000) return measure(metres / 1000, lengthUnit, 0, 1).text;
      return t('formats.measure', { value, unit: t(`units.${units}.short`) });
    },
    speed: (kmh) => measure(kmh, t(`units.${units}.speed`), 0, 0),
    duration(seconds) {
      const hours = Math.floor(seconds / 3600);
      const rest = `${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
      return hours > 0 ? `${count(hours)}:${rest}` : rest;
    },
    moment,
    ago(at, now) {
      const minutes = dayjs(now).diff(at, 'minute');
      if (minutes < 1) return t('formats.justNow');
      if (minutes < 60) return t('formats.minutesAgo', { minutes });
      const hours = Math.floor(minutes / 60);
      return hours < 24 ? t('formats.hoursAgo', { hours }) : moment(at);
    },
    stamp(at, now) {
      const days = dayjs(now).startOf('day').diff(dayjs(at).startOf('day'), 'day');
      const then = new Date(at);
      if (days < 1) return then.toLocaleTimeString(locale, TIME);
      if (days < 7) return then.toLocaleDateString(locale, { weekday: 'short' });
      return then.toLocaleDateString(locale, days < 365 ? DATE : { year: 'numeric' });
    },
    count,
    percent: (share) =>
      writeNumber(share, locale, {
        style: 'percent',
        maximumSignificantDigits: share < 0.1 ? 2 : 3,
      }),
    price({ priceMinor, currency }) {
      if (priceMinor === 0) return t('free', { ns: 'market' });
      const decimals = decimalsOf(currency);
      // Left to itself, Intl rounds away the decimals of some currencies, such as the Iraqi dinar.
      const shown = priceMinor % 10 ** decimals === 0 ? 0 : decimals;
      const written = writeNumber(priceMinor / 10 ** decimals, locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: shown,
        maximumFractionDigits: shown,
      });
      // Read from right to left, US$ would turn into $US.
      return written.replace(/^\u200f.*[A-Z][$£¥]/, '$&\u200e');
    },
  };
}
