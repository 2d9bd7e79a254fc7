import { LIGHTS, PAINTS } from '../../art/pictures/lights';
import { scooter } from '../../art/pictures/people';
import {
  at,
  box,
  dot,
  type Drawing,
  faint,
  line,
  repeat,
  ring,
  shape,
  SIDE,
} from '../../art/pictures/shapes';

const { black, cream, gold, mint, navy } = PAINTS;
const FLOOR = 490;

/** Sets something that stands on y = 0 before a plain wall. */
const before = (wall: string, ...item: Drawing[]): Drawing => [
  box(0, 0, SIDE, SIDE, cream),
  faint(0.35, box(0, 0, SIDE, SIDE, wall), box(0, FLOOR - 40, SIDE, SIDE, wall)),
  at(SIDE / 2, FLOOR, 1, item),
];

const shadow = (width: number) => faint(0.18, box(-width / 2, -8, width, 18, black, 9));

export const parkedScooter = (wall: string, trim: string, facing: 1 | -1 = 1): Drawing =>
  before(wall, at(0, 0, `${2.6 * facing} 2.6`, scooter(LIGHTS.day, trim)));

export const helmet = (wall: string, shell: string): Drawing =>
  before(
    wall,
    shadow(280),
    line('M-90-110L-10-14L70-120', black, 12),
    box(-30, -28, 40, 26, navy, 8),
    shape('M-150-90C-180-330 130-340 145-160L178-132Q20-130-150-90Z', shell),
    faint(
      0.4,
      line('M-100-190Q-84-222-54-236M-24-200Q-4-230 26-238M56-180Q68-198 90-202', black, 16),
    ),
  );

export const tyres = (wall: string): Drawing =>
  before(
    wall,
    shadow(320),
    [navy, black].map((rubber, index) =>
      at(
        110 * index - 55,
        -132,
        1,
        ring(0, 0, 104, rubber, 56),
        faint(
          0.3,
          ring(0, 0, 86, cream, 3),
          repeat(20, (step) =>
            dot(
              112 * Math.cos((step * Math.PI) / 10),
              112 * Math.sin((step * Math.PI) / 10),
              7,
              cream,
            ),
          ),
        ),
      ),
    ),
  );

export const lock = (wall: string): Drawing =>
  before(
    wall,
    shadow(280),
    line('M-72-50V-210A72 72 0 0 1 72-210V-50', black, 32),
    box(-125, -70, 250, 70, gold, 24),
    [dot(0, -35, 16, black), box(-3, -44, 6, 18, cream, 3)],
  );

export const charger = (wall: string): Drawing =>
  before(
    wall,
    shadow(330),
    line('M70-56C200-56 190-230 70-210S-80-170-80-250', black, 10),
    [box(-94, -286, 28, 46, navy, 8), box(-86, -308, 12, 24, gold, 3)],
    [
      box(-160, -120, 240, 120, black, 22),
      box(-132, -90, 116, 60, navy, 8),
      dot(40, -60, 10, mint),
    ],
  );
