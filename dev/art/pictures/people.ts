import { type Light, PAINTS } from './lights';
import { at, box, dot, type Drawing, faint, line, ring, shape, SIDE } from './shapes';

const { black, cream, gold, navy } = PAINTS;

export interface Look {
  readonly skin: string;
  readonly jacket: string;
  readonly helmet: string;
  readonly hair: string;
  readonly wears?: 'longHair' | 'beard' | 'glasses';
}

/** Stands on y = 0 and heads east. `turn` is its wheels' angle in degrees. */
export function scooter({ frame, isDark, window }: Light, trim: string, turn = 0): Drawing {
  const wheel = [
    dot(0, 0, 14, black),
    dot(0, 0, 8, cream),
    `<g transform="rotate(${turn})">${line('M-7 0H7M0-7V7', black, 1.6)}</g>`,
    dot(0, 0, 3, black),
  ];
  return [
    isDark
      ? [40, 70, 100].map((reach) =>
          faint(
            0.13,
            shape(
              `M45-104l${reach} ${-reach / 14}q${reach / 8} ${reach / 4} ${-reach / 14} ${reach / 2}Z`,
              window,
            ),
          ),
        )
      : '',
    faint(0.18, box(-72, -3, 146, 7, black, 4)),
    [at(-50, -14, 1, wheel), at(54, -14, 1, wheel)],
    line('M-68-21A19 19 0 0 1-32-20', trim, 4),
    line('M-34-16H24L48-44', frame, 8),
    line('M-24-16H14', trim, 2.5),
    line('M54-14L38-120H27', frame, 5.5),
    dot(45, -104, 4, gold),
  ];
}

export function rider(
  light: Light,
  { skin, jacket, helmet, hair, wears }: Look,
  turn = 0,
): Drawing {
  return [
    scooter(light, helmet, turn),
    line('M-12-104L-13-66L-26-30', black, 13),
    line('M-8-104L7-68L2-30', navy, 14),
    line('M-29-24H-16M0-24H14', cream, 8),
    wears === 'longHair'
      ? shape('M2-184Q-18-182-36-170Q-18-156 4-168Z', hair)
      : line('M-19-147L-24-128', helmet, 18),
    line('M6-172L3-158', skin, 9),
    line('M0-148L-10-112', jacket, 28),
    faint(0.16, line('M0-147L9-125', black, 12)),
    line('M1-149L11-127L26-122', jacket, 10),
    [dot(32, -121, 5, skin), dot(9, -176, 12, skin), dot(16, -176, 1.4, black)],
    shape('M-6-175C-9-199 20-202 23-184L28-181H8Z', helmet),
  ];
}

/** Head and shoulders, to be cut to a circle. */
export function portrait({ skin, jacket, helmet, hair, wears }: Look): Drawing {
  const both = (draw: Drawing) => [draw, at(0, 0, '-1 1', draw)];
  const figure = [
    wears === 'longHair' ? box(-29, -18, 58, 62, hair, 22) : box(-24, -16, 48, 22, hair, 6),
    box(-38, 32, 76, 60, jacket, 26),
    box(-8, 16, 16, 24, skin, 8),
    faint(0.14, box(-8, 16, 16, 15, black, 7)),
    [both(dot(21, 5, 4.5, skin)), box(-21, -22, 42, 49, skin, 20)],
    wears === 'beard'
      ? [shape('M-21 5Q-23 31 0 31Q23 31 21 5Q17 14 9 11H-9Q-17 14-21 5Z', hair)]
      : faint(0.28, both(dot(13, 11, 4, PAINTS.coral))),
    both(dot(8.5, 2, 2.1, black)),
    wears === 'glasses' ? [both(ring(9, 2, 6.5, black, 1.4)), line('M-2 1H2', black, 1.4)] : '',
    shape('M-7 14.5H7Q6 21 0 21T-7 14.5Z', '#FFFFFF'),
    shape('M-27-5C-30-48 30-48 27-5Q0-15-27-5Z', helmet),
    faint(0.25, line('M0-31V-21M-13-28L-15-19M13-28L15-19', black, 3.5)),
  ];
  return [
    box(0, 0, SIDE, SIDE, cream),
    faint(0.4, box(0, 0, SIDE, SIDE, jacket)),
    at(SIDE / 2, 290, 5.8, figure),
  ];
}
