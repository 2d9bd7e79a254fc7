import { type ReactElement, useId } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { pen, type SceneProps } from './drawing';

const WHEELS = [-50, 54];

export function Scooter({ ink, night }: SceneProps): ReactElement {
  const beam = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={beam} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={ink.goldLight} stopOpacity={0.65} />
          <Stop offset={1} stopColor={ink.goldLight} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {night && <Path d="M44-111L120-112V-62L44-105Z" fill={`url(#${beam})`} />}
      <Ellipse cx={2} rx={72} ry={4.5} fill={ink.shadow} opacity={0.16} />
      {WHEELS.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={-14} r={14} fill={ink.tyre} />
          <Circle cx={x} cy={-14} r={7.5} fill={ink.hub} />
          <Circle cx={x} cy={-14} r={3} fill={ink.tyre} />
        </G>
      ))}
      <Path d="M-67-22A19 19 0 0 1-32-19" {...pen(ink.frame, 3.5)} />
      <Path d="M-33-17H24L34-32L49-41" {...pen(ink.frame, 8)} />
      <Path d="M-24-16.5H16" {...pen(ink.green, 2)} />
      <Path d="M54-14L37-122H29" {...pen(ink.frame, 5.5)} />
      <Circle cx={43.5} cy={-108} r={4} fill={ink.goldLight} />
    </G>
  );
}
