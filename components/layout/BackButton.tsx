import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { IconButton } from '@/components/ui/IconButton';

export function BackButton({ floating }: { readonly floating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      label={t('back')}
      icon={I18nManager.isRTL ? ChevronRightIcon : ChevronLeftIcon}
      look={floating ? 'floating' : 'tonal'}
      onPress={() => navigation.goBack()}
    />
  );
}
