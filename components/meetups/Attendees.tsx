import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UserMinusIcon from 'react-native-heroicons/outline/UserMinusIcon';

import { MemberList } from '@/components/groups/MemberList';
import { useConfirm } from '@/components/ui/Dialog';
import type { MenuItem } from '@/components/ui/Menu';
import { isOver, type Meetup, seatsTaken } from '@/domain/meetups/meetup';
import { useMeetupChange, useMeetupStatus } from '@/lib/hooks/useMeetups';
import { useSession } from '@/providers/contexts';

export function Attendees({ meetup }: { readonly meetup: Meetup }): ReactElement {
  const { id, organiserId, attendeeIds, capacity } = meetup;
  const { t } = useTranslation('meetups');
  const session = useSession();
  const confirm = useConfirm();
  const over = isOver(useMeetupStatus(meetup));
  const remove = useMeetupChange(id, session.api.meetups.removeAttendee);

  function powersOver(riderId: string, name: string): MenuItem[] {
    const question = {
      title: t('remove.title', { name }),
      body: t('remove.body'),
      action: t('remove.action'),
    };
    const onPress = async () => (await confirm(question)) && remove.mutate({ id, riderId });
    return [{ label: question.action, icon: UserMinusIcon, danger: true, onPress }];
  }

  return (
    <MemberList
      caption={over ? t('riders') : t('seats', { taken: seatsTaken(meetup), capacity })}
      riderIds={attendeeIds}
      head={{ id: organiserId, role: t('organiser') }}
      powersOver={
        organiserId === session.riderId && attendeeIds.includes(organiserId)
          ? powersOver
          : undefined
      }
    />
  );
}
