import { i18n } from '@/lib/i18n';
import type { DeviceAlerts } from '@/lib/ports/DeviceAlerts';
import type { CurrentRide, CurrentRideStore } from '@/lib/stores/currentRide';
import { reportError } from '@/lib/utils/reportError';

const ALERT_ID = 'ride';

type Concern = 'idle' | 'interrupted' | 'ended';

/** What has happened to the ride without the rider asking for it. */
export function concernWith(ride: CurrentRide | null): Concern | null {
  if (ride?.idle) return 'idle';
  if (!ride?.unattended) return null;
  return ride.status === 'paused' ? 'interrupted' : 'ended';
}

/** Raises a notification for each concern, since the phone may be in a pocket. */
export function startRideAlerts(ride: CurrentRideStore, alerts: DeviceAlerts): () => void {
  // Unknown at first: a notification outlives the app that raised it.
  let raised: Concern | null | undefined;

  function raise(concern: Concern | null): void {
    if (concern === raised) return;
    raised = concern;
    const notice = concern && i18n.t(`ride:notices.${concern}`, { returnObjects: true });
    (notice ? alerts.show(ALERT_ID, notice) : alerts.dismiss(ALERT_ID)).catch(reportError);
  }

  raise(concernWith(ride.getState()));
  const unsubscribe = ride.subscribe((current) => raise(concernWith(current)));
  return () => {
    unsubscribe();
    raise(null);
  };
}
