import type { Language } from '@/domain/rider/preferences';
import type * as de from '@/locales/de';
import { english } from '@/locales/en';
import type * as es from '@/locales/es';
import type * as fr from '@/locales/fr';

import { i18n } from '.';

interface Translation {
  /** In the language itself, so that a reader of it can find it from any other. */
  readonly name: string;
  load(): Partial<Record<keyof typeof english, object>>;
}

/* eslint-disable @typescript-eslint/no-require-imports -- A required language is evaluated only
   when chosen. With import(), a browser would have to fetch it, which fails offline. */
export const TRANSLATIONS = {
  en: { name: 'English', load: () => english },
  de: { name: 'Deutsch', load: () => (require('@/locales/de') as typeof de).german },
  es: { name: 'Español', load: () => (require('@/locales/es') as typeof es).spanish },
  fr: { name: 'Français', load: () => (require('@/locales/fr') as typeof fr).french },
} satisfies Partial<Record<Language, Translation>>;
/* eslint-enable @typescript-eslint/no-require-imports */

export type Translated = keyof typeof TRANSLATIONS;

export function isTranslated(language: string | null): language is Translated {
  return language !== null && Object.keys(TRANSLATIONS).includes(language);
}

export async function speak(language: Language): Promise<void> {
  const spoken = isTranslated(language) ? language : 'en';
  // Laid over English, since i18next fills no gaps in a group that is read with `returnObjects`.
  for (const layer of [english, TRANSLATIONS[spoken].load()]) {
    for (const [namespace, texts] of Object.entries(layer)) {
      i18n.addResourceBundle(spoken, namespace, texts, true, true);
    }
  }
  await i18n.changeLanguage(spoken);
}
