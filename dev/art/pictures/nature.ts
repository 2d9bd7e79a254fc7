import { seededRandom } from '../../city/seededRandom';
import type { Light } from './lights';
import {
  at,
  box,
  dot,
  type Drawing,
  faint,
  line,
  nth,
  repeat,
  shape,
  SIDE,
  veiled,
  wash,
} from './shapes';

type Orb = readonly [x: number, y: number, radius: number];

const cloud = (fill: string) => [
  box(-55, -18, 120, 18, fill, 9),
  dot(-18, -20, 18, fill),
  dot(14, -25, 25, fill),
];

export function sky(light: Light, horizon: number, [x, y, radius]: Orb): Drawing {
  const draw = seededRandom(x);
  const stars = repeat(45, () =>
    faint(draw(0.3, 0.9), dot(draw(0, SIDE), draw(0, horizon / 2), draw(0.6, 1.4), light.orb)),
  );
  const birds = repeat(4, (index) =>
    at(
      290 + index * 24,
      draw(70, 120),
      draw(0.6, 1),
      line('M-9-3Q-4-6 0 0Q4-6 9-3', light.near, 1.8),
    ),
  );
  return [
    wash('sky', 0, horizon, light.sky),
    light.isDark ? stars : birds,
    [2.3, 1.6].map((halo) => faint(0.14, dot(x, y, radius * halo, light.orb))),
    dot(x, y, radius, light.orb),
    veiled(
      0.75,
      at(draw(90, 170), draw(90, 170), 0.9, cloud(light.cloud)),
      at(draw(470, 540), draw(170, 220), 0.65, cloud(light.cloud)),
    ),
  ];
}

/** `beat` goes from 0 to 1 in a clip, and the ripples sway with it. */
export function water(light: Light, horizon: number, mirrored: Drawing = '', beat = 0): Drawing {
  const draw = seededRandom(horizon);
  const ripple = (index: number) => {
    const depth = draw(0.02, 1);
    const x = draw(-20, SIDE) + 6 * Math.sin(2 * Math.PI * beat + index);
    return box(
      x,
      horizon + depth * (SIDE - horizon),
      18 + depth * draw(20, 70),
      1.4 + depth * 1.6,
      light.orb,
      1.5,
    );
  };
  return [
    wash('water', horizon, SIDE, light.water),
    veiled(0.24, at(0, horizon, '1 -0.6', mirrored)),
    faint(0.35, repeat(46, ripple)),
  ];
}

export function tree({ leaves, near }: Light, kind: number): Drawing {
  const leaf = nth(leaves, kind);
  return [
    [
      dot(0, -128, 40, leaf),
      dot(-30, -92, 34, leaf),
      dot(30, -94, 36, leaf),
      dot(0, -84, 30, leaf),
    ],
    faint(0.14, dot(-10, -138, 22, '#FFFFFF'), dot(-38, -100, 17, '#FFFFFF')),
    line('M0 0V-104M0-62L20-86M0-74L-16-94', near, 5),
  ];
}

export const reeds = (fill: string): Drawing =>
  shape('M-14 0Q-16-24-32-38Q-10-30-5-10Q-8-40 0-60Q8-36 5-10Q14-34 34-42Q18-24 14 0Z', fill);
