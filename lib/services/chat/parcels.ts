import { mediaIn } from '@/domain/media/media';
import type { RiderApi } from '@/lib/api';

import type { MediaShelf } from '../media/shelf';
import { type Carrying, type Couriers, SUBJECT } from '../outbox/parcel';

export interface ChatKinds {
  message: Carrying<'sendMessage'>;
  chatRead: Carrying<'markChatRead'>;
}

export const messageSubject = (id: string): string => `message/${id}`;
export const readSubject = (conversationId: string): string => `chatRead/${conversationId}`;

export function chatCouriers(
  { chat }: RiderApi,
  shelf: MediaShelf,
): Pick<Couriers, keyof ChatKinds> {
  return {
    message: {
      thread: ({ conversationId }) => `chat/${conversationId}`,
      hasAudience: true,
      sharesLine: ({ routeId }) => Boolean(routeId),
      // A mark that came after the message would leave it out, and so count it as unread.
      needs: ({ conversationId, routeId }) => [
        readSubject(conversationId),
        ...(routeId ? [SUBJECT.route(routeId)] : []),
      ],
      media: ({ photo }) => mediaIn(photo),
      async send(message, sending) {
        const [photo = null] = await shelf.upload(mediaIn(message.photo), sending);
        return chat.sendMessage({ ...message, photo });
      },
    },
    chatRead: {
      thread: ({ conversationId }) => readSubject(conversationId),
      send: (mark) => chat.markChatRead(mark),
    },
  };
}
