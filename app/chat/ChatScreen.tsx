import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';

import { ChatHeader } from '@/components/chat/ChatHeader';
import { MessageBar } from '@/components/chat/MessageBar';
import { MessageList } from '@/components/chat/MessageList';
import { Page } from '@/components/layout/Page';
import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { partnerIn } from '@/domain/chat/conversation';
import { pathTo } from '@/domain/links';
import { useReading } from '@/lib/hooks/useInbox';
import { useIsShutOut } from '@/lib/hooks/useRiders';
import { useConversation } from '@/lib/hooks/useThread';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { id, listingId } = route.params;
  const { t } = useTranslation('chat');
  const partnerId = partnerIn(id, useSession().riderId);
  const chat = useConversation(id);
  const isShutOut = useIsShutOut(partnerId);
  useReading(pathTo('chats', id));

  if (partnerId ? isShutOut : chat === null) {
    const why = t(partnerId ? 'closed.direct' : 'closed.group', { returnObjects: true });
    return (
      <Page grouped top={<TopBar title={t('chat')} />}>
        <EmptyState icon={EyeSlashIcon} {...why} />
      </Page>
    );
  }
  return (
    <PageFrame
      grouped
      top={<ChatHeader id={id} chat={chat} />}
      footer={<MessageBar key={listingId} conversationId={id} listingId={listingId} />}
    >
      <MessageList id={id} chat={chat} />
    </PageFrame>
  );
}
