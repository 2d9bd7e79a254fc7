import type { ColorScheme } from '@/constants/colors';

const light = {
  ground: '#ECEDE8',
  grid: '#DADDD7',
  water: '#B3DAE8',
  park: '#CBE3BE',
  pitch: '#C2DEB3',
  sand: '#F3EBD0',
  campus: '#E7E5DC',
  building: '#DFDED8',
  buildingEdge: '#D6D5CE',
  runway: '#DDDFE1',
  street: '#FFFFFF',
  streetEdge: '#DFE0DB',
  avenue: '#FFFFFF',
  avenueEdge: '#D2D5D2',
  motorway: '#CDD4D9',
  motorwayEdge: '#B7C0C6',
  rail: '#BFC5C9',
  streetName: '#5D666C',
  districtName: '#526C77',
  townName: '#2B363C',
  parkName: '#41703F',
  waterName: '#2F6C85',
  landmarkName: '#7A6650',
  station: '#5A6C8C',
  halo: '#FAFAF7',
};

export type MapColors = typeof light;

const dark: MapColors = {
  ground: '#191E21',
  grid: '#272E32',
  water: '#10384A',
  park: '#1A3128',
  pitch: '#1E372C',
  sand: '#2C2B23',
  campus: '#1E2326',
  building: '#232A2E',
  buildingEdge: '#2B3338',
  runway: '#2A3135',
  street: '#282F34',
  streetEdge: '#161A1D',
  avenue: '#313A40',
  avenueEdge: '#14181A',
  motorway: '#44525A',
  motorwayEdge: '#14181A',
  rail: '#465158',
  streetName: '#A0ABB2',
  districtName: '#8FB0BC',
  townName: '#D9DFE2',
  parkName: '#7FB08C',
  waterName: '#6AA9C0',
  landmarkName: '#B5A58F',
  station: '#8FA0BF',
  halo: '#161B1E',
};

/** Muted, so that the ride's line and the riders are the only strong colours on the map. */
export const MAP_COLORS: Record<ColorScheme, MapColors> = { light, dark };
