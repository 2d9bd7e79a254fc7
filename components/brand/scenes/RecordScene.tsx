import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { BLOCK, type BlockKind, CityBlock } from '../parts/CityBlock';
import { type PartProps, pen, place, type SceneProps } from '../parts/drawing';
import { Rider } from '../parts/Rider';
import { Cloud, Flock, Sky, SunOrMoon } from '../parts/Sky';

/** Rows from back to front. Low blocks stand before the line, so that it shows. */
const PLAN: readonly (readonly BlockKind[])[] = [
  ['tower', 'park', 'tower', 'river', 'offices'],
  ['offices', 'park', 'houses', 'river', 'park'],
  ['tower', 'park', 'park', 'river', 'houses'],
  ['offices', 'houses', 'park', 'river', 'offices'],
  ['park', 'houses', 'park', 'river', 'park'],
];

/** The town's far corner. Its streets, river and line are drawn from there. */
const TOWN = [180, 140] as const;
const BLOCKS = PLAN.flatMap((kinds, row) =>
  kinds.map((kind, column) => ({
    kind,
    at: [(column - row) * BLOCK.x, (column + row + 1) * BLOCK.y] as const,
  })),
);
const GROUND = 'M-12-3Q0-10 12-3L257 140L12 283Q0 290-12 283L-257 140Z';
const RIVER = 'M160.5 83.7l32 18.7l-257 150l-32-18.7Z';
const BRIDGES = 'M-44 198.3l40 23.4M52 142.3l40 23.4';
const LINE =
  'M0 224L-84 175Q-96 168-84 161L-10 118Q0 112 10 118L38 134Q48 140 58 134L84 119Q96 112 84 105' +
  'L12 63Q0 56 12 49L48 28';

function FinishFlag({ ink, at }: PartProps) {
  return (
    <G transform={place(at)}>
      <Ellipse rx={26} ry={15} fill={ink.gold} opacity={0.35} />
      <Ellipse rx={14} ry={8} fill={ink.gold} stroke={ink.white} strokeWidth={3} />
      <Path d="M0-60h40v30H0Z" {...pen(ink.white, 3)} fill={ink.white} />
      <Path d="M0-60h10v30H0ZM20-60h10v30H20ZM0-50h40v10H0Z" fill={ink.tyre} fillRule="evenodd" />
      <Path d="M-1-1V-62" {...pen(ink.frame, 3.5)} />
      <Circle cx={-1} cy={-65} r={4} fill={ink.gold} />
    </G>
  );
}

/** A ride's line winds through city blocks and over a river to the finish. */
export function RecordScene(scene: SceneProps): ReactElement {
  const { ink } = scene;
  return (
    <G>
      <Sky {...scene} />
      <SunOrMoon {...scene} at={[66, 116, 0.9]} />
      <Cloud ink={ink} at={[150, 56, 0.9]} />
      <Cloud ink={ink} at={[336, 166, 0.6]} />
      <Flock ink={ink} at={[316, 56, 0.7]} />
      <G transform={place(TOWN)}>
        <Path d={GROUND} transform={place([0, 32])} fill={ink.shadow} opacity={0.1} />
        <Path d={GROUND} transform={place([0, 16])} fill={ink.deepLeaf} />
        <Path d={GROUND} fill={ink.street} />
        <Path d={RIVER} fill={ink.water} />
        <Path d={BRIDGES} {...pen(ink.street, 16)} />
        <Path d={LINE} {...pen(ink.line, 18)} opacity={0.18} />
        <Path d={LINE} {...pen(ink.line, 8)} />
        {BLOCKS.map((block) => (
          <CityBlock key={block.at.join()} ink={ink} {...block} />
        ))}
        <Ellipse cy={224} rx={22} ry={13} fill={ink.green} opacity={0.35} />
        <Ellipse cy={224} rx={12} ry={7} fill={ink.green} stroke={ink.white} strokeWidth={3} />
        <FinishFlag ink={ink} at={[48, 28]} />
        <Rider {...scene} at={[-47, 141, 0.52]} outfit="gold" lean="skewY(-27)" />
      </G>
    </G>
  );
}
