import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { frame, project } from '@/domain/geo/mercator';
import { decodePath } from '@/domain/geo/polyline';
import type { RideFigures } from '@/domain/ride/ride';
import { ZOOM } from '@/lib/hooks/useFollowingCamera';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

const SIDE = SIZE.badge;
const ROOM = { width: SIDE - 2 * SPACE.md, height: SIDE - 2 * SPACE.md };
const ABOUT_POINTS = 80;

function sketch(line: RideFigures['line']): string {
  const paths = line.map(decodePath);
  const stride = Math.ceil(paths.flat().length / ABOUT_POINTS);
  const thinned = paths.map((path) =>
    path.filter((_, i) => i % stride === 0 || i === path.length - 1),
  );
  const framing = frame(thinned.flat(), ROOM, ZOOM.closest);
  if (!framing) return '';
  return thinned
    .map((path) => path.map((place) => project(place, framing)))
    .map((spots) => `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
}

/** The shape of a ride, drawn without a map. */
export function LineSketch({ line }: Pick<RideFigures, 'line'>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={SIDE} height={SIDE} viewBox={`${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`}>
        <Path
          d={sketch(line)}
          fill="none"
          stroke={colors.line}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { borderRadius: RADIUS.field, backgroundColor: colors.tintWash },
}));
