import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu } from '@/components/ui/Menu';
import { isOver, statusAt } from '@/domain/meetups/meetup';
import { useMeetup } from '@/lib/hooks/useMeetups';
import { useNow } from '@/lib/hooks/useNow';

import { useEndingItem } from './useEndingItem';

/** The way out of a chat whose meetup is over, or has gone with its organiser's account. */
export function MeetupChatMenu({ id }: { readonly id: string }): ReactElement | null {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const meetup = useMeetup(id).data;
  const now = useNow();
  const itemFor = useEndingItem(id, () => navigation.isFocused() && navigation.goBack());
  if (meetup === undefined || (meetup && !isOver(statusAt(meetup, now)))) return null;
  return <Menu label={t('chatMenu')} items={[itemFor('leaveMeetup')]} look="tonal" />;
}
