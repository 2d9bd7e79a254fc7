import { useTranslation } from 'react-i18next';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import { LeaveIcon } from '@/components/ui/arrows';
import { useConfirm } from '@/components/ui/Dialog';
import type { MenuItem } from '@/components/ui/Menu';
import { useMeetupChange } from '@/lib/hooks/useMeetups';
import { useSession } from '@/providers/contexts';

const ICONS = { cancelMeetup: XCircleIcon, leaveMeetup: LeaveIcon } as const;
type Step = keyof typeof ICONS;

/** Makes the menu item that calls a meetup off, or leaves its chat. Neither can be undone, so it asks. */
export function useEndingItem(id: string, onDone?: () => void): (step: Step) => MenuItem {
  const { t } = useTranslation('meetups');
  const { api } = useSession();
  const confirm = useConfirm();
  const change = useMeetupChange<Step>(id, async (step) => {
    await api.meetups[step]({ id });
    onDone?.();
  });
  return (step) => ({
    label: t(`menu.${step}.action`),
    icon: ICONS[step],
    danger: true,
    onPress: async () =>
      (await confirm(t(`menu.${step}`, { returnObjects: true }))) && change.mutate(step),
  });
}
