import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import { useSafetyItems } from '@/components/social/useSafetyItems';
import { useConfirm } from '@/components/ui/Dialog';
import { Menu } from '@/components/ui/Menu';
import { isOver, type Meetup } from '@/domain/meetups/meetup';
import { useShareLink } from '@/lib/hooks/useLinks';
import { useMeetupChange, useMeetupStatus } from '@/lib/hooks/useMeetups';
import { useSession } from '@/providers/contexts';

const ICONS = { cancelMeetup: XCircleIcon, leaveMeetup: ArrowRightStartOnRectangleIcon } as const;
type Step = keyof typeof ICONS;

export function MeetupMenu({ meetup }: { readonly meetup: Meetup }): ReactElement {
  const { id, organiserId, attendeeIds } = meetup;
  const { t } = useTranslation('meetups');
  const { api, riderId } = useSession();
  const confirm = useConfirm();
  const share = useShareLink();
  const over = isOver(useMeetupStatus(meetup));
  const change = useMeetupChange<Step>(id, (step) => api.meetups[step]({ id }));
  const safety = useSafetyItems(organiserId, {
    target: { targetType: 'meetup', targetId: id },
    onBlocked: useNavigation().goBack,
  });
  const organises = organiserId === riderId;

  const itemFor = (step: Step) => ({
    label: t(`menu.${step}.action`),
    icon: ICONS[step],
    danger: true,
    onPress: async () =>
      (await confirm(t(`menu.${step}`, { returnObjects: true }))) && change.mutate(step),
  });

  return (
    <Menu
      label={t('menu.title')}
      items={[
        { label: t('menu.share'), icon: ShareIcon, onPress: () => share('meetups', id) },
        organises && !over && itemFor('cancelMeetup'),
        !organises && over && attendeeIds.includes(riderId) && itemFor('leaveMeetup'),
        ...safety,
      ]}
    />
  );
}
