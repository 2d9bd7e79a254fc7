// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { english } from '@/locales/en';

import { anchoring, placeholders } from './placeholders';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance().use(placeholders).use(anchoring);

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  showSupportNotice: false,
  // Texts go into native views, never into markup.
  interpolation: { escapeValue: false, alwaysFormat: true },
  postProcess: anchoring.name,
});
