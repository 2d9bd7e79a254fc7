import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { type Language, LANGUAGES } from '@/domain/rider/preferences';
import { isTranslated, TRANSLATIONS } from '@/lib/i18n/languages';

interface Props {
  readonly value: Language;
  onChange(language: Language): void;
}

export function LanguageRow({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const [choosing, setChoosing] = useState(false);
  const current = isTranslated(value) ? value : 'en';

  return (
    <>
      <Row
        icon={LanguageIcon}
        title={t('language')}
        value={TRANSLATIONS[current].name}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {choosing && (
        <Sheet title={t('language')} onClose={() => setChoosing(false)}>
          <View role="radiogroup">
            {LANGUAGES.filter(isTranslated).map((language) => (
              <Row
                key={language}
                title={TRANSLATIONS[language].name}
                chosen={language === current}
                onPress={() => {
                  setChoosing(false);
                  onChange(language);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
