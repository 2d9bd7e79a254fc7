import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useGroupMeetupId } from '@/lib/hooks/useGroupRide';
import { usePreference } from '@/lib/hooks/usePreferences';
import { AS_USUAL } from '@/lib/services/live/sharingChoice';
import { useSession } from '@/providers/contexts';

import { MeetupAudience } from './MeetupAudience';

/** The audience of a ride that is, or was, a group ride. Only the rider can widen it again. */
export function RideAudience(): ReactElement {
  const { t } = useTranslation('sharing');
  const { rideSharing } = useSession();
  const [isUsuallyOn] = usePreference('shareLive');
  const [{ kind }] = usePreference('audience');
  if (useGroupMeetupId() !== null) return <MeetupAudience />;

  const usual = t(isUsuallyOn ? `visibleTo.${kind}` : 'visibility.off');
  return (
    <>
      <Callout title={t('group.over')} body={t('group.usually', { usual })} />
      <Button label={t('group.asUsual')} onPress={() => rideSharing.setState(AS_USUAL)} />
    </>
  );
}
