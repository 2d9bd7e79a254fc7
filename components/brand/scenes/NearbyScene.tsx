import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { pen, type SceneProps } from '../parts/drawing';
import { Pin } from '../parts/Pin';
import { Shrubs, Tree } from '../parts/Plants';
import { Rider } from '../parts/Rider';
import { Cloud, Flock, Sky, SunOrMoon } from '../parts/Sky';
import { Skyline } from '../parts/Skyline';

const RIPPLES = [38, 54];

/** Three riders cross a city together, each under a live pin. */
export function NearbyScene(scene: SceneProps): ReactElement {
  const { ink, night } = scene;
  return (
    <G>
      <Sky {...scene} />
      <SunOrMoon {...scene} at={[290, 116]} />
      <Cloud ink={ink} at={[84, 62]} />
      <Cloud ink={ink} at={[246, 48, 0.6]} />
      <Flock ink={ink} at={[84, 114, 0.9]} />
      <Skyline ink={ink} at={[0, 316]} />
      <Tree ink={ink} at={[20, 316, 0.9]} />
      <Tree ink={ink} at={[128, 316, 0.75]} />
      <Tree ink={ink} at={[240, 316, 0.8]} />
      <Tree ink={ink} at={[344, 316]} />

      <Path d="M0 315H360V460H0Z" fill={ink.street} />
      <Path d="M0 315H360V323H0Z" fill={ink.kerb} />
      <Path d="M-8 396H370" {...pen(ink.marking, 5)} strokeDasharray="32 26" />
      <Shrubs ink={ink} />

      {RIPPLES.map((r) => (
        <Circle key={r} cx={182} cy={147} r={r} fill={ink.white} opacity={night ? 0.07 : 0.35} />
      ))}
      <Path
        d="M76 190Q112 142 182 147Q252 142 289 190"
        {...pen(ink.line, 2.5)}
        strokeDasharray="0.1 7"
      />
      <Rider {...scene} at={[72, 346, 0.63]} outfit="white" />
      <Rider {...scene} at={[286, 344, 0.62]} outfit="coral" wears="ponytail" />
      <Rider {...scene} at={[175, 368, 0.9]} outfit="gold" />
      <Pin ink={ink} at={[76, 214, 0.72]} />
      <Pin ink={ink} at={[290, 214, 0.72]} />
      <Pin ink={ink} at={[182, 180, 1.05]} />
    </G>
  );
}
