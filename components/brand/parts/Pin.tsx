import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { type PartProps, place } from './drawing';
import { Emblem } from './Emblem';

/** A map pin with the green dot of a visible rider. */
export function Pin({ ink, at }: PartProps): ReactElement {
  return (
    <G transform={place(at)}>
      <Path
        d="M-2-1L-16-15A23 23 0 1 1 16-15L2-1Q0 1-2-1Z"
        fill={ink.teal}
        stroke={ink.white}
        strokeWidth={3}
      />
      <Emblem at={[0, -29.5, 0.42]} fill={ink.gold} />
      <Circle cx={17} cy={-47} r={6} fill={ink.green} stroke={ink.white} strokeWidth={2.5} />
    </G>
  );
}
