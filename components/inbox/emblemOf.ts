import AtSymbolIcon from 'react-native-heroicons/outline/AtSymbolIcon';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import TrophyIcon from 'react-native-heroicons/outline/TrophyIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import { GROUP_ICONS } from '@/components/chat/groupIcons';
import { ReplyIcon } from '@/components/ui/arrows';
import type { Icon } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { NotificationKind } from '@/domain/inbox/notification';

interface Emblem {
  readonly icon: Icon;
  readonly tone?: Tone;
}

const EMBLEMS: Partial<Record<NotificationKind, Emblem>> = {
  like: { icon: HeartIcon },
  comment: { icon: ChatBubbleOvalLeftIcon },
  reply: { icon: ReplyIcon },
  mention: { icon: AtSymbolIcon },
  follow: { icon: UserPlusIcon },
  message: { icon: ChatBubbleOvalLeftIcon },
  rank: { icon: TrophyIcon, tone: 'gold' },
  badge: { icon: CheckBadgeIcon, tone: 'gold' },
  meetupSoon: { icon: ClockIcon },
  meetupChanged: { icon: GROUP_ICONS.meetup },
  meetupCancelled: { icon: XCircleIcon, tone: 'warning' },
  clanLead: { icon: GROUP_ICONS.clan, tone: 'gold' },
};

export const emblemOf = (kind: NotificationKind): Emblem => EMBLEMS[kind] ?? { icon: BellIcon };
