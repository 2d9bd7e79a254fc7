import { use } from 'react';

import { type Direction, directionOfLanguage } from '@/domain/direction';
import type { Language } from '@/domain/rider/preferences';
import { LanguageContext } from '@/providers/language';

export const useLanguage = (): Language => use(LanguageContext);

/** The app's language alone decides it. React Native's I18nManager knows only the phone's. */
export const useDirection = (): Direction => directionOfLanguage(useLanguage());

/** Turns a distance towards the end of a line into one for `translateX`, which is never mirrored. */
export const useOnwardSign = (): 1 | -1 => (useDirection() === 'rtl' ? -1 : 1);
