import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';

import { TopBar } from '@/components/layout/TopBar';
import { MeetupChatMenu } from '@/components/meetups/MeetupChatMenu';
import { Byline } from '@/components/social/Byline';
import { useSafetyItems } from '@/components/social/useSafetyItems';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Menu } from '@/components/ui/Menu';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { type Conversation, type Group, groupOf, partnerIn } from '@/domain/chat/conversation';
import { useCurrentCall } from '@/lib/hooks/useCurrentCall';
import { useRider } from '@/lib/hooks/useRiders';
import { isUnderWay } from '@/lib/services/chat/currentCall';
import { useSession } from '@/providers/contexts';

import { GROUP_ICONS } from './groupIcons';

export interface ThreadProps {
  readonly id: string;
  readonly chat: Conversation | null | undefined;
}

function PartnerHeader({ partnerId }: { readonly partnerId: string }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { telephone } = useSession();
  const inCall = isUnderWay(useCurrentCall());
  const handle = useRider(partnerId).data?.handle;
  const safety = useSafetyItems(partnerId, { onBlocked: navigation.goBack });

  function call(): void {
    Keyboard.dismiss();
    telephone?.dial(partnerId);
    navigation.navigate('Call');
  }

  const buttons = (
    <>
      {telephone && (
        <IconButton
          label={t(inCall ? 'call.return' : 'call.start')}
          icon={PhoneIcon}
          look={inCall ? 'filled' : 'tonal'}
          onPress={call}
        />
      )}
      <Menu label={t('chatMenu')} items={safety} look="tonal" />
    </>
  );
  return (
    <TopBar trailing={buttons}>
      <Byline small riderId={partnerId} detail={handle ? `@${handle}` : ''} />
    </TopBar>
  );
}

function GroupHeader({ kind, id, chat }: Group & Pick<ThreadProps, 'chat'>): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const title = chat?.title ?? t(`kinds.${kind}`);
  const detail = chat ? t(`members.${kind}`, { count: chat.memberIds.length }) : '';
  return (
    <TopBar trailing={kind === 'meetup' && <MeetupChatMenu id={id} />}>
      <Press
        label={`${title}, ${detail}`}
        style={styles.group}
        onPress={() => navigation.navigate(kind === 'clan' ? 'Clan' : 'Meetup', { id })}
      >
        <IconDisc icon={GROUP_ICONS[kind]} />
        <View style={styles.words}>
          <Text type="label" numberOfLines={1}>
            {title}
          </Text>
          <Text type="note" color="secondText" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Press>
    </TopBar>
  );
}

/** Says whom the chat is with, and leads to that rider, meetup or clan. */
export function ChatHeader({ id, chat }: ThreadProps): ReactElement {
  const partnerId = partnerIn(id, useSession().riderId);
  const group = groupOf(id);
  if (partnerId) return <PartnerHeader partnerId={partnerId} />;
  return group ? <GroupHeader {...group} chat={chat} /> : <TopBar />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
