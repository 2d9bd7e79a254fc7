import { MINUTE_MS } from '@/domain/time';
import { collection } from '@/functions/src/core/documents';

import { HANDLES } from '../looks';
import type { Sample, Stage } from '../stage';
import { postIdOf } from './posts';
import { type SamplePost, SCRIPT } from './script';

const BETWEEN_COMMENTS_MS = 7 * MINUTE_MS;

function fansOf({ by, likes }: SamplePost) {
  const next = HANDLES.indexOf(by) + 1;
  return [...HANDLES, ...HANDLES].slice(next, next + likes);
}

async function befriendReaders({ as }: Stage, post: SamplePost): Promise<void> {
  const author = as(post.by);
  for (const handle of [...fansOf(post), ...(post.threads ?? []).flat().map(([by]) => by)]) {
    await as(handle).call('changeTie', { riderId: author.uid, change: 'follow' });
    await author.call('changeTie', { riderId: as(handle).uid, change: 'follow' });
  }
}

async function discuss({ as, db }: Stage, post: SamplePost): Promise<void> {
  const postId = postIdOf(post);
  let { createdAt } = (await collection(db, 'posts').doc(postId).get()).data()!;
  for (const [thread, remarks] of (post.threads ?? []).entries()) {
    const idAt = (place: number) => `${postId}-${thread}-${place}`;
    for (const [place, [by, text]] of remarks.entries()) {
      const id = idAt(place);
      await as(by).call('addComment', { id, postId, parentId: place > 0 ? idAt(0) : null, text });
      createdAt += BETWEEN_COMMENTS_MS;
      await collection(db, 'comments').doc(id).update({ createdAt });
    }
  }
}

export const REACTIONS: readonly Sample[] = SCRIPT.map((post) => ({
  id: `reactions-${post.name}`,
  async make(stage) {
    if (post.audience === 'friends') await befriendReaders(stage, post);
    for (const fan of fansOf(post)) {
      await stage.as(fan).call('setLike', { postId: postIdOf(post), liked: true });
    }
    await discuss(stage, post);
  },
}));
