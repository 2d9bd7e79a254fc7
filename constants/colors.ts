export type ColorScheme = 'light' | 'dark';

export interface Palette {
  page: string;
  /** The page behind cards. */
  grouped: string;
  card: string;
  field: string;
  hairline: string;
  /** The edge of a control, at 3:1 or more against its ground. */
  outline: string;
  text: string;
  secondText: string;
  /** Links, icons and selected things on a neutral ground. */
  tint: string;
  tintWash: string;
  fill: string;
  onFill: string;
  highlight: string;
  floating: string;
  /** Around what floats. */
  edge: string;
  scrim: string;
  danger: string;
  dangerFill: string;
  warning: string;
  warningWash: string;
  success: string;
  gold: string;
  recording: string;
  /** Text on gold and on the recording green. */
  onBright: string;
  line: string;
  privateArea: string;
}

export const BRAND = { teal: '#0D4D63', gold: '#F4C542', green: '#7DE155' } as const;

const fixed = {
  onFill: '#FFFFFF',
  dangerFill: '#C62828',
  gold: BRAND.gold,
  recording: BRAND.green,
  onBright: '#0B1F26',
};

const glass: Record<ColorScheme, Palette> = {
  light: {
    ...fixed,
    page: '#FFFFFF',
    grouped: '#F3F5F6',
    card: '#FFFFFF',
    field: '#F3F5F6',
    hairline: '#E0E3E5',
    outline: '#838C92',
    text: '#11181C',
    secondText: '#565F65',
    tint: BRAND.teal,
    tintWash: '#E3EFF3',
    fill: BRAND.teal,
    highlight: 'rgba(0, 0, 0, 0.07)',
    floating: '#FFFFFF',
    edge: 'rgba(0, 0, 0, 0.04)',
    scrim: 'rgba(0, 0, 0, 0.4)',
    danger: '#BF2222',
    warning: '#7A4A00',
    warningWash: '#FFF1D0',
    success: '#256D2A',
    line: '#12708F',
    privateArea: 'rgba(13, 77, 99, 0.16)',
  },
  dark: {
    ...fixed,
    page: '#0A0A0A',
    grouped: '#0F1112',
    card: '#1F2122',
    field: '#26292B',
    hairline: '#333739',
    outline: '#7A8389',
    text: '#ECEDEE',
    secondText: '#A9B0B5',
    tint: '#5EC4DD',
    tintWash: '#15333D',
    fill: '#1A7F9C',
    highlight: 'rgba(255, 255, 255, 0.12)',
    floating: '#26292B',
    edge: 'rgba(255, 255, 255, 0.16)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    danger: '#FF8A80',
    warning: '#FFCB70',
    warningWash: '#3A2C0E',
    success: '#7DD481',
    line: '#5EC4DD',
    privateArea: 'rgba(94, 196, 221, 0.18)',
  },
};

/** Android's opaque, tonal surfaces. */
const tonal: Record<ColorScheme, Palette> = {
  light: {
    ...glass.light,
    page: '#EDF2F5',
    grouped: '#E3EAEE',
    card: '#FBFDFE',
    field: '#E3EAEE',
    hairline: '#C3CBD0',
    outline: '#70787D',
    text: '#171C1F',
    secondText: '#40484C',
    tintWash: '#D3E7EF',
    highlight: '#C5E3EF',
    floating: '#DCE5EA',
  },
  dark: {
    ...glass.dark,
    page: '#0F1416',
    grouped: '#13181B',
    card: '#1D2326',
    field: '#272D30',
    hairline: '#40484C',
    outline: '#8A9296',
    text: '#DEE3E6',
    secondText: '#C0C8CC',
    tint: '#B6E3F3',
    highlight: '#27505E',
    floating: '#30373A',
  },
};

export const PALETTES = { glass, tonal } as const;

/** Around and over photos and videos, the same in light and dark. `onFill` reads on both. */
export const STAGE = { ground: '#000000', veil: 'rgba(0, 0, 0, 0.6)' } as const;

/** Explored cells on a light and on a dark map. All are equally clear, so a legend can match them. */
export const CELL_COLORS = {
  light: {
    private: 'rgba(150, 142, 150, 0.72)',
    once: 'rgba(72, 187, 212, 0.72)',
    again: 'rgba(14, 122, 163, 0.72)',
    often: 'rgba(6, 44, 74, 0.72)',
    most: 'rgba(240, 172, 10, 0.72)',
  },
  dark: {
    private: 'rgba(122, 114, 122, 0.72)',
    once: 'rgba(26, 127, 156, 0.72)',
    again: 'rgba(72, 190, 220, 0.72)',
    often: 'rgba(205, 242, 252, 0.72)',
    most: 'rgba(255, 203, 56, 0.72)',
  },
} as const satisfies Record<ColorScheme, unknown>;

/** Grounds for initials, each 4.5:1 or more against `onFill`. */
export const AVATAR_COLORS = [
  '#12708F',
  '#7A4FB5',
  '#B8451F',
  '#2B7A4B',
  '#B23468',
  '#3D5CC0',
  '#8A6410',
] as const;

/** Grounds for chips and icon discs, each with the ink that reads on it. */
export const TONES = {
  tint: { ground: 'tintWash', ink: 'tint' },
  warning: { ground: 'warningWash', ink: 'warning' },
  live: { ground: 'recording', ink: 'onBright' },
  gold: { ground: 'gold', ink: 'onBright' },
  inverse: { ground: 'text', ink: 'page' },
} as const satisfies Record<string, { ground: keyof Palette; ink: keyof Palette }>;

export type Tone = keyof typeof TONES;
