import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import { useReducedMotion } from 'react-native-reanimated';

import { CommentBar } from '@/components/feed/CommentBar';
import { CommentThread } from '@/components/feed/CommentThread';
import { PostCard } from '@/components/feed/PostCard';
import { Absent } from '@/components/layout/Absent';
import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { pathTo } from '@/domain/links';
import { type ShownComment, useComments } from '@/lib/hooks/useComments';
import { useReading } from '@/lib/hooks/useInbox';
import { useIsOnScreen } from '@/lib/hooks/useIsOnScreen';
import { usePost } from '@/lib/hooks/usePosts';
import { useIsShutOut } from '@/lib/hooks/useRiders';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('feed');
  const { riderId } = useSession();
  const query = usePost(id);
  const { data: post, refetch } = query;
  const comments = useComments(id);
  const animated = !useReducedMotion();
  const onScreen = useIsOnScreen();
  const field = useRef<TextInput>(null);
  const list = useRef<FlashListRef<ShownComment>>(null);
  const [answering, setAnswering] = useState<ShownComment | null>(null);
  useReading(pathTo('posts', id));

  // Another rider's comment changes the count, and a refusal means that the post has gone.
  const heard = comments.changes.filter(({ authorId }) => authorId !== riderId);
  const news = heard.map(({ changedAt }) => changedAt).join() || comments.query.errorUpdatedAt;
  useEffect(() => {
    if (news) void refetch();
  }, [news, comments.query.errorUpdatedAt, refetch]);

  if (useIsShutOut(post?.authorId ?? null) || !post)
    return <Absent title={t('post')} query={query} />;

  function write(to: ShownComment | null): void {
    setAnswering(to);
    field.current?.focus();
  }

  function finishWriting(sent: boolean): void {
    if (sent && !answering)
      void list.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated });
    setAnswering(null);
  }

  return (
    <PageFrame
      grouped
      top={<TopBar title={t('post')} />}
      footer={<CommentBar ref={field} postId={id} answering={answering} onDone={finishWriting} />}
    >
      <PagedList
        ref={list}
        paged={comments}
        failedTitle={t('commentsFailed')}
        header={
          <PostCard post={post} inView={onScreen} offersFollow onComment={() => write(null)} />
        }
        empty={
          <EmptyState
            icon={ChatBubbleOvalLeftIcon}
            {...t('empty.comments', { returnObjects: true })}
          />
        }
        renderRow={(comment, index) => (
          <CommentThread
            comment={comment}
            changes={comments.changes}
            isFirst={index === 0}
            isLast={index === comments.rows.length - 1}
            underOwnPost={post.authorId === riderId}
            onReply={write}
          />
        )}
      />
    </PageFrame>
  );
}
