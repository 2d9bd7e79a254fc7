import type { FormatterModule, PostProcessorModule } from 'i18next';

import { directionOfLanguage } from '@/domain/direction';

import { anchor, isolate } from './bidi';
import { writeNumber } from './numbers';

let localeOf = (language: string): string => language;

/** Handed in, since services word texts too, and they run without Expo. */
export function writeNumbersFor(formattingLocale: typeof localeOf): void {
  localeOf = formattingLocale;
}

/** Writes every value that is set into a text, so that no text has to name a format. */
export const placeholders: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format(value, _format, language = 'en', options) {
    if (typeof value === 'string') return isolate(value, directionOfLanguage(language));
    if (typeof value !== 'number') return value;
    const isYear = /year$/i.test(options?.interpolationkey);
    return writeNumber(value, localeOf(language), isYear ? { useGrouping: false } : {});
  },
};

export const anchoring: PostProcessorModule = {
  type: 'postProcessor',
  name: 'anchoring',
  process: (text, _key, { lng }, translator) =>
    anchor(text, directionOfLanguage(lng ?? translator.language)),
};
