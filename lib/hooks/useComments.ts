import type { Comment } from '@/domain/feed/comment';
import { MINUTE_MS } from '@/domain/time';
import type { Parcel } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

import { standing, useLiveChanges } from './useLiveChanges';
import { type Paged, usePages } from './usePages';
import { usePrefetchRiders } from './useRiders';
import { useUnsent } from './useUnsent';

export const commentKeys = {
  root: ['comments'] as const,
  list: (postId: string, parentId: string | null) =>
    [...commentKeys.root, postId, 'list', parentId] as const,
  changes: (postId: string) => [...commentKeys.root, postId, 'changes'] as const,
};

export interface ShownComment extends Comment {
  readonly unsent?: Parcel;
}

export interface Comments extends Paged<ShownComment> {
  /** What is newer than the pages: live changes, and the rider's own unsent ones. Replies too. */
  readonly changes: readonly ShownComment[];
}

/** Only a denied profile shows that a comment's author blocks the reader. */
const BLOCK_SHOWS_WITHIN_MS = MINUTE_MS;
const AFTER_ALL = Number.MAX_SAFE_INTEGER;

function useCommentPages(
  postId: string,
  parentId: string | null,
  enabled: boolean,
): Paged<Comment> {
  const { api } = useSession();
  const prefetchRiders = usePrefetchRiders(BLOCK_SHOWS_WITHIN_MS);
  return usePages(
    commentKeys.list(postId, parentId),
    async (after) => {
      const page = await api.feed.comments(postId, parentId, after);
      await prefetchRiders(page.rows.map((comment) => comment.authorId));
      return page;
    },
    { staleTime: 0, enabled },
  );
}

/** Newest first. */
export function useComments(postId: string): Comments {
  const { api, riderId } = useSession();
  const paged = useCommentPages(postId, null, true);
  const live = useLiveChanges(commentKeys.changes(postId), paged, (since, watcher) =>
    api.feed.watchComments(postId, since, watcher),
  );
  const isHere = ({ content }: { content: { postId: string } }): boolean =>
    content.postId === postId;
  const own = { authorId: riderId, mentions: [], replyCount: 0, createdAt: AFTER_ALL };
  const written = useUnsent('comment', isHere).map((unsent) => ({
    ...own,
    ...unsent.content,
    removed: false,
    changedAt: 0,
    unsent,
  }));
  const erased = useUnsent('commentRemoval', isHere).map(({ content }) => ({
    ...own,
    ...content,
    parentId: null,
    text: '',
    removed: true,
    changedAt: AFTER_ALL,
  }));

  const changes: ShownComment[] = [...live, ...written, ...erased];
  const all = standing<ShownComment>([...paged.rows, ...changes]);
  // An unsent reply stands by itself once its comment is gone, so that its words aren't lost.
  const rows = all.filter(
    ({ parentId, unsent }) => !parentId || (unsent && !all.some(({ id }) => id === parentId)),
  );
  return { ...paged, rows: rows.reverse(), changes };
}

/** Oldest first. Until the thread is `opened`, only the replies that came while the post was open. */
export function useReplies(
  parent: Comment,
  changes: Comments['changes'],
  opened: boolean,
): Paged<ShownComment> {
  const paged = useCommentPages(parent.postId, parent.id, opened);
  const all = standing<ShownComment>([...(opened ? paged.rows : []), ...changes]);
  return { ...paged, rows: all.filter(({ parentId }) => parentId === parent.id) };
}
