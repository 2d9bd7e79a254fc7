import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TagIcon from 'react-native-heroicons/outline/TagIcon';

import { TabPage } from '@/components/layout/TabPage';
import { FoundListings } from '@/components/market/FoundListings';
import { SellButton } from '@/components/market/SellButton';
import { IconButton } from '@/components/ui/IconButton';
import { Unloaded } from '@/components/ui/Unloaded';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useVicinity } from '@/lib/hooks/useVicinity';

import type { ScreenProps } from '../navigation/Stack';

export function MarketScreen({ navigation }: ScreenProps<'Market'>): ReactElement {
  const { t } = useTranslation('market');
  const profile = useOwnRider();
  const near = useVicinity();
  return (
    <TabPage
      title={t('title')}
      actions={
        <>
          <IconButton
            label={t('mine')}
            icon={TagIcon}
            onPress={() => navigation.navigate('MyListings')}
          />
          <SellButton />
        </>
      }
    >
      {near ? (
        <FoundListings near={near} />
      ) : (
        <Unloaded query={profile} failedTitle={t('loadFailed')} rows={3} />
      )}
    </TabPage>
  );
}
