import type { Query } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';

import { directId, type MessageSort, partnerIn } from '@/domain/chat/conversation';
import { collection } from '@/functions/src/core/documents';

import type { Habit, Stage } from '../stage';
import { sampleRider, say } from './talking';

const HOST = 'marisol_v';
const THINKS_MS = 2500;
const GREETING = 'Welcome to the flock! Ask me anything about riding here, or just give me a call.';

const ANSWERS: Record<MessageSort, readonly string[]> = {
  text: [
    'Hey! Just stopped at a light. Are you riding today?',
    'I’m out around the Loop most evenings. Look for me on the map.',
    'Sounds good. Send me a route if you have a favourite.',
  ],
  photo: ['Great shot! Where is that?'],
  route: ['Thanks, I’ll try that one at the weekend.'],
  listing: ['Yes, I still have it. You’re welcome to come and see it.'],
};

/** Acts, after a moment's thought, on each document that enters the query or changes in it. */
function onEach<Row>(
  queryOf: (stage: Stage) => Query<Row>,
  act: (stage: Stage, row: Row, id: string) => Promise<unknown>,
): Habit {
  return (stage) => {
    const complain = (error: unknown) => {
      if (!stage.stopping.aborted) console.error(`A sample rider did not answer. ${error}`);
    };
    const acting: Promise<unknown>[] = [];
    const stopListening = queryOf(stage).onSnapshot((found) => {
      for (const { doc } of found.docChanges().filter(({ type }) => type !== 'removed')) {
        const thought = sleep(THINKS_MS, null, { signal: stage.stopping });
        acting.push(thought.then(() => act(stage, doc.data(), doc.id)).catch(complain));
      }
    }, complain);
    return {
      async stop() {
        stopListening();
        await Promise.all(acting);
      },
    };
  };
}

export const greetNewcomers = onEach(
  ({ db }) => collection(db, 'users').where('createdAt', '>=', new Date()),
  async (stage, { status }, id) => {
    const host = stage.as(HOST);
    const chat = collection(stage.db, 'conversations').doc(directId(host.uid, id));
    if (status !== 'active' || sampleRider(stage, id) || (await chat.get()).exists) return;
    await say(host, chat.id, 'greeting', GREETING);
  },
);

export const answerMessages = onEach(
  ({ db }) => collection(db, 'conversations').where('lastMessageAt', '>=', Date.now()),
  async (stage, { id, last, messageCount }) => {
    if (!last?.senderId || sampleRider(stage, last.senderId)) return;
    const partner = sampleRider(stage, partnerIn(id, last.senderId));
    const answers = ANSWERS[last.sort];
    const answer = answers[Math.floor((messageCount - 1) / 2) % answers.length]!;
    if (partner) await say(partner, id, `answer-${messageCount}`, answer);
  },
);

/** The others let it ring, which shows a call running out. */
export const pickUpCalls = onEach(
  ({ as, db }) =>
    collection(db, 'calls').where('calleeId', '==', as(HOST).uid).where('state', '==', 'ringing'),
  ({ as }, { id }) => as(HOST).call('changeCall', { id, change: 'accept' }),
);
