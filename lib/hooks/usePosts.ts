import {
  type QueryClient,
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type SeenPost, withEdit } from '@/domain/feed/post';
import type { Timeline } from '@/domain/feed/timeline';
import { SUBJECT } from '@/lib/services/outbox/parcel';
import type { RiderSession } from '@/lib/services/riderSession';
import { useSession } from '@/providers/contexts';

import { afterReadsToo, findRow, rewritePages } from './cachedPages';
import { useUnsent } from './useUnsent';

export const postKeys = {
  root: ['posts'] as const,
  timelines: () => [...postKeys.root, 'timeline'] as const,
  timeline: ({ kind, of }: Timeline) => [...postKeys.timelines(), kind, of] as const,
  one: (id: string) => [...postKeys.root, 'one', id] as const,
};

function rewriteInTimelines(
  client: QueryClient,
  id: string,
  change: Partial<SeenPost> | null,
): void {
  rewritePages<SeenPost>(client, postKeys.timelines(), (posts) =>
    posts.flatMap((post) => (post.id === id ? ((change && { ...post, ...change }) ?? []) : post)),
  );
}

/** Changes a post wherever it is shown. Null takes it away. */
export function rewritePost(
  client: QueryClient,
  id: string,
  change: Partial<SeenPost> | null,
): void {
  afterReadsToo(client, postKeys.root, () => {
    rewriteInTimelines(client, id, change);
    client.setQueryData<SeenPost | null>(
      postKeys.one(id),
      (post) => post && change && { ...post, ...change },
    );
  });
}

/** Gives every screen what one list has just read, so that no two show different counts. */
export function spreadPosts(client: QueryClient, read: readonly SeenPost[]): void {
  const byId = new Map(read.map((post) => [post.id, post]));
  rewritePages<SeenPost>(client, postKeys.timelines(), (posts) =>
    posts.map((post) => byId.get(post.id) ?? post),
  );
  for (const post of read) {
    client.setQueryData<SeenPost | null>(postKeys.one(post.id), (known) => known && post);
  }
}

function postQuery({ api, outbox }: RiderSession, client: QueryClient, id: string) {
  return queryOptions({
    queryKey: postKeys.one(id),
    async queryFn({ queryKey, signal }) {
      const read = await api.feed.post(id);
      // The count and the rider's own like are two reads, and a like under way can land between them.
      const liking = outbox.parcels.getState().some(({ subject }) => subject === SUBJECT.like(id));
      const known = liking ? client.getQueryData<SeenPost | null>(queryKey) : null;
      const post =
        read && known ? { ...read, liked: known.liked, likeCount: known.likeCount } : read;
      if (!signal.aborted) rewriteInTimelines(client, id, post);
      return post;
    },
    staleTime: 0,
  });
}

/** Shows a list's copy at once, and gives the lists what it then reads. Null if the post has gone. */
export function usePost(id: string): UseQueryResult<SeenPost | null> {
  const client = useQueryClient();
  return useQuery({
    ...postQuery(useSession(), client, id),
    initialData: () => findRow<SeenPost>(client, postKeys.timelines(), id),
    initialDataUpdatedAt: 0,
  });
}

/** Brings a post's counts up to date. One that no screen or list holds is not read. */
export function useRereadPost(): (id: string) => void {
  const session = useSession();
  const client = useQueryClient();
  return (id) => {
    const query = postQuery(session, client, id);
    const isOpen = client.getQueryCache().find({ queryKey: query.queryKey, type: 'active' });
    if (!isOpen && !findRow<SeenPost>(client, postKeys.timelines(), id)) return;
    // A read that is under way may be older than the change.
    void client.cancelQueries({ queryKey: query.queryKey }).then(() => client.prefetchQuery(query));
  };
}

/** The post with the rider's unsent like and edit already made. */
export function useWithUnsent(post: SeenPost): SeenPost {
  const [like] = useUnsent(
    'like',
    ({ content, failure }) => content.postId === post.id && !failure,
  );
  const [edit] = useUnsent('postEdit', ({ content }) => content.id === post.id);
  const liked = like?.content.liked ?? post.liked;
  const likeCount = post.likeCount + Number(liked) - Number(post.liked);
  return { ...(edit ? withEdit(post, edit.content) : post), liked, likeCount };
}
