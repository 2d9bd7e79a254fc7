import { FEED_INPUTS } from '@/domain/feed/callables';
import type { Comment } from '@/domain/feed/comment';
import type { Post, SeenPost } from '@/domain/feed/post';
import type { Timeline, TimelineEntry } from '@/domain/feed/timeline';
import { type Cursor, MOST_CHANGES, type Page } from '@/domain/page';

import { type Calls, callsTo, type Connection } from './connection';
import { readOne, readPage, type Unwatch, type Watcher, watchRows } from './reading';

export interface FeedApi extends Calls<keyof typeof FEED_INPUTS> {
  post(id: string): Promise<SeenPost | null>;
  watchNewest(timeline: Timeline, watcher: Watcher<TimelineEntry[]>): Unwatch;
  /** A post's comments, newest first, or the replies to one of them, oldest first. */
  comments(postId: string, parentId: string | null, after: Cursor | null): Promise<Page<Comment>>;
  watchComments(postId: string, since: number, watcher: Watcher<Comment[]>): Unwatch;
}

export function createFeedApi(connection: Connection): FeedApi {
  return {
    ...callsTo(connection, FEED_INPUTS),
    async post(id) {
      const ownLike = { userId: connection.riderId, liked: true, postId: [id] };
      const [post, likes] = await Promise.all([
        readOne<Post>(connection, 'posts', id),
        readPage(connection, 'likesAmong', ownLike, null),
      ]);
      return post && { ...post, liked: likes.rows.length > 0 };
    },
    watchNewest: (timeline, watcher) => watchRows(connection, 'timeline', timeline, 1, watcher),
    comments: (postId, parentId, after) =>
      readPage(
        connection,
        parentId ? 'replies' : 'comments',
        { postId, parentId, removed: false },
        after,
      ),
    watchComments: (postId, changedAt, watcher) =>
      watchRows(connection, 'changedComments', { postId, changedAt }, MOST_CHANGES, watcher),
  };
}
