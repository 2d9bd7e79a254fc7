import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/layout';
import { type Comments, useReplies } from '@/lib/hooks/useComments';
import { useIsShutOut } from '@/lib/hooks/useRiders';

import { COMMENT_INDENT, type CommentProps, CommentRow } from './CommentRow';

export function CommentThread(
  props: CommentProps & Pick<Comments, 'changes'>,
): ReactElement | null {
  const { changes, comment, ...row } = props;
  const { t } = useTranslation(['feed', 'common']);
  const [opened, setOpened] = useRecyclingState(false, [comment.id]);
  const { query, rows: replies } = useReplies(comment, changes, opened);
  if (useIsShutOut(comment.authorId)) return null;

  const unseen = comment.replyCount - replies.length;
  const isStuck = opened && (query.isError || query.isPaused);
  function showMore(): void {
    if (!opened) setOpened(true);
    else void (query.hasNextPage ? query.fetchNextPage() : query.refetch());
  }

  return (
    <Card style={styles.thread}>
      <CommentRow comment={comment} {...row} />
      {replies.map((reply) => (
        <View key={reply.id} style={styles.reply}>
          <CommentRow comment={reply} {...row} />
        </View>
      ))}
      {unseen > 0 && (
        <Button
          label={isStuck ? t('repliesFailed') : t('moreReplies', { count: unseen })}
          look="plain"
          size="small"
          busy={query.isFetching}
          style={styles.more}
          onPress={showMore}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thread: { gap: SPACE.sm, marginBottom: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  reply: { marginStart: SPACE.xl },
  more: {
    alignSelf: 'flex-start',
    marginStart: COMMENT_INDENT - SPACE.lg,
    marginVertical: -SPACE.sm,
  },
});
