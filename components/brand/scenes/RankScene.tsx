import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { type PartProps, pen, place, type SceneProps } from '../parts/drawing';
import { Emblem } from '../parts/Emblem';
import { Pine, Shrubs } from '../parts/Plants';
import { Rider } from '../parts/Rider';
import { Cloud, Flock, Sky } from '../parts/Sky';

const ROAD =
  'M-10 376L236 327C282 317 278 303 240 297L140 283C92 276 96 254 140 248L200 239C222 235 220 229 202 225L180 220C162 215 166 204 178 196H184' +
  'C175 204 173 211 185 213L208 218C240 225 240 245 204 251L144 260C124 263 124 268 144 270L246 280C314 288 320 336 244 353L-10 412Z';
const ROAD_MIDDLE =
  'M-10 394L240 340C301 326 296 295 243 288.5L142 276.5C108 272 110 258 142 254L202 245C231 240 230 227 205 221.5';
const SCALLOPS = Array.from({ length: 12 }, (_, n) => n * 30 + 15);

function Medal({ ink, at }: PartProps) {
  return (
    <G transform={place(at)}>
      <Circle r={70} fill={ink.goldLight} opacity={0.12} />
      <Circle r={54} fill={ink.goldLight} opacity={0.2} />
      <Path d="M-22 22L-33 58L-19 54L-10 65L0 30Z" fill={ink.tiles} />
      <Path d="M22 22L33 58L19 54L10 65L0 30Z" fill={ink.tilesShade} />
      {SCALLOPS.map((angle) => (
        <Circle key={angle} transform={`rotate(${angle})`} cy={-31} r={10} fill={ink.goldShade} />
      ))}
      <Circle r={34} fill={ink.gold} />
      <Circle r={28} {...pen(ink.goldLight, 2)} />
      <Emblem at={[0, 1, 0.56]} fill={ink.teal} />
    </G>
  );
}

function Sparkle({ ink, at }: PartProps) {
  return <Path transform={place(at)} d="M0-9Q1-1 9 0Q1 1 0 9Q-1 1-9 0Q-1-1 0-9Z" fill={ink.gold} />;
}

function Milestone({ ink, at, stripes }: PartProps & { stripes: number }) {
  const chevrons = Array.from(
    { length: stripes },
    (_, n) => `M-5.5 ${-29.5 + (n - (stripes - 1) / 2) * 5.5}l5.5-4l5.5 4`,
  );
  return (
    <G transform={place(at)}>
      <Path d="M0 0V-20" {...pen(ink.frame, 3)} />
      <Circle cy={-31} r={14} fill={ink.teal} stroke={ink.white} strokeWidth={2.5} />
      <Path d={chevrons.join('')} {...pen(ink.gold, 2.6)} />
    </G>
  );
}

/** A rider climbs past the signs of rising ranks towards a medal on the summit. */
export function RankScene(scene: SceneProps): ReactElement {
  const { ink } = scene;
  return (
    <G>
      <Sky {...scene} />
      <Cloud ink={ink} at={[56, 168, 0.85]} />
      <Cloud ink={ink} at={[286, 62]} />
      <Flock ink={ink} at={[318, 138, 0.8]} />
      <Path
        d="M0 236L44 196Q50 191 56 197L150 290L296 184Q303 179 309 185L360 232V400H0Z"
        fill={ink.far}
      />
      <Path d="M0 318C70 290 104 195 180 195S296 270 360 292V460H0Z" fill={ink.grass} />
      <Path d="M0 346C110 300 230 330 360 292V460H0Z" fill={ink.meadow} />
      <Path d="M0 400L250 346Q310 334 360 342V460H0Z" fill={ink.slope} />
      <Path d={ROAD} fill={ink.trail} />
      <Path d={ROAD_MIDDLE} {...pen(ink.gold, 2)} strokeDasharray="7 8" />

      <Medal ink={ink} at={[180, 134]} />
      <Sparkle ink={ink} at={[118, 108]} />
      <Sparkle ink={ink} at={[240, 100, 0.7]} />
      <Sparkle ink={ink} at={[246, 160, 0.9]} />
      <Pine ink={ink} at={[22, 322, 0.85]} />
      <Pine ink={ink} at={[48, 304, 0.6]} />
      <Pine ink={ink} at={[316, 286, 0.65]} />
      <Pine ink={ink} at={[340, 308, 0.85]} />
      <Milestone ink={ink} at={[242, 236, 0.75]} stripes={3} />
      <Milestone ink={ink} at={[146, 246, 0.8]} stripes={2} />
      <Milestone ink={ink} at={[216, 328, 0.95]} stripes={1} />
      <Rider {...scene} at={[96, 366, 0.6]} outfit="coral" wears="ponytail" lean="rotate(-11)" />
      <Pine ink={ink} at={[296, 410, 1.1]} />
      <Pine ink={ink} at={[258, 422, 0.8]} />
      <Shrubs ink={ink} />
    </G>
  );
}
