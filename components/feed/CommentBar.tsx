import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { useRiderName } from '@/components/social/useRiderName';
import { IconButton } from '@/components/ui/IconButton';
import { SendBar } from '@/components/ui/SendBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import type { Comment } from '@/domain/feed/comment';
import { FEED_LIMITS } from '@/domain/feed/limits';
import { mentionedHandles } from '@/domain/feed/mentions';
import { pathTo } from '@/domain/links';
import { useRider } from '@/lib/hooks/useRiders';
import { useSend } from '@/lib/hooks/useUnsent';
import { SUBJECT } from '@/lib/services/outbox/parcel';
import { useServices } from '@/providers/contexts';

interface Props {
  readonly postId: string;
  readonly answering: Comment | null;
  readonly ref: Ref<TextInput>;
  /** The comment is on its way, or the rider no longer wants to reply. */
  onDone(sent: boolean): void;
}

export function CommentBar({ postId, answering, ref, onDone }: Props): ReactElement {
  const { t } = useTranslation('feed');
  const { random } = useServices();
  const send = useSend();
  const name = useRiderName(answering?.authorId ?? null);
  // Replies have one level, so an answer to a reply joins its thread and names whom it means.
  const handle = useRider(answering?.parentId ? answering.authorId : null).data?.handle;
  const address = handle ? `@${handle} ` : '';

  async function comment(written: string): Promise<boolean> {
    const id = random.id();
    const parentId = answering && (answering.parentId ?? answering.id);
    const text = mentionedHandles(written).includes(handle ?? '') ? written : address + written;
    const sent = await send(SUBJECT.comment(id), 'comment', { id, postId, parentId, text });
    if (sent) onDone(true);
    return sent;
  }

  return (
    <>
      {answering && (
        <View style={styles.answering}>
          <Text type="smallLabel" color="secondText" numberOfLines={1} style={styles.whom}>
            {t('replyingTo', { name })}
          </Text>
          <IconButton
            label={t('cancelReply')}
            icon={XMarkIcon}
            look="bare"
            onPress={() => onDone(false)}
          />
        </View>
      )}
      <SendBar
        ref={ref}
        label={t('addComment')}
        where={pathTo('posts', postId)}
        longest={FEED_LIMITS.longestComment - address.length}
        onSend={comment}
      />
    </>
  );
}

const styles = StyleSheet.create({
  answering: {
    flexDirection: 'row',
    alignItems: 'center',
    marginStart: SPACE.lg,
    marginVertical: -SPACE.sm,
  },
  whom: { flex: 1 },
});
