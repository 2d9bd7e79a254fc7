import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RADIUS, SPACE } from '@/constants/layout';
import { type Comments, useReplies } from '@/lib/hooks/useComments';
import { useIsShutOut } from '@/lib/hooks/useRiders';
import { themedStyles } from '@/lib/hooks/useTheme';

import { type CommentProps, CommentRow, useCommentIndent } from './CommentRow';

interface Props extends CommentProps, Pick<Comments, 'changes'> {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** A comment and its replies. The threads of a post join up into one card. */
export function CommentThread(props: Props): ReactElement | null {
  const { changes, comment, isFirst, isLast, ...row } = props;
  const styles = useStyles();
  const indent = useCommentIndent();
  const { t } = useTranslation(['feed', 'common']);
  const [opened, setOpened] = useRecyclingState(false, [comment.id]);
  const { query, rows: replies } = useReplies(comment, changes, opened);
  if (useIsShutOut(comment.authorId)) return null;

  const isWhole = opened && query.isSuccess && !query.hasNextPage;
  const unseen = isWhole ? 0 : comment.replyCount - replies.filter(({ unsent }) => !unsent).length;
  const isStuck = opened && (query.isError || query.isPaused);
  function showMore(): void {
    if (!opened) setOpened(true);
    else void (query.hasNextPage ? query.fetchNextPage() : query.refetch());
  }

  return (
    <View style={[styles.thread, isFirst ? styles.first : styles.later, isLast && styles.last]}>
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
          style={[styles.more, { marginStart: indent - SPACE.sm }]}
          onPress={showMore}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  thread: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    backgroundColor: colors.card,
  },
  first: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  later: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  last: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
  reply: { marginStart: SPACE.xl },
  more: {
    alignSelf: 'flex-start',
    marginVertical: -SPACE.sm,
  },
}));
