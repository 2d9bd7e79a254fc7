import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { OPACITY, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/layout';
import { useRider } from '@/lib/hooks/useRiders';
import { themedStyles } from '@/lib/hooks/useTheme';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';

interface Props extends Pick<NearbyRider, 'riderId' | 'heading' | 'quietForS'> {
  onPress(riderId: string): void;
}

export function RiderMarker({ riderId, heading, quietForS, onPress }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const name = useRider(riderId).data?.displayName;
  const quiet = quietForS !== null;
  return (
    <Press label={name ?? t('rider')} style={styles.marker} onPress={() => onPress(riderId)}>
      {heading !== null && !quiet && (
        <View style={[styles.compass, { transform: [{ rotate: `${heading}deg` }] }]}>
          <View style={styles.beak} />
        </View>
      )}
      <View style={[styles.ring, quiet && styles.quiet]}>
        <Avatar riderId={riderId} name={name ?? ''} size={SIZE.marker} />
      </View>
      {quiet && (
        <View style={styles.age}>
          <Text type="tiny" allowFontScaling={false}>
            {t('age', { seconds: quietForS })}
          </Text>
        </View>
      )}
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  marker: { width: SIZE.field, height: SIZE.field, alignItems: 'center', justifyContent: 'center' },
  compass: { position: 'absolute', inset: 0, alignItems: 'center' },
  beak: {
    width: SIZE.tinyIcon,
    height: SIZE.tinyIcon,
    marginTop: SPACE.hair,
    borderRadius: SPACE.hair,
    backgroundColor: colors.line,
    transform: [{ rotate: '45deg' }],
  },
  ring: {
    padding: 2.5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onFill,
    boxShadow: SHADOW.marker,
  },
  quiet: { opacity: OPACITY.faded },
  age: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.floating,
    boxShadow: SHADOW.marker,
  },
}));
