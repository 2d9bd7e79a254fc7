import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { formattingLocale } from '@/lib/i18n/device';

import { useNow } from './useNow';

const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

type Part = 'month' | 'date' | 'day' | 'time' | 'weekdayAndTime' | 'zonedMoment';

/** Words for a planned moment, in the phone's time zone. */
export function useCalendar(): Record<Part, (at: number) => string> & { readonly locale: string } {
  const locale = formattingLocale(useTranslation().i18n.language);
  const now = useNow();
  const worded = (parts: Intl.DateTimeFormatOptions) => (at: number) =>
    new Intl.DateTimeFormat(locale, parts).format(at);
  return {
    locale,
    month: worded({ month: 'short' }),
    date: (at) => new Date(at).getDate().toLocaleString(locale),
    day: worded(DAY),
    time: worded(TIME),
    weekdayAndTime: worded({ weekday: 'long', ...TIME }),
    zonedMoment(at) {
      const year = dayjs(at).isSame(now, 'year') ? undefined : 'numeric';
      return worded({ ...DAY, ...TIME, year, timeZoneName: 'short' })(at);
    },
  };
}
