import { doc, getDocFromServer } from 'firebase/firestore';
import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import type { Post } from '@/domain/feed/post';
import { findViewer } from '@/functions/src/core/viewer';
import { mayRead } from '@/functions/src/feed/audience';

import { adminApp } from '../support/backend';
import { access, block, post } from './documents';
import { isAllowed, mayList, setUpRules } from './harness';

const { projectId, clientOf, seed } = setUpRules();
const app = adminApp(projectId);
const db = getFirestore(app);

const POSTS: Record<string, Post> = {
  everyone: post('ann'),
  friends: post('ann', { audience: 'friends' }),
  clan: post('ann', { audience: 'clan', clanId: 'volts' }),
  noClan: post('ann', { audience: 'clan' }),
  hidden: post('ann', { hidden: true }),
  authorless: post('ann', { authorId: null }),
  authorlessForFriends: post('ann', { authorId: null, audience: 'friends' }),
};
const INSIDER = { friends: ['ann'], clanId: 'volts' };

beforeAll(() =>
  seed({
    ...Object.fromEntries(Object.entries(POSTS).map(([id, data]) => [`posts/${id}`, data])),
    'blocks/ann_unlisted': block('ann', 'unlisted'),
  }),
);
afterAll(() => deleteApp(app));

async function postsThat(pass: (id: string, post: Post) => Promise<boolean> | null) {
  const passed = await Promise.all(Object.entries(POSTS).map((entry) => pass(...entry)));
  return Object.keys(POSTS).filter((_, index) => passed[index]);
}

test.each([
  ['ann', {}, ['everyone', 'friends', 'clan', 'noClan', 'authorless']],
  ['stranger', {}, ['everyone', 'authorless']],
  ['outsider', { friends: ['bob'], clanId: 'amps' }, ['everyone', 'authorless']],
  ['friend', { friends: ['ann'] }, ['everyone', 'friends', 'authorless']],
  ['clanmate', { clanId: 'volts' }, ['everyone', 'clan', 'authorless']],
  ['blocker', { ...INSIDER, blocking: ['ann'] }, ['authorless']],
  ['blocked', { ...INSIDER, blockedBy: ['ann'] }, ['authorless']],
  ['unlisted', { ...INSIDER, unlistedBlockers: 1 }, ['authorless']],
  ['unpopular', { unlistedBlockers: 1 }, ['everyone', 'authorless']],
  ['hidden', { ...INSIDER, status: 'hidden' }, []],
])(
  'the server and the rules show "%s" the same posts and comments',
  async (uid, standing, shown) => {
    await seed({ [`access/${uid}`]: access(uid, standing) });
    const [client, viewer] = [clientOf(uid), await findViewer(db, uid)];

    expect({
      server: await postsThat((_, one) => viewer && mayRead(db, viewer, one)),
      rules: await postsThat((id) => isAllowed(getDocFromServer(doc(client, 'posts', id)))),
      comments: await postsThat((postId) => mayList(client, 'commentsOfPost', { postId })),
    }).toEqual({ server: shown, rules: shown, comments: shown });
  },
);
