import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';

import { type Language, LANGUAGES } from '@/domain/rider/preferences';
import { isTranslated, TRANSLATIONS } from '@/lib/i18n/languages';

import { ChoiceRow } from './ChoiceRow';

interface Props {
  readonly value: Language;
  onChange(language: Language): void;
}

export function LanguageRow({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ChoiceRow<keyof typeof TRANSLATIONS>
      icon={LanguageIcon}
      title={t('language')}
      choices={LANGUAGES.filter(isTranslated)}
      value={isTranslated(value) ? value : 'en'}
      word={(language) => ({ title: TRANSLATIONS[language].name })}
      onChange={onChange}
    />
  );
}
