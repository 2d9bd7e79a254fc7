import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapIcon from 'react-native-heroicons/solid/MapIcon';

import { MarkerPress } from '@/components/map/MarkerPress';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/layout';
import type { Route } from '@/domain/routes/route';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

export function RoutePin({ id, name }: Pick<Route, 'id' | 'name'>): ReactElement {
  const { t } = useTranslation('routes');
  const { navigate } = useNavigation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <MarkerPress
      label={t('pin', { name })}
      style={styles.target}
      onPress={() => navigate('Route', { kind: 'route', id })}
    >
      <View style={styles.pin}>
        <MapIcon size={SIZE.smallIcon} color={colors.tint} />
      </View>
    </MarkerPress>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  pin: {
    padding: SPACE.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: colors.tint,
    backgroundColor: colors.card,
    boxShadow: SHADOW.marker,
  },
}));
