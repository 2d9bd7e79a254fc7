import { useEffect, useState } from 'react';

import type { Conversation, Message } from '@/domain/chat/conversation';
import { messageSubject, readSubject } from '@/lib/services/chat/parcels';
import type { Content, Parcel } from '@/lib/services/outbox/parcel';
import { reportError } from '@/lib/utils/reportError';
import { useServices, useSession } from '@/providers/contexts';

import { chatKeys, useChatPages, useUnreadIn } from './useChats';
import { useIsOnScreen } from './useIsOnScreen';
import { standing, useLiveChanges } from './useLiveChanges';
import { type Paged, usePages } from './usePages';
import { usePrefetchRiders } from './useRiders';
import { useShutOutAmong } from './useShutOutAmong';
import { useSend, useUnsent } from './useUnsent';

export interface ShownMessage extends Message {
  readonly unsent?: Parcel;
}

type Written = Partial<Omit<Content<'message'>, 'id' | 'conversationId'>>;

const BLANK = { text: '', photo: null, routeId: null, listingId: null } as const;
/** Comes after all that the server has, and gives way to the server's own copy. */
const NOT_YET_STORED = { removed: false, createdAt: Number.MAX_SAFE_INTEGER, changedAt: 0 };

/** Null for a group that the rider is not in, and for a direct chat before its first message. */
export function useConversation(id: string): Conversation | null | undefined {
  const { api } = useSession();
  const onScreen = useIsOnScreen();
  const listed = useChatPages().rows.find((chat) => chat.id === id);
  const [heard, setHeard] = useState<Conversation | null>();
  useEffect(
    () => (onScreen ? api.chat.watchConversation(id, setHeard) : undefined),
    [api, id, onScreen],
  );
  return heard === undefined ? listed : heard;
}

/** Oldest first, with the rider's unsent ones at the end. */
export function useMessages(id: string): Paged<ShownMessage> {
  const { api, riderId } = useSession();
  const prefetchRiders = usePrefetchRiders();
  const paged = usePages(
    chatKeys.messages(id),
    async (after) => {
      const page = await api.chat.messages(id, after);
      await prefetchRiders(page.rows.map(({ senderId }) => senderId));
      return page;
    },
    { staleTime: 0 },
  );
  const live = useLiveChanges(chatKeys.changes(id), paged, (since, watcher) =>
    api.chat.watchMessages(id, since, watcher),
  );
  const written = useUnsent('message', ({ content }) => content.conversationId === id).map(
    (unsent) => ({ ...unsent.content, ...NOT_YET_STORED, senderId: riderId, unsent }),
  );
  const all = standing<ShownMessage>([...paged.rows, ...live, ...written]);
  const senderIds = all.map(({ senderId }) => senderId);
  const isShutOut = useShutOutAmong(senderIds, { wary: true });
  return { ...paged, rows: all.filter(({ senderId }) => !isShutOut(senderId)) };
}

/** Marks a chat as read while its newest messages are on screen. A stale copy of it marks nothing. */
export function useMarkedRead(
  chat: Conversation | null | undefined,
  { query, rows }: Paged<ShownMessage>,
): void {
  const { outbox } = useSession();
  const unreadOf = useUnreadIn();
  const isCurrent =
    (query.isSuccess && query.isFetchedAfterMount) || rows.some(({ id }) => id === chat?.last?.id);
  const isDue = useIsOnScreen() && isCurrent && chat && unreadOf(chat) > 0;
  const conversationId = isDue ? chat.id : null;
  const messageCount = chat?.messageCount ?? 0;

  useEffect(() => {
    if (!conversationId) return;
    const mark = { conversationId, messageCount };
    outbox.post(readSubject(conversationId), 'chatRead', mark).catch(reportError);
  }, [conversationId, messageCount, outbox]);
}

/** Resolves with whether the message is safely in the outbox. */
export function useSendMessage(conversationId: string): (written: Written) => Promise<boolean> {
  const { random } = useServices();
  const send = useSend();
  return (written) => {
    const id = random.id();
    return send(messageSubject(id), 'message', { ...BLANK, ...written, id, conversationId });
  };
}
