import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { IconButton } from '@/components/ui/IconButton';

export function SellButton(): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  return (
    <IconButton
      label={t('form.new')}
      icon={PlusIcon}
      look="filled"
      onPress={() => navigation.navigate('NewListing')}
    />
  );
}
