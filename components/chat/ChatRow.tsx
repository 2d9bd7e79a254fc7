import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RiderAvatar } from '@/components/profile/RiderAvatar';
import { useRiderName } from '@/components/social/useRiderName';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { partnerIn } from '@/domain/chat/conversation';
import type { ListedChat } from '@/lib/hooks/useChats';
import { useFormat } from '@/lib/hooks/useFormat';
import { useNow } from '@/lib/hooks/useNow';
import { themedStyles, useIsCramped } from '@/lib/hooks/useTheme';
import { useSession } from '@/providers/contexts';

import { badgeText } from './badgeText';
import { GROUP_ICONS } from './groupIcons';

function useLastWords({ kind, last }: ListedChat): string {
  const { t } = useTranslation('chat');
  const { riderId } = useSession();
  const name = useRiderName(last?.senderId ?? null);
  if (!last?.senderId) return t(`kinds.${kind}`);

  const words = last.excerpt || t(`sorts.${last.sort}`);
  if (last.senderId === riderId) return t('youSaid', { words });
  return kind === 'direct' ? words : t('theySaid', { name, words });
}

export function ChatRow({ chat }: { readonly chat: ListedChat }): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const cramped = useIsCramped();
  const navigation = useNavigation();
  const { id, kind, unread } = chat;
  const partnerId = partnerIn(id, useSession().riderId);
  const name = useRiderName(partnerId);
  const title = partnerId ? name : chat.title;
  const words = useLastWords(chat);
  const format = useFormat();
  const now = useNow();
  const when = format.ago(chat.lastMessageAt, now);
  const spoken = [title, unread > 0 && t('unread', { count: unread }), words, when];

  return (
    <Press
      label={spoken.filter(Boolean).join(', ')}
      style={styles.press}
      onPress={() => navigation.navigate('Chat', { id })}
    >
      <Card style={styles.row}>
        {partnerId && <RiderAvatar riderId={partnerId} name={name} size={SIZE.touch} />}
        {kind !== 'direct' && <IconDisc icon={GROUP_ICONS[kind]} />}
        <View style={styles.lines}>
          <View style={!cramped && styles.line}>
            <Text type="label" numberOfLines={cramped ? 2 : 1} style={!cramped && styles.main}>
              {title}
            </Text>
            <Text type="note" color="secondText">
              {format.stamp(chat.lastMessageAt, now)}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              type={unread > 0 ? 'smallLabel' : 'small'}
              color={unread > 0 ? 'text' : 'secondText'}
              numberOfLines={cramped ? 2 : 1}
              style={styles.main}
            >
              {words}
            </Text>
            {unread > 0 && (
              <View style={styles.count}>
                <Text type="tiny" color="onFill" centred maxFontSizeMultiplier={1.2}>
                  {badgeText(unread)}
                </Text>
              </View>
            )}
          </View>
        </View>
      </Card>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  press: { marginBottom: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  lines: { flex: 1, gap: SPACE.hair },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  main: { flex: 1 },
  count: {
    minWidth: SPACE.lg + SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
}));
