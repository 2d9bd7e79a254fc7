import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

import { Beak } from './Beak';
import { Dot } from './Dot';

export function OwnMarker({ degrees }: { readonly degrees: number | null }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View style={useStyles().halo}>
      {degrees !== null && <Beak degrees={degrees} />}
      <Dot label={t('ownPlace')} color="line" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  halo: {
    width: SIZE.marker,
    height: SIZE.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.privateArea,
  },
}));
