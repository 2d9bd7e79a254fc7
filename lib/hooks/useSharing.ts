import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LatLng } from '@/domain/geo/point';
import type { Visibility } from '@/lib/services/live/publisher';
import { useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';

export function useVisibility(): Visibility {
  return useStore(useSession().publisher.visibility);
}

interface SharingSteps {
  hideAround(place: LatLng): Promise<boolean>;
  /** Switches sharing on for the first time, once the area around `home`, if any, is in force. */
  beginSharing(home: LatLng | null): Promise<boolean>;
}

export function useSharingSteps(): SharingSteps {
  const { t } = useTranslation('sharing');
  const { areas, preferences } = useSession();
  const attempt = useAttempt();

  function hideAround(place: LatLng): Promise<void> {
    const taken = areas.state.getState().value.map((area) => area.name);
    let number = 1;
    while (taken.includes(t('areas.name', { number }))) number++;
    return areas.hideAround(place, t('areas.name', { number }));
  }

  async function beginSharing(home: LatLng | null): Promise<void> {
    if (home) await hideAround(home);
    await preferences.set('sharingExplained', true);
    await preferences.set('shareLive', true);
  }

  return {
    hideAround: (place) => attempt(hideAround(place)),
    beginSharing: (home) => attempt(beginSharing(home)),
  };
}
