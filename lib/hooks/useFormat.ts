import { useTranslation } from 'react-i18next';

import { formattingLocale } from '@/lib/i18n/device';
import { createFormat, type Format } from '@/lib/i18n/format';

import { useNow } from './useNow';
import { usePreference } from './usePreferences';

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const [units] = usePreference('units');
  return createFormat(t, formattingLocale(i18n.language), units);
}

export function useAgo(at: number): string {
  return useFormat().ago(at, useNow());
}
