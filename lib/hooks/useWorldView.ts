import { useMemo } from 'react';

import { SIZE, SPACE } from '@/constants/layout';
import { frame, type Size } from '@/domain/geo/mercator';
import type { PrivateArea } from '@/domain/privacy/privateArea';
import { coverageOf } from '@/domain/world/boundary';
import { outlineOf, overlap } from '@/domain/world/box';
import { type Layer, layersOf, sceneOf, tilesIn } from '@/domain/world/drawing';
import { countOf, type Overview } from '@/domain/world/overview';
import { touches } from '@/domain/world/secrecy';

import { type FollowingCamera, useFollowingCamera, ZOOM } from './useFollowingCamera';
import { type CityGround, type TileCells, useTileCells } from './useWorld';

export interface WorldView {
  readonly camera: FollowingCamera;
  readonly inView: TileCells;
  readonly layers: readonly Layer[];
  readonly cellCount: number;
  readonly ground: CityGround;
  /** Of the home city, from 0 to 1. Null until its tiles are read. */
  readonly coverage: number | null;
}

/** It opens on what is explored of the home city or, with nothing there, on the fullest tile. */
export function useWorldView(
  riderId: string,
  overview: Overview,
  ground: CityGround,
  areas: readonly PrivateArea[],
): WorldView {
  const { city, spans } = ground;
  const atHome = useMemo(
    () => overview.filter((entry) => spans.some((span) => overlap(span, entry))),
    [overview, spans],
  );
  const aim = useMemo(() => {
    const fullest = [...overview].sort((a, b) => b.count - a.count).slice(0, 1);
    const places = (atHome.length > 0 ? atHome : fullest).flatMap(outlineOf);
    return ({ width, height }: Size) => {
      const room = {
        width: width - SPACE.huge,
        height: Math.max(SIZE.glove, height - 2 * SIZE.glove),
      };
      const framing = frame(places, room, ZOOM.quarter) ?? { centre: city, zoom: ZOOM.city };
      return { ...framing, bearing: 0 };
    };
  }, [atHome, city, overview]);
  const camera = useFollowingCamera(aim);

  // New layers are sent to the map whole, so they are made only when the scene's numbers change.
  const { south, north, west, east, grain } = sceneOf(camera.view);
  const scene = useMemo(
    () => ({ south, north, west, east, grain }),
    [south, north, west, east, grain],
  );
  const { read, dots } = useMemo(() => tilesIn(scene, overview), [overview, scene]);
  const inView = useTileCells(riderId, read);
  const layers = useMemo(
    () => layersOf(scene, [...inView.cells, ...dots], touches({ areas, circles: [] })),
    [areas, dots, inView.cells, scene],
  );

  const { cells, isComplete } = useTileCells(riderId, atHome);
  const coverage = useMemo(
    () => (isComplete ? coverageOf(spans, cells) : null),
    [cells, isComplete, spans],
  );

  return { camera, inView, layers, ground, coverage, cellCount: countOf(overview) };
}
