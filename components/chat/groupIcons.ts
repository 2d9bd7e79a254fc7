import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import type { Icon } from '@/components/ui/Icon';
import type { GroupKind } from '@/domain/chat/conversation';

export const GROUP_ICONS: Record<GroupKind, Icon> = {
  meetup: CalendarDaysIcon,
  clan: UserGroupIcon,
};
