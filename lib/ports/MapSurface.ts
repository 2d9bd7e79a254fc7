import type { ComponentType, ReactElement } from 'react';

import type { LatLng } from '@/domain/geo/point';

/** Zoom is Mapbox's: the world is 512 × 2^zoom points wide. */
export interface MapCamera {
  readonly centre: LatLng;
  readonly zoom: number;
  /** The compass direction that is up. */
  readonly bearing: number;
}

/** A view centred on a place. It stays upright and handles its own presses. */
export interface MapMarker {
  readonly id: string;
  readonly at: LatLng;
  readonly view: ReactElement;
}

/** Redrawn only when `paths` is a new array. */
export interface MapLine {
  readonly id: string;
  readonly paths: readonly (readonly LatLng[])[];
  readonly color: string;
  readonly width: number;
}

/** The corners, without the first repeated at the end. */
type Outline = readonly LatLng[];

/** One layer of one shape or of thousands. Redrawn only when given a new array. */
export type MapFill = {
  readonly id: string;
  readonly color: string;
  readonly edgeColor?: string;
} & ({ readonly outline: Outline } | { readonly outlines: readonly Outline[] });

export interface MapSurfaceProps {
  readonly label: string;
  readonly scheme: 'light' | 'dark';
  /** Where the map opens. It eases there again whenever it is given a new object. */
  readonly camera: MapCamera;
  readonly interactive: boolean;
  /** How much of the bottom edge the app covers; the map's credit must stay above it. */
  readonly creditInset: number;
  /** Fills lie under lines, and markers above both. */
  readonly fills: readonly MapFill[];
  readonly lines: readonly MapLine[];
  readonly markers: readonly MapMarker[];
  /** The rider began to move the map by hand. */
  onGesture?(): void;
  /** The camera came to rest, whoever moved it. */
  onSettle?(camera: MapCamera): void;
  /** A press on the map itself, not on a marker. */
  onPress?(at: LatLng): void;
  onLongPress?(at: LatLng): void;
}

/** Draws a map that fills its parent. */
export type MapSurface = ComponentType<MapSurfaceProps>;
