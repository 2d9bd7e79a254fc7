/** The side of the square in which the mark is drawn. */
export const MARK_SIZE = 100;
export const MARK_TILE_RADIUS = 23;

const BOLT =
  'M43.3 21.25A13.5 13.5 0 0 1 66.9 21.6L78.4 26.3Q80.4 27.2 78.4 28.1L65.8 33L59.2 44.5H72.2' +
  'Q75 44.5 73.1 46.6L38.6 85.1Q35.6 88.4 36.8 84.2L44.5 58H24.9Q22.1 58 23.5 55.6Z';
const EYE = 'M55 26.4a3 3 0 1 0 6 0a3 3 0 1 0-6 0Z';

/** A lightning bolt with a bird's head. Filled even-odd, the eye is a hole. */
export const MARK_PATH = BOLT + EYE;
