import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { useFormat } from '@/lib/hooks/useFormat';
import { useRider } from '@/lib/hooks/useRiders';
import type { NearbyRider, RidersOnMap } from '@/lib/stores/ridersOnMap';

const MOST_LISTED = 50;

interface Choosing {
  /** Distances are from the rider, not from the middle of their city. */
  readonly located: boolean;
  onChoose(riderId: string): void;
}

function NearbyRow({ rider, located, onChoose }: Choosing & { rider: NearbyRider }): ReactElement {
  const { t } = useTranslation('map');
  const format = useFormat();
  const name = useRider(rider.riderId).data?.displayName;
  return (
    <Row
      picture={<Avatar riderId={rider.riderId} name={name ?? ''} size={SIZE.touch} />}
      title={name ?? t('rider')}
      detail={
        rider.quietForS === null
          ? format.speed(rider.speedKmh).text
          : t('lastSeen', { seconds: rider.quietForS })
      }
      value={located ? format.roughDistance(rider.distanceM / 1000).text : undefined}
      onPress={() => onChoose(rider.riderId)}
    />
  );
}

export function NearbyList({ status, riders, ...choosing }: RidersOnMap & Choosing): ReactElement {
  const { t } = useTranslation('map');
  const range = useFormat().roughDistance(LIVE_LIMITS.rangeM / 1000).text;

  if (riders.length === 0) {
    if (status === 'loading') return <Skeleton rows={3} />;
    return (
      <Text color="secondText" style={styles.note}>
        {t(`nearby.${status}.body`, { range })}
      </Text>
    );
  }
  return (
    <View style={styles.rows}>
      {riders.slice(0, MOST_LISTED).map((rider) => (
        <NearbyRow key={rider.riderId} rider={rider} {...choosing} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.md },
  note: { marginHorizontal: SPACE.xs, marginBottom: SPACE.sm },
});
