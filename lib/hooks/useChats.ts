import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { unreadIn, withLatest, withMark } from '@/domain/chat/chatList';
import { type Conversation, partnerIn, type ReadMarks } from '@/domain/chat/conversation';
import { keepWatching } from '@/lib/utils/keepWatching';
import { useSession } from '@/providers/contexts';

import type { Pages } from './cachedPages';
import { useIsInFront } from './useIsOnScreen';
import { noteChanges } from './useLiveChanges';
import { type Paged, usePages } from './usePages';
import { useShutOutAmong } from './useShutOutAmong';
import { useUnsent } from './useUnsent';

export const chatKeys = {
  root: ['chats'] as const,
  list: () => [...chatKeys.root, 'list'] as const,
  marks: () => [...chatKeys.root, 'marks'] as const,
  messages: (id: string) => [...chatKeys.root, id, 'messages'] as const,
  changes: (id: string) => [...chatKeys.root, id, 'changes'] as const,
};

export interface ListedChat extends Conversation {
  readonly unread: number;
}

/** Keeps the list of chats and the read marks up to date while the app is in front. */
export function useLiveChats(): void {
  const { api, outbox } = useSession();
  const client = useQueryClient();
  const inFront = useIsInFront();

  useEffect(() => {
    if (!inFront) return undefined;
    const stops = [
      api.chat.watchReadMarks((marks) => client.setQueryData(chatKeys.marks(), marks ?? {})),
      keepWatching(api.chat.watchLatest, (latest) => {
        if (!latest) return;
        client.setQueryData<Pages<Conversation>>(chatKeys.list(), (loaded) => {
          const pages = withLatest(loaded?.pages ?? [], latest);
          return { pages, pageParams: loaded?.pageParams.slice(0, pages.length) ?? [null] };
        });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [api, client, inFront]);

  useEffect(
    () =>
      outbox.onArrival({
        message: ({ conversationId }, { message }) =>
          noteChanges(client, chatKeys.changes(conversationId), [message]),
        chatRead: (mark) =>
          client.setQueryData<ReadMarks>(chatKeys.marks(), (all) => all && withMark(all, mark)),
      }),
    [client, outbox],
  );
}

/** Nothing counts as unread until the marks are known. */
export function useUnreadIn(): (chat: Conversation) => number {
  const { data: stored } = useQuery<ReadMarks>({
    queryKey: chatKeys.marks(),
    queryFn: skipToken,
    meta: { own: true },
  });
  const unsent = useUnsent('chatRead').map(({ content }) => content);
  const marks = stored && unsent.reduce<ReadMarks>(withMark, stored);
  return (chat) => (marks ? unreadIn(chat, marks) : 0);
}

/** The listener brings the first page, so only the list itself needs to be `reading`. */
export function useChatPages({ reading = false }: { reading?: boolean } = {}): Paged<Conversation> {
  const options = { staleTime: Infinity, enabled: reading, own: true };
  return usePages(chatKeys.list(), useSession().api.chat.conversations, options);
}

/** Leaves out the chats, and in a group the last words, of riders who are shut out. */
export function useChats(options?: { reading?: boolean }): Paged<ListedChat> {
  const { riderId } = useSession();
  const paged = useChatPages(options);
  const unreadOf = useUnreadIn();
  // The badge alone needs no profile but of those who have written something new.
  const counted = paged.rows.filter((chat) => options?.reading || unreadOf(chat) > 0);
  const isShutOut = useShutOutAmong(counted.map(({ id }) => partnerIn(id, riderId)));
  const quoting = paged.rows.filter(({ kind }) => options?.reading && kind !== 'direct');
  const isSilenced = useShutOutAmong(
    quoting.map(({ last }) => last?.senderId),
    { wary: true },
  );
  const rows = paged.rows
    .filter(({ id }) => !isShutOut(partnerIn(id, riderId)))
    .map((chat) => ({
      ...chat,
      last: isSilenced(chat.last?.senderId) ? null : chat.last,
      unread: unreadOf(chat),
    }));
  return { ...paged, rows };
}

export function useUnreadMessages(): number {
  return useChats().rows.reduce((sum, { unread }) => sum + unread, 0);
}
