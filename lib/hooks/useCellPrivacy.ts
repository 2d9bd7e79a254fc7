import { useTranslation } from 'react-i18next';

import type { PrivateArea } from '@/domain/privacy/privateArea';
import { type Cell, cellIdOf, cornersOfCell } from '@/domain/world/cells';
import { cellOfArea, isWithheld, touches } from '@/domain/world/secrecy';

import { useAreaChanges } from './usePrivateAreas';
import { useSecrets } from './useSecrets';

interface CellPrivacy {
  /** It has a private area of its own shape. */
  readonly isMarked: boolean;
  /** A drawn area or a circle that it lies in. */
  readonly area: PrivateArea | undefined;
  readonly isNearEnd: boolean;
  /** Marks it, or undoes that. */
  toggle(): Promise<unknown>;
}

/** `ends` are those of the rider's world. */
export function useCellPrivacy(cell: Cell, ends: string): CellPrivacy {
  const { t } = useTranslation('world');
  const changes = useAreaChanges();
  const { areas, circles } = useSecrets();
  const over = areas.filter((area) => touches({ areas: [area], circles: [] })(cell));
  const marks = over.filter(cellOfArea);
  return {
    isMarked: marks.length > 0,
    area: over.find((area) => !marks.includes(area)),
    isNearEnd: isWithheld({ areas: [], circles }, ends)(cell),
    toggle: () =>
      marks.length > 0
        ? Promise.all(marks.map(({ id }) => changes.remove(id)))
        : changes.save(t('cell.name', { id: cellIdOf(cell) }), cornersOfCell(cell)),
  };
}
