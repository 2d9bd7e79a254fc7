import type { Language } from '@/domain/rider/preferences';
import { english } from '@/locales/en';

import { i18n } from '.';

interface Translation {
  /** In the language itself, so that a reader of it can find it from any other. */
  readonly name: string;
  load(): Promise<Record<keyof typeof english, object>>;
}

export const TRANSLATIONS = {
  en: { name: 'English', load: async () => english },
} satisfies Partial<Record<Language, Translation>>;

export type Translated = keyof typeof TRANSLATIONS;

export function isTranslated(language: string | null): language is Translated {
  return language !== null && Object.keys(TRANSLATIONS).includes(language);
}

export async function speak(language: Language): Promise<void> {
  const spoken = isTranslated(language) ? language : 'en';
  for (const [namespace, texts] of Object.entries(await TRANSLATIONS[spoken].load())) {
    i18n.addResourceBundle(spoken, namespace, texts);
  }
  await i18n.changeLanguage(spoken);
}
