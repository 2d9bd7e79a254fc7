import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { SPACE } from '@/constants/layout';
import { useEdges } from '@/lib/hooks/useEdges';

import { Banners } from './Banners';

interface Props {
  /** In place of the banners above the two corners. */
  readonly children?: ReactNode;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** If given, the corners end this far above the map's bottom edge. */
  readonly bottom?: number;
}

/** What floats over the top of a full-bleed map. */
export function MapTop({ children, leading, trailing, bottom }: Props): ReactElement {
  return (
    <View style={[styles.top, { top: useEdges().top, bottom }]}>
      <FittedText>{children ?? <Banners />}</FittedText>
      <View style={[styles.corners, bottom !== undefined && styles.bounded]}>
        <View>{leading}</View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    start: SPACE.lg,
    end: SPACE.lg,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  bounded: { flex: 1 },
});
