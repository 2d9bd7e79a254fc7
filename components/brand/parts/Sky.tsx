import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CANVAS, type PartProps, pen, place, type SceneProps, type Spot } from './drawing';

/** Strides that share no factor with the sky's size scatter the stars evenly. */
const STARS = Array.from({ length: 34 }, (_, n) => ({
  cx: (n * n * 31 + n * 97 + 20) % 359,
  cy: (n * 59 + 14) % 233,
  r: n % 5 === 0 ? 1.4 : 0.8,
  opacity: n % 3 === 0 ? 0.85 : 0.45,
}));

const FLOCK: readonly Spot[] = [
  [0, 0, 1],
  [-22, -11, 0.8],
  [-20, 14, 0.8],
  [-42, -19, 0.6],
  [-39, 26, 0.6],
];

export function Sky({ ink, night }: SceneProps): ReactElement {
  const sky = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={sky} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={ink.skyTop} />
          <Stop offset={0.66} stopColor={ink.skyLow} />
        </LinearGradient>
      </Defs>
      <Rect {...CANVAS} fill={`url(#${sky})`} />
      {night && STARS.map((star) => <Circle key={star.cy} {...star} fill={ink.white} />)}
    </G>
  );
}

export function SunOrMoon({ ink, night, at }: SceneProps & PartProps): ReactElement {
  return (
    <G transform={place(at)} fill={ink.orb}>
      <Circle r={33} opacity={night ? 0.06 : 0.3} />
      {night ? <Path d="M-2-19A19 19 0 1 0 18 6A16 16 0 0 1-2-19Z" /> : <Circle r={23} />}
    </G>
  );
}

export function Cloud({ ink, at }: PartProps): ReactElement {
  return (
    <Path
      transform={place(at)}
      d="M-30 0A8 8 0 0 1-27-16H-21A17 17 0 0 1 11-20A12 12 0 0 1 26-13H30A6.5 6.5 0 0 1 30 0Z"
      fill={ink.cloud}
      opacity={0.85}
    />
  );
}

export function Flock({ ink, at }: PartProps): ReactElement {
  return (
    <G transform={place(at)}>
      {FLOCK.map((bird) => (
        <Path
          key={bird.join()}
          transform={place(bird)}
          d="M-8-4Q-3-5 0 1Q3-5 8-4"
          {...pen(ink.bird, 2)}
        />
      ))}
    </G>
  );
}
