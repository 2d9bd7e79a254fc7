import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';

import { useSafetyItems } from '@/components/social/useSafetyItems';
import { Menu } from '@/components/ui/Menu';
import { isOver, type Meetup } from '@/domain/meetups/meetup';
import { useMeetupStatus } from '@/lib/hooks/useMeetups';
import { useShareLink } from '@/lib/hooks/useShareLink';
import { useSession } from '@/providers/contexts';

import { useEndingItem } from './useEndingItem';

export function MeetupMenu({ meetup }: { readonly meetup: Meetup }): ReactElement {
  const { id, organiserId, attendeeIds } = meetup;
  const { t } = useTranslation('meetups');
  const { riderId } = useSession();
  const share = useShareLink();
  const over = isOver(useMeetupStatus(meetup));
  const itemFor = useEndingItem(id);
  const safety = useSafetyItems(organiserId, {
    target: { targetType: 'meetup', targetId: id },
    onBlocked: useNavigation().goBack,
  });
  const organises = organiserId === riderId;

  return (
    <Menu
      label={t('menu.title')}
      look="tonal"
      items={[
        { label: t('menu.share'), icon: ShareIcon, onPress: () => share('meetups', id) },
        organises && !over && itemFor('cancelMeetup'),
        over && attendeeIds.includes(riderId) && itemFor('leaveMeetup'),
        ...safety,
      ]}
    />
  );
}
