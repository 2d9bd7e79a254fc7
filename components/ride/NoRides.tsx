import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoRides(): ReactElement {
  const { t } = useTranslation('ride');
  const navigation = useNavigation();
  return (
    <EmptyState icon={MapIcon} title={t('history.none.title')} body={t('history.none.body')}>
      <Button
        label={t('history.none.action')}
        look="tonal"
        size="small"
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
      />
    </EmptyState>
  );
}
