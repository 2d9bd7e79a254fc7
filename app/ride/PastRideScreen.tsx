import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import CloudArrowUpIcon from 'react-native-heroicons/outline/CloudArrowUpIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { BackButton } from '@/components/layout/BackButton';
import { RideReport } from '@/components/ride/RideReport';
import { RideSharing } from '@/components/ride/RideSharing';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { useConfirm } from '@/components/ui/Dialog';
import { timeOfDay } from '@/domain/ride/timeOfDay';
import { useExportRide } from '@/lib/hooks/useExportRide';
import { useFormat } from '@/lib/hooks/useFormat';
import { useDeleteRide, useRideHistory } from '@/lib/hooks/useRides';

import type { ScreenProps } from '../navigation/Stack';

export function PastRideScreen({
  navigation,
  route,
}: ScreenProps<'PastRide'>): ReactElement | null {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const confirm = useConfirm();
  const deleteRide = useDeleteRide();
  const exporting = useExportRide();
  const listed = useRideHistory().rows.find(({ id }) => id === route.params.id);
  // A deleted ride leaves the history at once, but stays on the screen while that slides away.
  const [opened] = useState(listed);
  const ride = listed ?? opened;
  if (!ride) return null;

  const remove = async (): Promise<void> => {
    const distance = format.distance(ride.distanceKm).text;
    const body = ride.flag ? t('delete.bodyUncounted') : t('delete.body', { distance });
    if (!(await confirm({ title: t('delete.title'), body, action: t('delete.action') }))) return;
    if (await deleteRide(ride.id)) navigation.goBack();
  };

  return (
    <RideReport
      title={t(`names.${timeOfDay(ride.startedAt)}`)}
      ride={ride}
      leading={<BackButton floating />}
      notice={
        ride.unsent && <Chip icon={CloudArrowUpIcon} tone="tint" label={t('history.unsent')} />
      }
    >
      <RideSharing ride={ride} onCompose={() => navigation.navigate('Compose')} />
      <Columns stacking>
        <Button
          label={t('export.action')}
          icon={ArrowUpTrayIcon}
          look="plain"
          size="small"
          busy={exporting.isPending}
          onPress={() => exporting.mutate(ride)}
        />
        <Button
          label={t('delete.action')}
          icon={TrashIcon}
          look="plainDanger"
          size="small"
          onPress={remove}
        />
      </Columns>
    </RideReport>
  );
}
