import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { type Placing, RANKING_LIMITS } from '@/domain/ranking/ranking';
import { useFormat } from '@/lib/hooks/useFormat';
import { themedStyles } from '@/lib/hooks/useTheme';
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
  const isOwn = id === useSession().riderId;
  const hasMedal = place !== null && place <= LAST_MEDAL;
  const unplaced =
    km > 0 ? t('beyond', { place: format.count(RANKING_LIMITS.lastCountedPlace) }) : t('unplaced');

  return (
    <View style={isOwn && styles.own}>
      <Row
        picture={
          <>
            {place !== null && (
              <View style={[styles.place, hasMedal && styles.medal]}>
                <Text type="smallLabel" color={hasMedal ? 'onBright' : 'text'} centred>
                  {format.count(place)}
                </Text>
              </View>
            )}
            <Avatar riderId={id} name={displayName} size={SIZE.marker} picture={avatar} />
          </>
        }
        title={pinned ? t('you') : displayName}
        detail={place === null ? unplaced : undefined}
        onPress={() => navigate('Rider', { id })}
      >
        <Text type="smallLabel">{format.roughDistance(km).text}</Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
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
