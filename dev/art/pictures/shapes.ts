/** A piece of SVG. */
export type Drawing = string | readonly Drawing[];

export const svgOf = (drawing: Drawing): string =>
  typeof drawing === 'string' ? drawing : drawing.map(svgOf).join('');

export const box = (x: number, y: number, w: number, h: number, fill: string, round = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${round}" fill="${fill}"/>`;

export const dot = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const ring = (x: number, y: number, radius: number, stroke: string, width: number) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const shape = (outline: string, fill: string) => `<path d="${outline}" fill="${fill}"/>`;

export const line = (course: string, stroke: string, width: number) =>
  `<path d="${course}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const at = (x: number, y: number, scale: number | string, ...parts: Drawing[]) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${svgOf(parts)}</g>`;

export const faint = (opacity: number, ...parts: Drawing[]) =>
  `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${svgOf(parts)}</g>`;

/** Fades overlapping parts as one. Resvg aborts if such a group lies wholly outside the picture. */
export const veiled = (opacity: number, ...parts: Drawing[]) =>
  `<g opacity="${opacity}">${svgOf(parts)}</g>`;

export const repeat = (count: number, draw: (index: number) => Drawing): Drawing =>
  Array.from({ length: count }, (_, index) => draw(index));

export const nth = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length]!;

/** Every picture is drawn on a square of this side, and then cropped. */
export const SIDE = 600;

/** A band across the picture whose colours blend from top to bottom. */
export function wash(id: string, top: number, bottom: number, colours: readonly string[]): Drawing {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${svgOf(stops)}</linearGradient>`,
    box(0, top, SIDE, bottom - top, `url(#${id})`),
  ];
}
