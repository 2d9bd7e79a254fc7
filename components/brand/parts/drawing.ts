import type { PathProps } from 'react-native-svg';

import type { Ink } from '@/constants/illustration';

/** Subjects stay within x 25–335 and y 85–375, which every crop shows. */
export const CANVAS = { width: 360, height: 460 } as const;

export interface SceneProps {
  ink: Ink;
  night: boolean;
}

/** Where a part's foot stands, and how large the part is. */
export type Spot = readonly [x: number, y: number, scale?: number];

export interface PartProps {
  ink: Ink;
  at: Spot;
}

export function place([x, y, scale = 1]: Spot): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

type Pen = Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth' | 'strokeLinecap' | 'strokeLinejoin'>;

/** The props of an unfilled line with round ends. */
export function pen(stroke: string, strokeWidth: number): Pen {
  return { fill: 'none', stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' };
}
