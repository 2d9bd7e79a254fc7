import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Dialog';
import { isFull, isOver, type Meetup } from '@/domain/meetups/meetup';
import { useMeetupChange, useMeetupStatus } from '@/lib/hooks/useMeetups';
import { useSession } from '@/providers/contexts';

export function AttendButton({ meetup }: { readonly meetup: Meetup }): ReactElement | null {
  const { id, organiserId, attendeeIds } = meetup;
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { api, riderId } = useSession();
  const join = useMeetupChange(id, () => api.meetups.joinMeetup({ id }));
  const leave = useMeetupChange(id, () => api.meetups.leaveMeetup({ id }));
  const full = isFull(meetup);
  if (isOver(useMeetupStatus(meetup))) return null;

  async function giveUpSeat(): Promise<void> {
    // While there is room, joining again undoes it.
    if (!full || (await confirm(t('leave', { returnObjects: true })))) leave.mutate();
  }

  if (organiserId === riderId)
    return (
      <Button
        label={t('edit')}
        look="tonal"
        onPress={() => navigation.navigate('EditMeetup', { id })}
      />
    );
  if (attendeeIds.includes(riderId))
    return (
      <Button label={t('leave.action')} look="tonal" busy={leave.isPending} onPress={giveUpSeat} />
    );
  return (
    <Button
      label={t(full ? 'full' : 'join')}
      disabled={full}
      busy={join.isPending}
      onPress={() => join.mutate()}
    />
  );
}
