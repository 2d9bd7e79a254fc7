export const MAP_STYLES = ['auto', 'light', 'dark'] as const;

export interface MapLook {
  readonly style: (typeof MAP_STYLES)[number];
  readonly headingUp: boolean;
  readonly names: boolean;
  readonly privateAreas: boolean;
  readonly routes: boolean;
  readonly meetups: boolean;
}

export const USUAL_LOOK: MapLook = {
  style: 'auto',
  headingUp: false,
  names: false,
  privateAreas: true,
  routes: true,
  meetups: true,
};
