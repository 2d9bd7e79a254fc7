import { type RenderedImage, Resvg } from '@resvg/resvg-js';

import { MARK_PATH, MARK_SIZE, MARK_TILE_RADIUS } from '../../components/brand/mark';
import { MARK_COLORS } from '../../constants/illustration';

export interface Icon {
  readonly pixels: number;
  readonly color: string;
  /** The bird's size, where 1 is its size on the tile. */
  readonly scale: number;
  /** Without it there is no tile, and the ground is transparent. */
  readonly tileRadius?: number;
}

const { bird, silhouette, tileTop, tileBottom } = MARK_COLORS;

/** Android's launchers show the middle 72 of an adaptive icon's 108 units. */
const ADAPTIVE_SCALE = 72 / 108;

export const ICONS = {
  // Square, because iOS rounds the corners itself.
  'icon.png': { pixels: 1024, color: bird, scale: 1, tileRadius: 0 },
  'adaptive-icon.png': { pixels: 1024, color: bird, scale: ADAPTIVE_SCALE },
  'adaptive-icon-monochrome.png': { pixels: 1024, color: silhouette, scale: ADAPTIVE_SCALE },
  // Android cuts the splash picture to a circle, inside which the bird stays at this size.
  'splash-icon.png': { pixels: 1024, color: bird, scale: 0.8 },
  'notification-icon.png': { pixels: 96, color: silhouette, scale: 1.25 },
  'favicon.png': { pixels: 48, color: bird, scale: 1.1, tileRadius: MARK_TILE_RADIUS },
} as const satisfies Record<string, Icon>;

export function renderIcon({ pixels, color, scale, tileRadius }: Icon): RenderedImage {
  const margin = (MARK_SIZE * (1 - scale)) / 2;
  const tile = `<rect width="100%" height="100%" rx="${tileRadius}" fill="url(#tile)"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
    <linearGradient id="tile" x2="0" y2="1">
      <stop stop-color="${tileTop}"/><stop offset="1" stop-color="${tileBottom}"/>
    </linearGradient>
    ${tileRadius === undefined ? '' : tile}
    <path d="${MARK_PATH}" fill="${color}" fill-rule="evenodd"
      transform="translate(${margin} ${margin}) scale(${scale})"/>
  </svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  }).render();
}
