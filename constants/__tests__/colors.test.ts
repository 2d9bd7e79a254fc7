import { AVATAR_COLORS, type Palette, PALETTES, TONES } from '../colors';

type Role = keyof Palette;
/** An ink, its ground, and what lies under a ground that may be see-through. */
type Use = [ink: Role, ground: Role, under?: Role];

function channels(color: string, under = '#000000'): number[] {
  if (color.startsWith('#')) return [...Buffer.from(color.slice(1), 'hex')];
  const numbers = color.match(/[\d.]+/g)!.map(Number);
  return channels(under).map((below, index) => below + (numbers[index]! - below) * numbers[3]!);
}

/** As WCAG 2 defines it. */
function contrast(ink: string, ground: string, under?: string): number {
  const levels = [channels(ink), channels(ground, under)].map((color) => {
    const [red, green, blue] = color
      .map((channel) => channel / 255)
      .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue! + 0.05;
  });
  return Math.max(...levels) / Math.min(...levels);
}

const on = (inks: Role[], grounds: Role[], under?: Role) =>
  inks.flatMap((ink) => grounds.map((ground): Use => [ink, ground, under]));

const NEUTRALS: Role[] = ['page', 'grouped', 'card', 'field', 'floating'];
const TEXTS = [
  ...on(['text', 'secondText', 'tint', 'danger', 'warning', 'success'], NEUTRALS),
  ...NEUTRALS.flatMap((under) => on(['text', 'secondText', 'tint'], ['highlight'], under)),
  ...on(['text', 'secondText', 'tint', 'danger'], ['warningWash', 'tintWash']),
  ...on(['onFill'], ['fill', 'dangerFill']),
  ...on(['page'], ['text']),
  ...Object.values(TONES).map(({ ink, ground }): Use => [ink, ground]),
];

test('contrast is measured rightly', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  expect(contrast('#333333', 'rgba(0, 0, 0, 0.8)', '#FFFFFF')).toBeCloseTo(1);
});

describe.each(Object.entries(PALETTES))('%s', (_, schemes) => {
  describe.each(Object.entries(schemes))('%s', (_, palette) => {
    const fainterThan = (least: number, uses: Use[]) =>
      uses.flatMap(([ink, ground, under = 'page']) => {
        const ratio = contrast(palette[ink], palette[ground], palette[under]);
        return ratio >= least ? [] : `${ink} on ${ground} over ${under}: ${ratio.toFixed(2)}`;
      });

    test('text has 4.5:1 on each of its grounds', () => {
      expect(fainterThan(4.5, TEXTS)).toEqual([]);
    });

    test('the edge of a control has 3:1', () => {
      expect(fainterThan(3, on(['outline'], NEUTRALS))).toEqual([]);
    });

    test('initials have 4.5:1 on each avatar', () => {
      expect(AVATAR_COLORS.filter((ground) => contrast(palette.onFill, ground) < 4.5)).toEqual([]);
    });
  });
});
