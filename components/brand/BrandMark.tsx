import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { MARK_COLORS } from '@/constants/illustration';

import { MARK_PATH, MARK_SIZE, MARK_TILE_RADIUS } from './mark';

export function BrandMark({ size }: { size: number }): ReactElement {
  const tile = useId();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`} aria-hidden>
      <Defs>
        <LinearGradient id={tile} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={MARK_COLORS.tileTop} />
          <Stop offset={1} stopColor={MARK_COLORS.tileBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={MARK_SIZE} height={MARK_SIZE} rx={MARK_TILE_RADIUS} fill={`url(#${tile})`} />
      <Path d={MARK_PATH} fill={MARK_COLORS.bird} fillRule="evenodd" />
    </Svg>
  );
}
