import Svg, { Path } from 'react-native-svg';

import type { Icon } from '@/components/ui/Icon';

const SLANTED = 'M19.5 4.5 4 11.3l7.2 1.5 1.5 7.2Z';
const UPRIGHT = 'M12 8 6 21l6-3.4 6 3.4ZM12 2.5v2';

function arrow(outline: string, solid: boolean): Icon {
  return function Arrow({ size, color }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={outline}
          fill={solid ? color : 'none'}
          stroke={color}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

/** The arrows that phones' own map apps use for these three states. */
export const LOCATE_ICONS = {
  away: arrow(SLANTED, false),
  northUp: arrow(SLANTED, true),
  headingUp: arrow(UPRIGHT, true),
} as const;
