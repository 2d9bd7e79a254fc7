import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LatLng } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { centreToHide, cornersOf, drawShift } from '@/domain/privacy/circle';
import { AREA_LIMITS } from '@/domain/privacy/limits';
import type { PrivateArea } from '@/domain/privacy/privateArea';
import { useServices, useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';

export function usePrivateAreas(): readonly PrivateArea[] {
  return useStore(useSession().areas.state, (areas) => areas.value);
}

interface AreaChanges {
  /** A name that no area has yet. */
  readonly freeName: string;
  /** Without an id, it makes a new area. */
  save(name: string, corners: readonly LatLng[], id?: string): Promise<boolean>;
  hideAround(place: LatLng): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export function useAreaChanges(): AreaChanges {
  const { t } = useTranslation('sharing');
  const { random } = useServices();
  const { areas } = useSession();
  const attempt = useAttempt();
  const taken = usePrivateAreas().map((area) => area.name);
  let number = 1;
  while (taken.includes(t('areas.name', { number }))) number += 1;
  const freeName = t('areas.name', { number });

  const save: AreaChanges['save'] = (name, corners, id) =>
    attempt(areas.save({ id: id ?? random.id(), name, outline: encodePath(corners) }));

  return {
    freeName,
    save,
    hideAround(place) {
      const centre = centreToHide(place, drawShift(random.fraction));
      return save(freeName, cornersOf({ centre, radiusM: AREA_LIMITS.radiiM[0] }));
    },
    remove: (id) => attempt(areas.remove(id)),
  };
}
