import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { type LatLng, metresBetween } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { furthestReachM } from '@/domain/privacy/circle';
import { knownCentres } from '@/domain/privacy/hiddenEnds';
import { QUICK_RADIUS_M } from '@/domain/privacy/limits';
import type { PrivateArea } from '@/domain/privacy/privateArea';
import { useServices, useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';
import { useGroupMeetupId, useGroupSummary } from './useGroupRide';

export function usePrivateAreas(): readonly PrivateArea[] {
  return useStore(useSession().areas.state, (areas) => areas.value);
}

/** Of the rider's circles, whether they are private areas or hide the ends of lines. */
export function useKnownCentres(): LatLng[] {
  const circles = useStore(useSession().hiddenEnds.state, (ends) => ends.value);
  return knownCentres({ areas: usePrivateAreas(), circles });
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
  const { areas, hiddenEnds } = useSession();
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
    hideAround: (place) => attempt(hiddenEnds.hideAround(place, freeName)),
    remove: (id) => attempt(areas.remove(id)),
  };
}

/** On a group ride, not where the area could cover the meeting point and hide the rider from the group. */
export function useMayHideAround(place: LatLng | null): boolean {
  const inGroup = useGroupMeetupId() !== null;
  const meetingPoint = useGroupSummary()?.place;
  const known = useKnownCentres();
  if (!inGroup) return true;
  if (!place || !meetingPoint) return false;
  return metresBetween(place, meetingPoint) > furthestReachM(place, QUICK_RADIUS_M, known);
}
