import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import WrenchIcon from 'react-native-heroicons/outline/WrenchIcon';

import { ScooterCard } from '@/components/garage/ScooterCard';
import { ScooterMenu } from '@/components/garage/ScooterMenu';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { ReadOnlyNotice } from '@/components/subscription/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { scootersInUse } from '@/domain/garage/scooter';
import { PERKS, perksOf } from '@/domain/rider/perks';
import { useGarage } from '@/lib/hooks/useGarage';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function GarageScreen({ navigation, route }: ScreenProps<'Garage'>): ReactElement {
  const { t } = useTranslation(['garage', 'common']);
  const isOwn = route.params.riderId === useSession().riderId;
  const garage = useGarage(route.params.riderId);
  const own = useOwnRider().data;
  const scooters = garage.data ?? [];
  const inUse = isOwn && own ? scootersInUse(scooters, own) : scooters;

  function add(): void {
    if (own && scooters.length >= perksOf(own).mostScooters)
      navigation.navigate('Paywall', { reason: 'scooter_limit' });
    else navigation.navigate('EditScooter');
  }

  const footer =
    scooters.length < PERKS.subscribed.mostScooters ? (
      <Button label={t('add')} icon={PlusIcon} onPress={add} />
    ) : (
      <Text type="small" color="secondText" centred>
        {t('common:failures.scooter_limit')}
      </Text>
    );
  return (
    <Page grouped top={<TopBar title={t('title')} />} footer={isOwn && garage.data && footer}>
      {!garage.data && <Unloaded query={garage} failedTitle={t('loadFailed')} rows={2} />}
      {garage.data?.length === 0 && (
        <EmptyState
          icon={WrenchIcon}
          title={t('none.title')}
          body={t(isOwn ? 'none.own' : 'none.other')}
        />
      )}
      {scooters.map((scooter) => (
        <ScooterCard
          key={scooter.id}
          scooter={scooter}
          menu={<ScooterMenu scooter={scooter} editable={inUse.includes(scooter)} />}
        >
          {!inUse.includes(scooter) && <ReadOnlyNotice />}
        </ScooterCard>
      ))}
    </Page>
  );
}
