import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import { ChatRow } from '@/components/chat/ChatRow';
import { TabPage } from '@/components/layout/TabPage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { useChats } from '@/lib/hooks/useChats';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const chats = useChats({ reading: true });
  const findRider = (): void => navigation.navigate('FindRiders');

  return (
    <TabPage
      title={t('title')}
      actions={<IconButton label={t('newChat')} icon={PencilSquareIcon} onPress={findRider} />}
    >
      <PagedList
        paged={chats}
        failedTitle={t('listFailed')}
        empty={
          <EmptyState icon={ChatBubbleLeftRightIcon} {...t('noChats', { returnObjects: true })}>
            <Button label={t('findRider')} onPress={findRider} />
          </EmptyState>
        }
        renderRow={(chat) => <ChatRow chat={chat} />}
      />
    </TabPage>
  );
}
