import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { NoRides } from '@/components/ride/NoRides';
import { RideRow } from '@/components/ride/RideRow';
import { SavedRoutes } from '@/components/routes/SavedRoutes';
import { PagedList } from '@/components/ui/PagedList';
import { Segmented } from '@/components/ui/Segmented';
import type { Ride } from '@/domain/ride/ride';
import type { Route } from '@/domain/routes/route';
import { useAttach } from '@/lib/hooks/useComposer';
import { useRideHistory } from '@/lib/hooks/useRides';

import type { ScreenProps } from '../navigation/Stack';

const KINDS = ['rides', 'routes'] as const;

export function AttachTrackScreen({ navigation }: ScreenProps<'AttachTrack'>): ReactElement {
  const { t } = useTranslation(['feed', 'ride']);
  const attach = useAttach();
  const history = useRideHistory();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('rides');

  async function choose(thing: Ride | Route): Promise<void> {
    if (await attach(thing)) navigation.popTo('Compose');
  }

  const options = KINDS.map((value) => ({ value, label: t(`attach.${value}`) }));
  const header = (
    <Segmented label={t('attach.title')} options={options} value={kind} onChange={setKind} />
  );
  return (
    <PageFrame grouped top={<TopBar title={t('attach.title')} />}>
      {kind === 'routes' ? (
        <SavedRoutes toShare header={header} onChoose={choose} />
      ) : (
        <PagedList
          paged={history}
          failedTitle={t('ride:history.loadFailed')}
          header={header}
          empty={<NoRides />}
          renderRow={(ride) => <RideRow ride={ride} onPress={() => choose(ride)} />}
        />
      )}
    </PageFrame>
  );
}
