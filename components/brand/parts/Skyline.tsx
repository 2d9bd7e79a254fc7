import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { type PartProps, place } from './drawing';

const FAR_ROOFS =
  'M0 0V-112H22V-138H52V-90H84V-150L112-166V-96H140V-140H148V-170H156V-196H159V-170H168V-140H176V-84' +
  'H206V-122H238V-92H262V-126A18 18 0 0 1 298-126V-98H322V-146H348V-104H360V0Z';

const BUILDINGS = [
  { x: -6, columns: 3, floors: 5 },
  { x: 38, columns: 3, floors: 3 },
  { x: 96, columns: 3, floors: 6 },
  { x: 140, columns: 4, floors: 3 },
  { x: 214, columns: 3, floors: 5 },
  { x: 258, columns: 4, floors: 3 },
  { x: 314, columns: 4, floors: 6 },
].map(({ x, columns, floors }) => {
  const height = floors * 16 + 22;
  const windows = Array.from(
    { length: columns * floors },
    (_, n) =>
      `M${x + 7 + (n % columns) * 12} ${10 - height + Math.floor(n / columns) * 16}h6v8h-6Z`,
  );
  const lit = windows.filter((_, n) => (n * n + n + x + 6) % 7 < 2);
  return { x, width: columns * 12 + 8, height, windows: windows.join(''), lit: lit.join('') };
});

/** The outline of a distant city, as wide as the canvas. */
export function FarSkyline({ ink, at }: PartProps): ReactElement {
  return <Path transform={place(at)} d={FAR_ROOFS} fill={ink.far} />;
}

export function Skyline({ ink, at }: PartProps): ReactElement {
  return (
    <G transform={place(at)}>
      <FarSkyline ink={ink} at={[0, 0]} />
      {BUILDINGS.map(({ x, width, height, windows, lit }, index) => (
        <G key={x}>
          <Rect
            x={x}
            y={-height}
            width={width}
            height={height}
            fill={index % 2 ? ink.wallShade : ink.wall}
          />
          <Path d={windows} fill={ink.window} opacity={0.6} />
          <Path d={lit} fill={ink.litWindow} opacity={0.8} />
        </G>
      ))}
    </G>
  );
}
