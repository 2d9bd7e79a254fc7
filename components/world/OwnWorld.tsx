import { type ReactElement, useState } from 'react';

import type { LatLng } from '@/domain/geo/point';
import { decodePath } from '@/domain/geo/polyline';
import { type Cell, cellAt, isSameCell, middleOf } from '@/domain/world/cells';
import type { World } from '@/domain/world/overview';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { ZOOM } from '@/lib/hooks/useFollowingCamera';
import { useIsOnScreen } from '@/lib/hooks/useIsOnScreen';
import { usePrivateAreas } from '@/lib/hooks/usePrivateAreas';
import type { CityGround } from '@/lib/hooks/useWorld';
import { useWorldView } from '@/lib/hooks/useWorldView';
import { useSession } from '@/providers/contexts';

import { CellPanel } from './CellPanel';
import { WorldMap } from './WorldMap';
import { WorldPanel } from './WorldPanel';

interface Props {
  readonly world: World;
  readonly ground: CityGround;
}

export function OwnWorld({ world, ground }: Props): ReactElement {
  const areas = usePrivateAreas();
  const view = useWorldView(useSession().riderId, world.own, ground, areas);
  const { camera, inView } = view;
  const [chosen, setChosen] = useState<Cell | null>(null);
  const close = (): void => setChosen(null);
  useBackButton(useIsOnScreen() && chosen !== null, close);

  function choose(cell: Cell): void {
    setChosen(cell);
    const zoom = Math.max(camera.view.zoom, ZOOM.quarter);
    camera.moveTo({ centre: middleOf(cell), zoom, bearing: 0 });
  }
  const chooseAt = (place: LatLng): void => choose(cellAt(place));
  const visitsOf = (cell: Cell): number | null =>
    inView.cells.find((one) => isSameCell(one, cell))?.visits ?? (inView.isComplete ? 0 : null);

  return (
    <WorldMap
      view={view}
      chosen={chosen}
      outlines={areas.map(({ outline }) => decodePath(outline))}
      onLongPress={chooseAt}
      onPress={chosen ? chooseAt : undefined}
    >
      {chosen ? (
        <CellPanel
          cell={chosen}
          visits={visitsOf(chosen)}
          ends={world.ends}
          onChoose={choose}
          onClose={close}
        />
      ) : (
        <WorldPanel view={view} onChooseCell={() => chooseAt(camera.view.centre)} />
      )}
    </WorldMap>
  );
}
