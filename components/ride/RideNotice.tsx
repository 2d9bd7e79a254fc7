import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useLocationAccess } from '@/lib/hooks/useLocation';
import { concernWith } from '@/lib/services/recorder/rideAlerts';
import type { CurrentRide } from '@/lib/stores/currentRide';
import { useServices } from '@/providers/contexts';

/** The most pressing thing that the rider should know about the ride, if any. */
export function RideNotice({ ride }: { readonly ride: CurrentRide }): ReactElement | null {
  const { t } = useTranslation('ride');
  const { location } = useServices();
  const access = useLocationAccess() ?? 'precise';
  const concern = ride.unstored ? 'unstored' : concernWith(ride);

  if (access !== 'precise' && ride.status !== 'finished') {
    return (
      <Callout body={t('location.lost')}>
        <Button
          label={t('location.openSettings')}
          look="plain"
          size="small"
          onPress={location.openSystemSettings}
        />
      </Callout>
    );
  }
  return concern && <Callout {...t(`notices.${concern}`, { returnObjects: true })} />;
}
