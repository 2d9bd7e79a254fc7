import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { frame, project } from '@/domain/geo/mercator';
import { decodePath } from '@/domain/geo/polyline';
import type { RideFigures } from '@/domain/ride/ride';
import { ZOOM } from '@/lib/hooks/useFollowingCamera';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

const THUMB = { width: SIZE.badge, height: SIZE.badge, margin: SPACE.md, points: 80, stroke: 2.5 };
const WIDE = { width: 320, height: 180, margin: SPACE.xl, points: 400, stroke: 4 };

/** Graph paper that reaches past both sides of any card. */
const GRID = Array.from({ length: 41 }, (_, index) => (index - 20) * SPACE.xl)
  .map((at) => `M${at} -100v200M-480 ${at}h960`)
  .join('');

function sketch(
  line: RideFigures['line'],
  { width, height, margin, points }: Record<keyof typeof WIDE, number>,
) {
  const paths = line.map(decodePath);
  const stride = Math.ceil(paths.flat().length / points);
  const thinned = paths.map((path) =>
    path.filter((_, i) => i % stride === 0 || i === path.length - 1),
  );
  const room = { width: width - 2 * margin, height: height - 2 * margin };
  const framing = frame(thinned.flat(), room, ZOOM.closest);
  return framing ? thinned.map((path) => path.map((place) => project(place, framing))) : [];
}

interface Props extends Pick<RideFigures, 'line'> {
  /** As wide as its card, with the start and finish marked. */
  readonly wide?: boolean;
}

/** The shape of a ride, drawn without a map. */
export function LineSketch({ line, wide }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const look = wide ? WIDE : THUMB;
  const { width, height, stroke } = look;
  const paths = sketch(line, look);
  const d = paths.map(
    (spots) => `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`,
  );
  const drawn = {
    d: d.join(''),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const [start, finish] = [paths[0]?.[0], paths.at(-1)?.at(-1)];
  const dot = { r: 1.5 * stroke, stroke: colors.card, strokeWidth: stroke / 2 };

  return (
    <View aria-hidden style={styles.tile}>
      <Svg
        width={wide ? '100%' : width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {wide && <Path d={GRID} stroke={colors.tint} strokeOpacity={0.08} />}
        {wide && <Path {...drawn} stroke={colors.card} strokeWidth={2 * stroke} />}
        <Path {...drawn} stroke={colors.line} strokeWidth={stroke} />
        {wide && start && <Circle cx={start.x} cy={start.y} fill={colors.line} {...dot} />}
        {wide && finish && <Circle cx={finish.x} cy={finish.y} fill={colors.gold} {...dot} />}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { overflow: 'hidden', borderRadius: RADIUS.field, backgroundColor: colors.tintWash },
}));
