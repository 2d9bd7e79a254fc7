import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';

import { STAGE } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/lib/hooks/useTheme';

/** Tells a poster from a photo. */
export function PlayMark({ size }: { readonly size: number }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <View style={[styles.centred, styles.disc, { width: size, height: size }]}>
        <PlayIcon size={size / 2} color={useColors().onFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: RADIUS.pill, backgroundColor: STAGE.veil },
});
