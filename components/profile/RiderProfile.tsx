import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import SparklesIcon from 'react-native-heroicons/solid/SparklesIcon';
import TrophyIcon from 'react-native-heroicons/solid/TrophyIcon';

import { RiderText } from '@/components/social/RiderText';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { rankAt } from '@/domain/rider/ranks';
import type { Rider } from '@/domain/rider/rider';
import { failureOf } from '@/lib/api/errors';
import { useFormat } from '@/lib/hooks/useFormat';
import { useRider } from '@/lib/hooks/useRiders';
import { themedStyles, useIsCramped, useIsRoomy } from '@/lib/hooks/useTheme';

interface Props {
  readonly riderId: string;
  /** An icon button beside the name. */
  readonly trailing?: ReactNode;
  /** What follows the totals. */
  children(rider: Rider): ReactNode;
}

export function RiderProfile({ riderId, trailing, children }: Props): ReactElement {
  const { t } = useTranslation(['profile', 'subscription']);
  const styles = useStyles();
  const format = useFormat();
  const roomy = useIsRoomy();
  const cramped = useIsCramped();
  const query = useRider(riderId, { fresh: true });
  const rider = query.data;
  // Blocked, hidden and deleted all look the same, and an old copy of the profile is not shown.
  if (failureOf(query.error) === 'denied') {
    return <EmptyState icon={UserIcon} {...t('unavailable', { returnObjects: true })} />;
  }
  if (!rider) return <Unloaded query={query} failedTitle={t('loadFailed')} rows={2} />;

  const handleAndCity = t('handleAndCity', { handle: rider.handle, city: rider.homeCity.name });
  const names = (
    <View style={[styles.names, !cramped && styles.beside]}>
      <Text type="title" numberOfLines={2}>
        {rider.displayName}
      </Text>
      <Text type="small" color="secondText">
        {roomy ? handleAndCity : handleAndCity.replace(' · ', '\n')}
      </Text>
      <View style={styles.chips}>
        <Chip icon={TrophyIcon} tone="gold" label={t(`ranks.${rankAt(rider.rankLevel).name}`)} />
        {rider.isSubscriber && (
          <Chip icon={SparklesIcon} tone="inverse" label={t('subscription:badge')} />
        )}
      </View>
    </View>
  );
  return (
    <>
      <View style={styles.row}>
        <View style={styles.ring}>
          <Avatar
            riderId={riderId}
            name={rider.displayName}
            size={roomy || cramped ? SIZE.badge : SIZE.row}
            picture={rider.avatar}
          />
        </View>
        {!cramped && names}
        {trailing}
      </View>
      {cramped && names}
      {rider.bio ? <RiderText type="small" text={rider.bio} /> : null}
      <View style={styles.totals}>
        <Figure
          centred
          style={styles.total}
          label={t('total')}
          {...format.roughDistance(rider.totalKm)}
        />
        <Figure
          centred
          style={styles.total}
          label={t('rides')}
          value={format.count(rider.rideCount)}
        />
      </View>
      {children(rider)}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  ring: {
    padding: SPACE.hair,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.tint,
  },
  names: { gap: SPACE.hair },
  beside: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  totals: { flexDirection: 'row', gap: SPACE.sm },
  total: { flex: 1, padding: SPACE.sm, borderRadius: RADIUS.field, backgroundColor: colors.field },
}));
