export interface Size {
  readonly w: number;
  readonly h: number;
}

/** `square` is for avatars and emblems. */
export type Shape = 'whole' | 'square';

/** One JPEG to make of a picture. */
export interface Print extends Size {
  readonly crop: (Size & { readonly x: number; readonly y: number }) | null;
  /** From 0 to 1. */
  readonly quality: number;
}

type Grade = readonly [longestSidePx: number, quality: number];

const FULL: Record<Shape, Grade> = { whole: [2048, 0.8], square: [1024, 0.8] };
const CARD: Record<Shape, Grade> = { whole: [1080, 0.7], square: [192, 0.75] };
const LIGHTER_CARDS: Record<Shape, readonly Grade[]> = {
  whole: [
    [1080, 0.5],
    [900, 0.45],
    [720, 0.4],
    [540, 0.4],
  ],
  square: [],
};
const CARD_SHARE = 0.1;
const LIGHT_ENOUGH_BYTES = 60_000;

function printOf({ w, h }: Size, shape: Shape, [longestSidePx, quality]: Grade): Print {
  const side = Math.min(w, h);
  const middle = { x: Math.floor((w - side) / 2), y: Math.floor((h - side) / 2), w: side, h: side };
  const crop = shape === 'square' ? middle : null;
  const from = crop ?? { w, h };
  const scale = Math.min(1, longestSidePx / Math.max(from.w, from.h));
  const scaled = (px: number): number => Math.max(1, Math.round(px * scale));
  return { crop, quality, w: scaled(from.w), h: scaled(from.h) };
}

export const fullPrint = (size: Size, shape: Shape): Print => printOf(size, shape, FULL[shape]);
export const cardPrint = (size: Size, shape: Shape): Print => printOf(size, shape, CARD[shape]);

/** What to try in turn while the card copy is over its budget. */
export function lighterCardPrints(size: Size, shape: Shape): Print[] {
  return LIGHTER_CARDS[shape].map((grade) => printOf(size, shape, grade));
}

export function cardBudgetBytes(originalBytes: number): number {
  return Math.max(LIGHT_ENOUGH_BYTES, originalBytes * CARD_SHARE);
}
