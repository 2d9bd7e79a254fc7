import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';

import { Row } from '@/components/ui/Row';
import { type Group, groupId } from '@/domain/chat/conversation';

interface Props extends Group {
  readonly title: string;
}

export function GroupChatRow({ kind, id, title }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon={ChatBubbleLeftRightIcon}
      title={title}
      onPress={() => navigation.navigate('Chat', { id: groupId(kind, id) })}
    />
  );
}
