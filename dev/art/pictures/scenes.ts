import { seededRandom } from '../../city/seededRandom';
import { type Light, LIGHTS, PAINTS } from './lights';
import { reeds, sky, tree, water } from './nature';
import { type Look, rider, scooter } from './people';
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
} from './shapes';
import {
  bigWheel,
  bridge,
  elevatedTrain,
  lamp,
  lighthouse,
  mural,
  sailboat,
  skyline,
} from './town';

/** Riders in file, about the middle of the picture. */
const inFile = (light: Light, looks: readonly Look[], y: number, scale: number, turn = 0) =>
  looks.map((look, index) =>
    at(
      SIDE / 2 + (index - (looks.length - 1) / 2) * 165 * scale,
      y,
      scale,
      rider(light, look, turn),
    ),
  );

/** As `beat` goes from 0 to 1 the shore slides by, and ends as it began. */
export function lakefront(light: Light, looks: readonly Look[], beat = 0): Drawing {
  const town = skyline(light, 3);
  const passing = (every: number, count: number, y: number, part: Drawing) =>
    repeat(SIDE / every + 3, (index) =>
      at(110 + (index - 1 - ((beat * count) % 1)) * every, y, 1, part),
    );
  return [
    sky(light, 330, [318, 190, 40]),
    at(0, 330, 1, town),
    water(light, 330, town, beat),
    at(470, 385, 0.6, sailboat(PAINTS.coral)),
    box(0, 468, SIDE, 132, light.grass),
    passing(400, 2, 480, lamp(light)),
    box(0, 486, SIDE, 76, light.path),
    faint(0.3, passing(80, 12, 516, box(-80, 0, 36, 3, light.near, 2))),
    inFile(light, looks, 545, 0.95, beat * 360 * 11),
    passing(190, 7, 606, reeds(nth(light.leaves, 2))),
  ];
}

export function acrossTheWater(light: Light): Drawing {
  const town = at(-18, 0, 1.06, skyline(light, 8));
  return [
    sky(light, 420, [318, 275, 58]),
    at(0, 420, 1, town),
    water(light, 420, town),
    at(170, 505, 0.85, sailboat(PAINTS.gold)),
    at(450, 465, 0.5, sailboat(PAINTS.coral)),
  ];
}

export function harbour(light: Light): Drawing {
  const house = at(410, -14, 1.25, lighthouse(light));
  return [
    sky(light, 400, [190, 372, 56]),
    water(light, 400),
    veiled(0.2, at(0, 452, '1 -0.5', house)),
    at(0, 442, 1, house),
    at(150, 510, 1, sailboat(PAINTS.coral)),
  ];
}

export function river(light: Light, looks: readonly Look[]): Drawing {
  const span = at(0, -86, 1, bridge(light));
  return [
    sky(light, 490, [330, 150, 30]),
    at(-190, 490, 1.65, skyline(light, 5)),
    water(light, 490, span),
    inFile(light, looks, 404, 0.62),
    at(0, 490, 1, span),
  ];
}

export function underTheTracks(light: Light, looks: readonly Look[]): Drawing {
  return [
    sky(light, 500, [430, 100, 28]),
    veiled(0.5, at(-200, 500, 1.75, skyline(light, 11))),
    [box(0, 490, SIDE, 110, light.path), box(0, 490, SIDE, 16, light.mid)],
    at(0, 500, 1, elevatedTrain(light)),
    faint(0.55, box(0, 528, SIDE, 48, PAINTS.mint)),
    line('M0 528H600M0 576H600', PAINTS.cream, 3),
    inFile(light, looks, 558, 1.1),
  ];
}

export function park(light: Light, looks: readonly Look[]): Drawing {
  const draw = seededRandom(4);
  return [
    sky(light, 430, [320, 170, 34]),
    veiled(0.7, at(0, 410, 1, skyline(light, 2))),
    shape('M0 395Q150 365 320 400T600 385V600H0Z', light.grass),
    repeat(9, (index) => at(index * 74, draw(425, 450), draw(0.5, 0.72), tree(light, index))),
    shape('M0 492Q300 462 600 492V565Q300 535 0 565Z', light.path),
    [at(70, 480, 1.75, tree(light, 1)), at(535, 478, 1.6, tree(light, 0))],
    inFile(light, looks, 526, 0.85),
    repeat(26, (index) =>
      at(
        draw(0, SIDE),
        draw(560, SIDE),
        draw(0.7, 1.2),
        shape('M-7 2Q-2-7 7-2Q2 7-7 2Z', nth(light.leaves, index)),
      ),
    ),
  ];
}

export function pier(light: Light): Drawing {
  const fair = [
    at(300, -14, 1, bigWheel(light)),
    box(0, -16, SIDE, 16, light.near),
    repeat(30, (index) => dot(10 + index * 20, -9, 2.2, light.window)),
  ];
  return [
    sky(light, 460, [490, 115, 20]),
    veiled(0.7, at(0, 450, '1 0.7', skyline(light, 6))),
    water(light, 460, fair),
    at(0, 460, 1, fair),
  ];
}

export function paintedWall(wall: string, trim: string): Drawing {
  return [
    box(0, 0, SIDE, 510, wall),
    mural(),
    faint(
      0.1,
      repeat(9, (row) =>
        repeat(9, (column) =>
          box(column * 76 - (row % 2) * 38, 244 + row * 30, 72, 26, PAINTS.cream, 2),
        ),
      ),
    ),
    [box(0, 505, SIDE, 95, '#E3D9CB'), faint(0.15, box(0, 505, SIDE, 8, PAINTS.black))],
    at(295, 552, 2.3, scooter(LIGHTS.day, trim)),
  ];
}
