import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Refused } from '@/components/outbox/Refused';
import { useSendingStatus } from '@/components/outbox/useSendingStatus';
import { Byline } from '@/components/social/Byline';
import { RiderText } from '@/components/social/RiderText';
import { useSafetyItems } from '@/components/social/useSafetyItems';
import { ReplyIcon } from '@/components/ui/arrows';
import { useConfirm } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { SIZE, SPACE } from '@/constants/layout';
import type { ShownComment } from '@/lib/hooks/useComments';
import { useAgo } from '@/lib/hooks/useFormat';
import { useIsShutOut } from '@/lib/hooks/useRiders';
import { useIsRoomy } from '@/lib/hooks/useTheme';
import { useSend } from '@/lib/hooks/useUnsent';
import { SUBJECT } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

export interface CommentProps {
  readonly comment: ShownComment;
  /** The author of a post can delete any comment under it. */
  readonly underOwnPost: boolean;
  onReply(comment: ShownComment): void;
}

export function CommentRow({ comment, underOwnPost, onReply }: CommentProps): ReactElement | null {
  const { t } = useTranslation(['feed', 'common']);
  const { id, postId, authorId, unsent } = comment;
  const ago = useAgo(comment.createdAt);
  const indent = useCommentIndent();
  const confirm = useConfirm();
  const send = useSend();
  const status = useSendingStatus(unsent);
  const safety = useSafetyItems(authorId, { target: { targetType: 'comment', targetId: id } });
  const mayDelete = authorId === useSession().riderId || underOwnPost;
  if (useIsShutOut(authorId)) return null;

  async function remove(): Promise<void> {
    if (await confirm(t('deleteComment', { returnObjects: true })))
      await send(SUBJECT.comment(id), 'commentRemoval', { id, postId });
  }
  const deletion = { label: t('common:delete'), icon: TrashIcon, danger: true, onPress: remove };

  return (
    <View role="article">
      <View style={styles.head}>
        <Byline small riderId={authorId} detail={status?.text ?? ago} />
        <IconButton
          label={t('reply')}
          icon={ReplyIcon}
          look="bare"
          onPress={() => onReply(comment)}
        />
        <Menu label={t('commentMenu')} items={[mayDelete && deletion, ...safety]} />
      </View>
      <View style={[styles.body, { marginStart: indent }]}>
        <RiderText text={comment.text} mentions={comment.mentions} />
        {unsent && <Refused parcel={unsent} />}
      </View>
    </View>
  );
}

/** Lines a comment up with its author's name, which has an avatar before it where there is room. */
export const useCommentIndent = (): number => (useIsRoomy() ? SIZE.marker + SPACE.md : 0);

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACE.sm },
  body: { gap: SPACE.sm },
});
