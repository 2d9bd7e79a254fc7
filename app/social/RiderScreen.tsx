import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { RiderProfile } from '@/components/profile/RiderProfile';
import { RiderActions } from '@/components/social/RiderActions';
import { Card } from '@/components/ui/Card';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function RiderScreen({ navigation, route }: ScreenProps<'Rider'>): ReactElement {
  const { t } = useTranslation('map');
  const { riderId: ownId } = useSession();
  return (
    <Page grouped top={<TopBar title={t('profile')} />}>
      <Card>
        <RiderProfile riderId={route.params.id}>
          {(rider) =>
            rider.id !== ownId && <RiderActions rider={rider} onBlocked={navigation.goBack} />
          }
        </RiderProfile>
      </Card>
    </Page>
  );
}
