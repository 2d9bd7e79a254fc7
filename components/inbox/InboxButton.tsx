import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';

import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { MOST_UNREAD } from '@/domain/inbox/notification';
import { useUnread } from '@/lib/hooks/useInbox';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { length } = useUnread();
  const unread = length < MOST_UNREAD ? String(length) : `${length}+`;
  return (
    <View>
      <IconButton
        label={length > 0 ? t('titleUnread', { unread }) : t('title')}
        icon={BellIcon}
        onPress={() => navigation.navigate('Inbox')}
      />
      {length > 0 && <CountBadge count={unread} />}
    </View>
  );
}
