import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Visibility } from '@/lib/services/live/publisher';
import { holdsFor, type RideSharing } from '@/lib/services/live/sharingChoice';
import { useSession } from '@/providers/contexts';

import { usePreference } from './usePreferences';

/** The rider's answer on a group ride, or null while their usual setting holds. */
export function useRideSharing(): RideSharing['answer'] | null {
  const { recorder, rideSharing } = useSession();
  const forRide = useStore(rideSharing);
  return useStore(recorder.ride, (ride) => (holdsFor(forRide, ride) ? forRide.answer : null));
}

/** On a group ride this leaves the usual setting alone. */
export function useSharingSwitch(): [boolean, (on: boolean) => Promise<boolean>] {
  const { rideSharing } = useSession();
  const usual = usePreference('shareLive');
  const answer = useRideSharing();

  async function setAnswer(on: boolean): Promise<boolean> {
    rideSharing.setState({ answer: on ? 'on' : 'off' });
    return true;
  }
  return answer === null ? usual : [answer === 'on', setAnswer];
}

/** Who can see the rider right now, and the words for it. */
export function useVisibility(): { readonly visibility: Visibility; readonly told: string } {
  const { t } = useTranslation('sharing');
  const { publisher, preferences } = useSession();
  const visibility = useStore(publisher.visibility);
  const usual = useStore(preferences.state, ({ value }) => value?.audience.kind ?? 'everyone');
  const audience = useRideSharing() === null ? usual : 'meetup';
  return {
    visibility,
    told: t(visibility === 'visible' ? `visibleTo.${audience}` : `visibility.${visibility}`),
  };
}

/** Switches sharing on, once the rider has chosen where to be hidden. */
export function useBeginSharing(): () => Promise<boolean> {
  const [, setExplained] = usePreference('sharingExplained');
  const [, setSharing] = useSharingSwitch();
  // A group ride tells the rider nothing about who sees them on other rides.
  const isForRide = useRideSharing() !== null;
  return async () => (isForRide || (await setExplained(true))) && setSharing(true);
}
