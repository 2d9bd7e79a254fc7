import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';

import { type Language, LANGUAGES } from '@/domain/rider/preferences';
import { TRANSLATIONS } from '@/lib/i18n/languages';

import { ChoiceRow } from './ChoiceRow';

interface Props {
  readonly value: Language;
  onChange(language: Language): void;
}

const nameOf = (language: Language): string => TRANSLATIONS[language].name;
/** In one order whatever is spoken, so that a rider who chose wrongly finds the way back. */
const BY_NAME = [...LANGUAGES].sort((a, b) => nameOf(a).localeCompare(nameOf(b), 'en'));

export function LanguageRow({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ChoiceRow<Language>
      icon={LanguageIcon}
      title={t('language')}
      choices={BY_NAME}
      value={value}
      word={(language) => ({ title: nameOf(language) })}
      onChange={onChange}
    />
  );
}
