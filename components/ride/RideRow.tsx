import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CloudArrowUpIcon from 'react-native-heroicons/outline/CloudArrowUpIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';

import { CardRow } from '@/components/ui/CardRow';
import { Chip } from '@/components/ui/Chip';
import { timeOfDay } from '@/domain/ride/timeOfDay';
import { useFormat } from '@/lib/hooks/useFormat';
import type { PastRide } from '@/lib/hooks/useRides';

import { LineSketch } from './LineSketch';

interface Props {
  readonly ride: PastRide;
  onPress(): void;
}

export function RideRow({ ride, onPress }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const name = t(`names.${timeOfDay(ride.startedAt)}`);
  const when = format.moment(ride.startedAt);
  const distance = format.distance(ride.distanceKm).text;
  const unsent = ride.unsent && t('history.unsent');
  const uncounted = ride.flag && t('history.uncounted');

  return (
    <CardRow
      label={[name, distance, when, unsent, uncounted].filter(Boolean).join(', ')}
      picture={<LineSketch line={ride.line} />}
      title={name}
      value={distance}
      detail={when}
      aside={format.duration(ride.durationS)}
      onPress={onPress}
    >
      {unsent && <Chip icon={CloudArrowUpIcon} tone="tint" label={unsent} />}
      {uncounted && <Chip icon={FlagIcon} tone="warning" label={uncounted} />}
    </CardRow>
  );
}
