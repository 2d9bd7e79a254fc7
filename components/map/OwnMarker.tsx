import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignalBadge } from '@/components/groupRide/SignalBadge';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useSignalOf } from '@/lib/hooks/useGroupRide';
import { themedStyles } from '@/lib/hooks/useTheme';
import { useSession } from '@/providers/contexts';

import { Beak } from './Beak';
import { Dot } from './Dot';

export function OwnMarker({ degrees }: { readonly degrees: number | null }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const signal = useSignalOf([useSession().riderId]);
  return (
    <View style={styles.halo}>
      <View style={styles.middle}>
        {degrees !== null && <Beak degrees={degrees} />}
        <Dot label={t('ownPlace')} color="line" />
      </View>
      {signal && (
        <View style={styles.corner}>
          <SignalBadge kind={signal} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  middle: {
    width: SIZE.marker,
    height: SIZE.marker,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { position: 'absolute', top: SPACE.xs, start: SPACE.xs },
  // Wide enough to show around an avatar on the same spot.
  halo: {
    padding: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.privateArea,
    pointerEvents: 'none',
  },
}));
