import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { InboxButton } from '@/components/inbox/InboxButton';
import { TabPage } from '@/components/layout/TabPage';
import { YouHeader } from '@/components/profile/YouHeader';
import { NoRides } from '@/components/ride/NoRides';
import { RideRow } from '@/components/ride/RideRow';
import { usePaywallOnRefusal } from '@/components/routes/useKeepRoute';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useRideHistory } from '@/lib/hooks/useRides';

import type { ScreenProps } from '../navigation/Stack';

export function YouScreen({ navigation: { navigate } }: ScreenProps<'You'>): ReactElement {
  const { t } = useTranslation(['common', 'settings', 'ride', 'social']);
  const profile = useOwnRider();
  const history = useRideHistory();
  // Saving a route from Ride Summary ends here.
  usePaywallOnRefusal();

  function refresh(): Promise<boolean> {
    void profile.refetch();
    return history.refresh();
  }

  return (
    <TabPage
      title={t('tabs.you')}
      actions={
        <>
          <InboxButton />
          <IconButton
            label={t('social:search.title')}
            icon={UserPlusIcon}
            onPress={() => navigate('FindRiders')}
          />
          <IconButton
            label={t('settings:title')}
            icon={Cog6ToothIcon}
            onPress={() => navigate('Settings')}
          />
        </>
      }
    >
      <PagedList
        paged={{ ...history, refresh }}
        failedTitle={t('ride:history.loadFailed')}
        header={<YouHeader />}
        empty={<NoRides />}
        renderRow={(ride) => (
          <RideRow ride={ride} onPress={() => navigate('PastRide', { id: ride.id })} />
        )}
      />
    </TabPage>
  );
}
