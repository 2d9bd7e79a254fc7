import { collection } from '@/functions/src/core/documents';

import type { Sample } from '../stage';
import { sampleRider, say } from './talking';

const TALK = {
  meetup: [
    'Come charged. We roll ten minutes after the start time.',
    'What pace are we thinking? Mine tops out at 25.',
    'Easy pace, and we wait at every light.',
    'I’ll bring a pump and a spare tube.',
  ],
  clan: [
    'We’re not far off the top this week. Every commute counts!',
    'Taking the long way home tonight, then.',
    'Heads up: fresh gravel on the Halsted bike lane.',
  ],
};

/** Whoever joins a sample meetup or clan finds its chat under way. */
export const GROUP_TALK: Sample = {
  id: 'group-talk',
  async make(stage) {
    for (const chat of (await collection(stage.db, 'conversations').get()).docs) {
      const { id, kind, memberIds } = chat.data();
      const talkers = memberIds.flatMap((uid) => sampleRider(stage, uid) ?? []);
      if (kind === 'direct' || talkers.length < 2) continue;
      for (const [turn, text] of TALK[kind].entries())
        await say(talkers[turn % talkers.length]!, id, `sample-${turn}`, text);
    }
  },
};
