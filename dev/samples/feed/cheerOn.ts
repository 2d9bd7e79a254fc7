import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Post } from '@/domain/feed/post';
import { collection } from '@/functions/src/core/documents';
import { findViewer } from '@/functions/src/core/viewer';
import { mayRead } from '@/functions/src/feed/audience';

import { HANDLES } from '../looks';
import type { Habit, Stage } from '../stage';

const FANS = 3;
const BETWEEN_FANS_MS = 3000;

const CHEERS = {
  track: ['Good line. I’m trying that one this weekend.', 'How was the pavement along there?'],
  media: ['Love this. Where was it?', 'Well, now I want to go out and ride.'],
  words: ['Good to have you in the flock!', 'Wave if you see me out there 👋'],
};

function cheerFor({ track, media }: Post): string {
  const cheers = CHEERS[track ? 'track' : media.length > 0 ? 'media' : 'words'];
  return cheers[randomInt(cheers.length)]!;
}

async function cheer({ as, db, stopping }: Stage, post: Post): Promise<void> {
  const postId = post.id;
  const first = randomInt(HANDLES.length);
  let fans = 0;
  for (const fan of [...HANDLES.slice(first), ...HANDLES.slice(0, first)].map(as)) {
    const viewer = await findViewer(db, fan.uid);
    if (!viewer || !(await mayRead(db, viewer, post))) continue;

    await sleep(BETWEEN_FANS_MS, null, { signal: stopping });
    if ((await collection(db, 'posts').doc(postId).get()).data()?.hidden) return;
    await fan.call('setLike', { postId, liked: true });
    if (++fans === 1) {
      await fan.call('addComment', {
        id: randomUUID(),
        postId,
        parentId: null,
        text: cheerFor(post),
      });
    }
    if (fans === FANS) return;
  }
}

/** A few of the sample riders who may read a real rider's new post like it, and one comments. */
export const cheerOn: Habit = (stage) => {
  const { as, db, stopping } = stage;
  const complain = (error: unknown) => {
    if (!stopping.aborted) console.error(`A post was not cheered. ${error}`);
  };
  const cheering: Promise<void>[] = [];
  const stopListening = collection(db, 'posts')
    .where('createdAt', '>=', Date.now())
    .onSnapshot((posts) => {
      for (const { type, doc } of posts.docChanges()) {
        const post = doc.data();
        const isSample = HANDLES.some((handle) => as(handle).uid === post.authorId);
        if (type === 'added' && !isSample) cheering.push(cheer(stage, post).catch(complain));
      }
    }, complain);

  return {
    async stop() {
      stopListening();
      await Promise.all(cheering);
    },
  };
};
