import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { BLOCK, type BlockKind, CityBlock } from '../parts/CityBlock';
import { CANVAS, type PartProps, pen, place, type SceneProps } from '../parts/drawing';
import { Rider } from '../parts/Rider';

const KINDS: Readonly<Record<string, BlockKind>> = {
  '~': 'river',
  p: 'park',
  h: 'houses',
  o: 'offices',
  T: 'tower',
};

/** The blocks as they lie on the canvas. Low ones stand in front of the line, so that it shows. */
const PLAN = [
  'o o T o h',
  ' T h T T ',
  'o p h o h',
  ' p T p p ',
  'p p T p o',
  ' o p p h ',
  'p p o h ~',
  ' o T p ~ ',
  'o T h ~ o',
  ' h p ~ p ',
  'o o ~ o p',
  ' p ~ p T ',
  'p ~ h p T',
  ' ~ p h o ',
  '~ h p p p',
  ' o o o o ',
  'p h h h o',
  ' p h h p ',
  'p o o o p',
];

const BLOCKS = PLAN.flatMap((row, down) =>
  [...row].flatMap((letter, across) => {
    const kind = KINDS[letter];
    return kind ? [{ kind, at: [across * BLOCK.x - 12, down * BLOCK.y - 12] as const }] : [];
  }),
);

const RIVER = 'M-60 408L420 128';
const BRIDGES = 'M186 243.5l36 21M90 299.5l36 21M282 187.5l36 21';
const LINE =
  'M84 352L122 330Q132 324 142 330L170 346Q180 352 190 346L264 303Q276 296 264 289L144 219Q132 212 144 205L228 156';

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
      <Rect {...CANVAS} fill={ink.street} />
      <Path d={RIVER} {...pen(ink.water, 32)} />
      <Path d={BRIDGES} {...pen(ink.street, 15)} />
      <Path d={LINE} {...pen(ink.line, 19)} opacity={0.16} />
      <Path d={LINE} {...pen(ink.line, 9)} />
      {BLOCKS.map((block) => (
        <CityBlock key={block.at.join()} ink={ink} {...block} />
      ))}
      <Ellipse cx={84} cy={352} rx={22} ry={13} fill={ink.green} opacity={0.35} />
      <Ellipse
        cx={84}
        cy={352}
        rx={12}
        ry={7}
        fill={ink.green}
        stroke={ink.white}
        strokeWidth={3}
      />
      <FinishFlag ink={ink} at={[228, 156]} />
      <Rider {...scene} at={[226, 325, 0.48]} outfit="gold" lean="skewY(-26)" />
    </G>
  );
}
