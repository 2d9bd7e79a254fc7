import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Visibility } from '@/lib/services/live/publisher';
import { useSession } from '@/providers/contexts';

import { usePreference } from './usePreferences';

/** Who can see the rider right now, and the words for it. */
export function useVisibility(): { readonly visibility: Visibility; readonly told: string } {
  const { t } = useTranslation('sharing');
  const { publisher, preferences } = useSession();
  const visibility = useStore(publisher.visibility);
  const audience = useStore(preferences.state, ({ value }) => value?.audience.kind ?? 'everyone');
  return {
    visibility,
    told: t(visibility === 'visible' ? `visibleTo.${audience}` : `visibility.${visibility}`),
  };
}

/** Switches sharing on, once the rider has chosen where to be hidden. */
export function useBeginSharing(): () => Promise<boolean> {
  const [, setExplained] = usePreference('sharingExplained');
  const [, setSharing] = usePreference('shareLive');
  return async () => (await setExplained(true)) && setSharing(true);
}
