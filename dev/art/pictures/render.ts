import { type RenderedImage, renderAsync } from '@resvg/resvg-js';
import { encode as encodeBlur } from 'blurhash';
import { encode as encodeJpeg } from 'jpeg-js';

import { type Drawing, SIDE, svgOf } from './shapes';

const CROPS = {
  square: `0 0 ${SIDE} ${SIDE}`,
  tall: `60 0 480 ${SIDE}`,
  wide: `0 120 ${SIDE} 450`,
};

export interface Picture {
  readonly drawing: Drawing;
  readonly crop: keyof typeof CROPS;
}

export function render({ drawing, crop }: Picture, width: number): Promise<RenderedImage> {
  return renderAsync(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${CROPS[crop]}">${svgOf(drawing)}</svg>`,
    { fitTo: { mode: 'width', value: width }, font: { loadSystemFonts: false } },
  );
}

export const asJpeg = ({ pixels, width, height }: RenderedImage): Buffer =>
  encodeJpeg({ data: pixels, width, height }, 82).data;

export async function blurOf(picture: Picture): Promise<string> {
  const { pixels, width, height } = await render(picture, 32);
  return encodeBlur(new Uint8ClampedArray(pixels), width, height, 4, 3);
}
