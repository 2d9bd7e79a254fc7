import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { IconButton } from '@/components/ui/IconButton';
import { mirrored } from '@/components/ui/mirrored';

const BackIcon = mirrored(ChevronLeftIcon, ChevronRightIcon);

export function BackButton({ floating }: { readonly floating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      label={t('back')}
      icon={BackIcon}
      look={floating ? 'floating' : 'tonal'}
      onPress={() => navigation.goBack()}
    />
  );
}
