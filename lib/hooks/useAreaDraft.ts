import { useState } from 'react';

import type { LatLng } from '@/domain/geo/point';
import { circleOf, circleToHide, cornersOf, drawShift } from '@/domain/privacy/circle';
import { AREA_LIMITS } from '@/domain/privacy/limits';
import { useServices } from '@/providers/contexts';

import { useKnownCentres } from './usePrivateAreas';

export const SHAPES = ['circle', 'drawn'] as const;
type Shape = (typeof SHAPES)[number];

/** The shape of a private area while the rider works on it. */
export interface AreaDraft {
  readonly shape: Shape;
  /** The place that a circle hides. That of a saved circle is not kept anywhere. */
  readonly place: LatLng | null;
  readonly radiusM: number;
  /** What would be saved. */
  readonly corners: readonly LatLng[];
  readonly changed: boolean;
  setShape(shape: Shape): void;
  setRadiusM(radiusM: number): void;
  press(at: LatLng): void;
  removeCorner(index: number): void;
}

export function useAreaDraft(saved: readonly LatLng[], firstShape: Shape = 'circle'): AreaDraft {
  const { random } = useServices();
  const savedCircle = circleOf(saved);
  const known = [savedCircle?.centre ?? [], useKnownCentres()].flat();
  const wasDrawn = saved.length > 0 && !savedCircle;
  const [shift] = useState(() => drawShift(random.fraction));
  const [shape, setShape] = useState<Shape>(wasDrawn ? 'drawn' : firstShape);
  const [place, setPlace] = useState<LatLng | null>(null);
  const [radiusM, setRadiusM] = useState(savedCircle?.radiusM ?? AREA_LIMITS.radiiM[0]);
  // After a corner is removed, the next tap takes its turn in the outline, which is how one moves.
  const [drawing, setDrawing] = useState<{ corners: readonly LatLng[]; next: number } | null>(null);

  const { corners: drawn, next } =
    drawing ?? (wasDrawn ? { corners: saved, next: saved.length } : { corners: [], next: 0 });
  const round = place
    ? circleToHide(place, radiusM, shift, known)
    : savedCircle && { ...savedCircle, radiusM };
  const circle = round ? cornersOf(round) : [];

  return {
    shape,
    place,
    radiusM,
    corners: shape === 'circle' ? circle : drawn,
    changed: place !== null || drawing !== null || radiusM !== (savedCircle?.radiusM ?? radiusM),
    setShape,
    setRadiusM,
    press(at) {
      if (shape === 'circle') setPlace(at);
      else if (drawn.length < AREA_LIMITS.mostDrawnCorners) {
        setDrawing({
          corners: [...drawn.slice(0, next), at, ...drawn.slice(next)],
          next: next + 1,
        });
      }
    },
    removeCorner: (index) =>
      setDrawing({ corners: drawn.filter((_, other) => other !== index), next: index }),
  };
}
