import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useRiderName } from '@/components/social/useRiderName';
import { EmptyState } from '@/components/ui/EmptyState';
import { Unloaded } from '@/components/ui/Unloaded';
import { OwnWorld } from '@/components/world/OwnWorld';
import { SharedWorld } from '@/components/world/SharedWorld';
import { useIsShutOut, useOwnRider, useRider } from '@/lib/hooks/useRiders';
import { useCityGround, useOwnWorld, useSharedWorld } from '@/lib/hooks/useWorld';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function WorldScreen({ route }: ScreenProps<'World'>): ReactElement {
  const ownId = useSession().riderId;
  const riderId = route.params?.riderId ?? ownId;
  return riderId === ownId ? <Mine /> : <Theirs key={riderId} riderId={riderId} />;
}

function Mine(): ReactElement {
  const { t } = useTranslation('world');
  const rider = useOwnRider();
  const world = useOwnWorld();
  const ground = useCityGround(rider.data?.homeCity);
  if (world.data && ground) return <OwnWorld world={world.data} ground={ground} />;

  return (
    <Page grouped top={<TopBar title={t('title')} />}>
      <Unloaded query={world.data ? rider : world} failedTitle={t('loadFailed')} rows={3} />
    </Page>
  );
}

function Theirs({ riderId }: { readonly riderId: string }): ReactElement {
  const { t } = useTranslation('world');
  const title = t('titleOf', { name: useRiderName(riderId) });
  const rider = useRider(riderId);
  const world = useSharedWorld(riderId);
  const ground = useCityGround(rider.data?.homeCity);
  const isClosed = useIsShutOut(riderId) || world.data?.length === 0;
  if (world.data && ground && !isClosed)
    return <SharedWorld riderId={riderId} title={title} overview={world.data} ground={ground} />;

  return (
    <Page grouped top={<TopBar title={title} />}>
      {isClosed ? (
        <EmptyState icon={EyeSlashIcon} {...t('notShared', { returnObjects: true })} />
      ) : (
        <Unloaded query={world.data ? rider : world} failedTitle={t('loadFailed')} rows={3} />
      )}
    </Page>
  );
}
