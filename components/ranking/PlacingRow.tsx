import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { type Placing, RANKING_LIMITS } from '@/domain/ranking/ranking';
import { useFormat } from '@/lib/hooks/useFormat';
import { themedStyles, useIsCramped } from '@/lib/hooks/useTheme';
import { useSession } from '@/providers/contexts';

const LAST_MEDAL = 3;

interface Props {
  readonly placing: Placing;
  /** The rider's own, below the table. */
  readonly pinned?: boolean;
}

export function PlacingRow({ placing, pinned }: Props): ReactElement {
  const { id, displayName, avatar, km, place } = placing;
  const { t } = useTranslation('ranking');
  const { navigate } = useNavigation();
  const styles = useStyles();
  const format = useFormat();
  const cramped = useIsCramped();
  const isOwn = id === useSession().riderId;
  const hasMedal = place !== null && place <= LAST_MEDAL;
  const unplaced =
    km > 0 ? t('beyond', { place: format.count(RANKING_LIMITS.lastCountedPlace) }) : t('unplaced');
  const name = pinned ? t('you') : displayName;
  const standing = place === null ? unplaced : format.count(place);
  const distance = format.roughDistance(km).text;

  return (
    <Press
      label={[standing, name, distance].join(', ')}
      style={[styles.row, isOwn && styles.own]}
      onPress={() => navigate('Rider', { id })}
    >
      {place !== null && (
        <View style={[styles.place, hasMedal && styles.medal]}>
          <Text
            type="smallLabel"
            color={hasMedal ? 'onBright' : 'text'}
            centred
            maxFontSizeMultiplier={1.5}
          >
            {standing}
          </Text>
        </View>
      )}
      <Avatar riderId={id} name={displayName} size={SIZE.marker} picture={avatar} />
      <View style={styles.words}>
        <Text numberOfLines={2}>{name}</Text>
        {place === null && (
          <Text type="small" color="secondText">
            {standing}
          </Text>
        )}
        {cramped && <Text type="smallLabel">{distance}</Text>}
      </View>
      {!cramped && <Text type="smallLabel">{distance}</Text>}
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
  own: { backgroundColor: colors.tintWash },
  place: {
    justifyContent: 'center',
    minWidth: SIZE.largeIcon,
    minHeight: SIZE.largeIcon,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  medal: { backgroundColor: colors.gold },
}));
