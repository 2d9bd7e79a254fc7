import type { ColorScheme } from '@/constants/colors';

const light = {
  ground: '#F1F1EC',
  grid: '#E0E2DD',
  water: '#B3DAE8',
  park: '#D0E6C3',
  pitch: '#C2DEB3',
  sand: '#F3EBD0',
  campus: '#EBE8DF',
  building: '#E3E2DC',
  buildingEdge: '#D6D5CE',
  runway: '#DDDFE1',
  street: '#FFFFFF',
  streetEdge: '#DFE0DB',
  avenue: '#FFFFFF',
  avenueEdge: '#D2D5D2',
  motorway: '#D3D9DD',
  motorwayEdge: '#B7C0C6',
  rail: '#BFC5C9',
  streetName: '#626B71',
  districtName: '#526C77',
  townName: '#2B363C',
  parkName: '#41703F',
  waterName: '#2F6C85',
  halo: '#FAFAF7',
};

export type MapColors = typeof light;

const dark: MapColors = {
  ground: '#191E21',
  grid: '#272E32',
  water: '#0E2F3E',
  park: '#1A2E26',
  pitch: '#1E372C',
  sand: '#2C2B23',
  campus: '#1E2326',
  building: '#232A2E',
  buildingEdge: '#2B3338',
  runway: '#2A3135',
  street: '#2C3439',
  streetEdge: '#161A1D',
  avenue: '#394349',
  avenueEdge: '#14181A',
  motorway: '#4A5861',
  motorwayEdge: '#14181A',
  rail: '#465158',
  streetName: '#A0ABB2',
  districtName: '#8FB0BC',
  townName: '#D9DFE2',
  parkName: '#7FB08C',
  waterName: '#6AA9C0',
  halo: '#161B1E',
};

/** Muted, so that the ride's line and the riders are the only strong colours on the map. */
export const MAP_COLORS: Record<ColorScheme, MapColors> = { light, dark };
