import type { CHAT_INPUTS } from '@/domain/chat/callables';

import type { Handlers } from '../core/callable';
import { changeCall, startCall } from './calls';
import { markChatRead } from './conversations';
import { sendMessage } from './messages';

export const CHAT_HANDLERS: Pick<Handlers, keyof typeof CHAT_INPUTS> = {
  sendMessage: [sendMessage, 'constantly'],
  markChatRead: [markChatRead, 'constantly'],
  startCall: [startCall, 'seldom'],
  changeCall: [changeCall, 'often'],
};
