import { type ReactElement, useId } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { type PartProps, pen, place, type SceneProps } from '../parts/drawing';
import { Shrubs, Tree } from '../parts/Plants';
import { Rider } from '../parts/Rider';
import { Cloud, Flock, Sky, SunOrMoon } from '../parts/Sky';
import { FarSkyline } from '../parts/Skyline';

const DOME = 'M30 286V272A116 116 0 0 1 262 272V286A116 28 0 0 1 30 286Z';
const LINE = 'M157 346C170 362 210 364 250 364H256';
const FADING_DOTS = [
  { cx: 149, cy: 337, r: 4, opacity: 0.8 },
  { cx: 143, cy: 327, r: 3.3, opacity: 0.5 },
  { cx: 139, cy: 318, r: 2.6, opacity: 0.25 },
];

function Home({ ink, at }: PartProps) {
  return (
    <G transform={place(at)}>
      <Ellipse cx={16} rx={68} ry={6} fill={ink.shadow} opacity={0.14} />
      <Path d="M42-98h12v24H42Z" fill={ink.homeShade} />
      <Path d="M30-52H74V0H30Z" fill={ink.homeShade} />
      <Path d="M2-84H56L82-48H34Z" {...pen(ink.tilesShade, 3)} fill={ink.tilesShade} />
      <Path d="M-38 0V-52L0-90L38-52V0Z" fill={ink.home} />
      <Path d="M-44-48L0-92L44-48" {...pen(ink.tiles, 8)} />
      <Path d="M-9 0V-26A9 9 0 0 1 9-26V0Z" fill={ink.teal} />
      <Circle cx={4.5} cy={-15} r={1.5} fill={ink.gold} />
      <Circle cy={-58} r={8} fill={ink.homeWindow} />
      <Path d="M-31-34h15v19h-15ZM16-34h15v19H16ZM47-34h19v19H47Z" fill={ink.homeWindow} />
      <Path
        d="M-8-58H8M0-66v16M-31-24.5h15M16-24.5h15M-23.5-34v19M23.5-34v19"
        {...pen(ink.home, 1.5)}
      />
      <Path d="M47-24.5h19M56.5-34v19" {...pen(ink.homeShade, 1.5)} />
    </G>
  );
}

function Shield({ ink, at }: PartProps) {
  return (
    <G transform={place(at)}>
      <Path
        d="M0-27Q10-20 23-19V0Q23 19 0 29Q-23 19-23 0V-19Q-10-20 0-27Z"
        {...pen(ink.white, 3.5)}
        fill={ink.teal}
      />
      <Path d="M-5.5-2V-7A5.5 5.5 0 0 1 5.5-7V-2" {...pen(ink.gold, 3)} />
      <Path d="M-8-1H8V11H-8Z" {...pen(ink.gold, 4)} fill={ink.gold} />
      <Path d="M0 3V7" {...pen(ink.teal, 3.5)} />
    </G>
  );
}

/** A home under a dome, short of which the rider's line fades out. */
export function PrivateScene(scene: SceneProps): ReactElement {
  const { ink } = scene;
  const glass = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={glass} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={ink.dome} stopOpacity={0.42} />
          <Stop offset={1} stopColor={ink.dome} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <Sky {...scene} />
      <SunOrMoon {...scene} at={[288, 126]} />
      <Cloud ink={ink} at={[220, 62, 0.9]} />
      <Cloud ink={ink} at={[40, 160, 0.6]} />
      <Flock ink={ink} at={[90, 106, 0.7]} />
      <FarSkyline ink={ink} at={[190, 272, 0.48]} />
      <Path d="M0 256Q90 238 190 256T360 262V460H0Z" fill={ink.meadow} />
      <Path d="M0 384Q90 380 180 402T360 400V460H0Z" fill={ink.slope} />

      <Path d={DOME} fill={`url(#${glass})`} />
      <Ellipse cx={146} cy={286} rx={116} ry={28} fill={ink.grass} />
      <Path
        d="M124 288C120 350 150 378 240 378H360V350H250C180 350 150 340 142 288Z"
        fill={ink.trail}
      />
      <Tree ink={ink} at={[66, 288, 0.95]} />
      <Home ink={ink} at={[133, 289, 0.98]} />
      <Tree ink={ink} at={[226, 292, 0.7]} />
      <Path d={DOME} {...pen(ink.dome, 2.5)} />
      <Path d="M48 240A103 103 0 0 1 92 184M44 256v-2" {...pen(ink.white, 5)} opacity={0.7} />
      <Shield ink={ink} at={[146, 152]} />

      <Path d={LINE} {...pen(ink.line, 8)} />
      {FADING_DOTS.map((dot) => (
        <Circle key={dot.cy} {...dot} fill={ink.line} />
      ))}
      <Rider {...scene} at={[288, 368, 0.6]} outfit="gold" />
      <Shrubs ink={ink} />
    </G>
  );
}
