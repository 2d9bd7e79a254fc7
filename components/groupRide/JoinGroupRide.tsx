import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';

import { LocationNeededSheet } from '@/components/ride/LocationNeededSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';
import { GROUP_LIMITS } from '@/domain/groupRide/limits';
import type { Meetup } from '@/domain/meetups/meetup';
import { MINUTE_MS } from '@/domain/time';
import { useGroupMeetupId, useGroupRidePhase } from '@/lib/hooks/useGroupRide';
import { useStartRide } from '@/lib/hooks/useStartRide';
import { useSession } from '@/providers/contexts';

import { AlertsOff } from './AlertsOff';

export function JoinGroupRide({ meetup }: { readonly meetup: Meetup }): ReactElement | null {
  const { t } = useTranslation('groupRide');
  const navigation = useNavigation();
  const { groupRide } = useSession();
  const phase = useGroupRidePhase(meetup);
  const hasJoined = useGroupMeetupId() === meetup.id;
  const start = useStartRide(() => {
    groupRide.join(meetup.id);
    navigation.navigate('CurrentRide', undefined, { pop: true });
  });
  if (phase === 'over') return null;

  const minutes = GROUP_LIMITS.opensBeforeMs / MINUTE_MS;
  return (
    <Card>
      <Point icon={UserGroupIcon} title={t('title')} body={t(`join.${phase}`, { minutes })} />
      <AlertsOff />
      {phase === 'open' && (
        <Button
          label={t(hasJoined ? 'join.again' : 'join.action')}
          icon={BoltIcon}
          onPress={start.mutate}
        />
      )}
      {start.data && <LocationNeededSheet access={start.data} onClose={start.reset} />}
    </Card>
  );
}
