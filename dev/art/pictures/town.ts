import { type Draw, seededRandom } from '../../city/seededRandom';
import { type Light, PAINTS } from './lights';
import { at, box, dot, type Drawing, faint, line, nth, repeat, ring, shape } from './shapes';

const { cream, coral, gold, navy, teal } = PAINTS;

function tower(light: Light, draw: Draw, x: number, w: number, h: number, fill: string): Drawing {
  const columns = Math.floor((w - 5) / 8);
  const left = x + (w - columns * 8 + 4) / 2;
  const windows = repeat(Math.floor(h / 12) - 1, (row) =>
    repeat(columns, (column) =>
      draw(0, 1) < 0.42 ? box(left + column * 8, 9 - h + row * 12, 4, 5.5, light.window) : '',
    ),
  );
  return [box(x, -h, w, h, fill), faint(light.isDark ? 0.85 : 0.55, windows)];
}

/** Stands on y = 0 and spans the picture. */
export function skyline(light: Light, seed: number): Drawing {
  const draw = seededRandom(seed);
  const { far, mid, near } = light;
  const block = (x: number, w: number, h: number, fill = near) => tower(light, draw, x, w, h, fill);
  return [
    repeat(18, (index) => {
      const height = draw(60, 165);
      return box(index * 34 - 5, -height, draw(28, 40), height, far);
    }),
    repeat(14, (index) => block(index * 44 - 8, draw(30, 42), draw(45, 135), mid)),
    [
      block(182, 56, 125),
      block(190, 40, 185),
      block(198, 24, 228),
      line('M203-228V-262M217-228V-256', near, 2.4),
    ],
    shape('M396 0L407-196H433L444 0Z', near),
    line('M413-196V-230M427-196V-230', near, 2.2),
    line('M409-184L434-142L403-98L439-52L399-4M431-184L406-142L437-98L401-52L441-4', mid, 1.3),
    [70, 122, 262, 312, 352, 470, 524].map((x) => block(x, draw(28, 40), draw(36, 92))),
  ];
}

export const lamp = ({ near, window, isDark }: Light): Drawing => [
  isDark ? [30, 18].map((radius) => faint(0.18, dot(0, -150, radius, window))) : '',
  line('M0 0V-142', near, 4),
  box(-5, -22, 10, 24, near, 2),
  dot(0, -150, 9, window),
];

export const sailboat = (sail: string): Drawing => [
  shape('M0-9V-62Q22-36 27-9Z', cream),
  shape('M-3-9V-50L-24-9Z', sail),
  shape('M-27-6H31L22 3H-20Z', navy),
];

export const lighthouse = ({ near, window }: Light): Drawing => [
  shape('M-27 0L-17-150H17L27 0Z', cream),
  faint(0.18, shape('M9 0L6-150H17L27 0Z', near)),
  [
    box(-13, -180, 26, 28, window),
    line('M-13-180V-154M0-180V-154M13-180V-154M-24-164H24', near, 2),
  ],
  [box(-25, -155, 50, 7, near, 2), shape('M-19-179L0-200L19-179Z', coral)],
  [-125, -88].map((y) => box(-4, y, 8, 14, near, 4)),
  [box(-78, -36, 60, 36, cream), shape('M-85-35L-70-58H-22L-24-35Z', coral)],
  [-68, -46].map((x) => box(x, -26, 10, 13, near, 1)),
  box(-150, 0, 420, 16, near, 5),
];

export function bigWheel({ window, frame }: Light): Drawing {
  const cabin = (index: number) => {
    const [x, y] = [Math.cos, Math.sin].map((turn) => 135 * turn((index * Math.PI) / 10)) as [
      number,
      number,
    ];
    return [
      faint(0.6, line(`M0 0L${x} ${y}`, window, 1.2)),
      dot(x * 0.72, y * 0.72, 2.6, window),
      box(x - 8, y - 2, 16, 15, nth([coral, PAINTS.mint, gold, PAINTS.pink], index), 5),
    ];
  };
  return at(
    0,
    -165,
    1,
    faint(0.08, dot(0, 0, 165, window)),
    ring(0, 0, 135, frame, 3),
    ring(0, 0, 97, frame, 1.2),
    repeat(20, cabin),
    line('M-58 163L0 0L58 163', frame, 6),
    dot(0, 0, 12, gold),
  );
}

/** A bascule bridge with a tender's house at each end. Its deck lies on y = 0. */
export function bridge({ near, window, isDark }: Light): Drawing {
  const steel = '#A8382F';
  const house = [
    box(-36, -84, 72, 170, '#EBD8B8'),
    faint(0.15, box(18, -84, 18, 170, near), box(-36, 0, 72, 7, near)),
    shape('M-43-82L-24-114H24L43-82Z', '#4E9C8C'),
    [-25, -7, 11].map((x) => box(x, -68, 14, 28, isDark ? window : near, 7)),
    box(-10, 34, 20, 40, near, 10),
  ];
  const post = (index: number) => {
    const depthAt = (step: number) => 20 + 52 * ((step - 6) / 6) ** 2;
    const x = 120 + index * 30;
    return line(
      `M${x} 8V${depthAt(index)}L${x + 30} ${depthAt(index + 1)}L${x} 8M${x} ${depthAt(index)}L${x + 30} 8`,
      steel,
      4,
    );
  };
  return [
    repeat(12, post),
    box(0, 0, 600, 11, steel),
    box(0, 8, 70, 78, '#C9B494'),
    box(530, 8, 70, 78, '#C9B494'),
    at(92, 0, 1, house),
    at(508, 0, 1, house),
  ];
}

/** A train on an elevated line, whose legs stand on y = 0. */
export function elevatedTrain({ window, isDark }: Light): Drawing {
  const steel = '#7A3B34';
  const carriage = [
    [30, 56, 164, 190].map((x) => dot(x, -6, 7, PAINTS.black)),
    box(0, -74, 220, 66, '#E4ECF0', 11),
    [box(0, -29, 220, 5, coral), box(0, -22, 220, 3, teal)],
    repeat(6, (index) => box(13 + index * 34, -61, 25, 24, isDark ? window : navy, 5)),
  ];
  return [
    at(
      0,
      -262,
      1,
      at(-10, 0, 1, carriage),
      at(216, 0, 1, carriage),
      box(0, 0, 600, 8, steel),
      box(0, 34, 600, 7, steel),
      repeat(15, (index) => line(`M${index * 40} 36l20-30l20 30`, steel, 4)),
    ),
    [108, 492].map((x) =>
      at(
        x,
        0,
        1,
        box(-8, -225, 16, 225, steel),
        line('M-44-224Q-4-220 0-170Q4-220 44-224', steel, 6),
        box(-14, -18, 28, 18, gold, 2),
      ),
    ),
  ];
}

export function mural(): Drawing {
  const paints = [coral, gold, teal, cream, PAINTS.plum, PAINTS.pink, navy];
  const tile = (index: number) => {
    const [ground, figure, heart] = [0, 3, 1].map((step) => nth(paints, index * 2 + step)) as [
      string,
      string,
      string,
    ];
    const motifs = [
      [dot(60, 60, 46, figure), dot(60, 60, 22, heart)],
      [
        shape('M0 120A120 120 0 0 1 120 0V120Z', figure),
        shape('M60 120A60 60 0 0 1 120 60V120Z', heart),
      ],
      [
        dot(38, 38, 24, figure),
        dot(82, 38, 24, figure),
        dot(38, 82, 24, figure),
        dot(82, 82, 24, figure),
        dot(60, 60, 16, heart),
      ],
      [shape('M60 4L116 60L60 116L4 60Z', figure), shape('M60 34L86 60L60 86L34 60Z', heart)],
    ];
    return at(
      (index % 5) * 120,
      Math.floor(index / 5) * 120,
      1,
      box(0, 0, 121, 121, ground),
      nth(motifs, index),
    );
  };
  return repeat(10, tile);
}
