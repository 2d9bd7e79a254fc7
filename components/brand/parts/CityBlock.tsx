import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { type PartProps, pen, place } from './drawing';
import { Tree } from './Plants';

/** Half the width and half the depth of a block with its streets, seen from above a corner. */
export const BLOCK = { x: 48, y: 28 } as const;

export type BlockKind = 'river' | 'park' | 'houses' | 'offices' | 'tower';

const FLOOR = 11;
const SLOPE = BLOCK.y / BLOCK.x;

const diamond = (half: number, y = 0) =>
  `M${-half} ${y}L0 ${y - half * SLOPE}L${half} ${y}L0 ${y + half * SLOPE}Z`;

interface BuildingProps extends PartProps {
  half: number;
  floors: number;
  colors: readonly [wall: string, shade: string, roof: string];
}

function Building({ ink, at, half, floors, colors: [wall, shade, roof] }: BuildingProps) {
  const height = floors * FLOOR + 5;
  const side = (x: number) => `M0 ${half * SLOPE}L${x} 0v${-height}L0 ${half * SLOPE - height}Z`;
  const windows = (way: number) =>
    Array.from({ length: floors }, (_, floor) => {
      const [run, y] = [half - 8, (half - 4) * SLOPE - floor * FLOOR - 6];
      return `M${way * 4} ${y}l${way * run} ${-run * SLOPE}v-4l${-way * run} ${run * SLOPE}Z`;
    });
  const all = [...windows(-1), ...windows(1)];
  return (
    <G transform={place(at)}>
      <Path d={side(-half)} fill={wall} />
      <Path d={side(half)} fill={shade} />
      <Path d={diamond(half, -height)} fill={roof} />
      <Path d={diamond(half - 6, -height)} fill={ink.shadow} opacity={0.1} />
      <Path d={all.join('')} fill={ink.window} opacity={0.7} />
      <Path d={all.filter((_, n) => n % 3 === 1).join('')} fill={ink.litWindow} />
    </G>
  );
}

export function CityBlock({ ink, at, kind }: PartProps & { kind: BlockKind }): ReactElement {
  if (kind === 'river') {
    return (
      <Path
        transform={place(at)}
        d="M-18 5q3 3 6 0q3 3 6 0M4-6q3 3 6 0q3 3 6 0"
        {...pen(ink.marking, 1.6)}
        opacity={0.7}
      />
    );
  }
  const ground = kind === 'park' ? ink.grass : ink.kerb;
  return (
    <G transform={place(at)}>
      <Path d={diamond(30)} {...pen(ground, 5)} fill={ground} />
      {kind === 'park' && (
        <G>
          <Tree ink={ink} at={[-9, 4, 0.4]} />
          <Tree ink={ink} at={[8, 9, 0.32]} />
        </G>
      )}
      {kind === 'houses' && (
        <Building
          ink={ink}
          at={[0, 2]}
          half={19}
          floors={1}
          colors={[ink.home, ink.homeShade, ink.tiles]}
        />
      )}
      {kind === 'offices' && (
        <Building
          ink={ink}
          at={[0, 0]}
          half={24}
          floors={2}
          colors={[ink.wall, ink.wallShade, ink.roof]}
        />
      )}
      {kind === 'tower' && (
        <Building
          ink={ink}
          at={[0, 0]}
          half={21}
          floors={4}
          colors={[ink.tower, ink.towerShade, ink.roof]}
        />
      )}
    </G>
  );
}
