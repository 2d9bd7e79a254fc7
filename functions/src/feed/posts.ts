import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { type Post, saysNothing, withEdit } from '@/domain/feed/post';
import { cityTimeline, WORLD } from '@/domain/feed/timeline';
import { pathTo } from '@/domain/links';
import { excerptOf } from '@/domain/text';

import type { Handler } from '../core/callable';
import { collection, type Documents, ownedRef } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { type Actor, actorOf, viewerIn, viewerOf } from '../core/viewer';
import { queue } from '../errands/errand';
import { notify } from '../inbox/notify';
import { dropMedia, requireOwnMedia } from '../media/ownMedia';
import { readSource, shareFound } from '../routes/sources';
import { screenWords } from '../trust/moderation/wordList';
import { whoMayHear } from './audience';
import { findMentions, idsOf } from './mentions';
import { addEntry } from './timelines';

const UNTOUCHED = { likeCount: 0, commentCount: 0, hidden: false, editedAt: null } as const;
export const NO_CONTENT = {
  text: '',
  mentions: [],
  media: [],
  track: null,
  routeName: null,
} as const;

export const mentionNewsId = (postId: string): string => `mention-${postId}`;

async function tellMentioned(
  server: Server,
  transaction: Transaction,
  actor: Actor,
  post: Post,
  toldBefore: readonly string[] = [],
): Promise<void> {
  const id = mentionNewsId(post.id);
  const mentioned = idsOf(post.mentions);
  for (const riderId of toldBefore.filter((told) => !mentioned.includes(told))) {
    transaction.delete(ownedRef(server.db, 'notifications', riderId, id));
  }

  const fresh = mentioned.filter((riderId) => !toldBefore.includes(riderId));
  const about = { actor, link: pathTo('posts', post.id), detail: excerptOf(post.text) };
  for (const riderId of await whoMayHear(server.db, actor, post, fresh)) {
    notify(server, transaction, riderId, { id, kind: 'mention', ...about });
  }
}

export const publishPost: Handler<'publishPost'> = async (server, input, caller) => {
  const { db, clock } = server;
  const { track: source, ...written } = input;
  const actor = await actorOf(db, caller);
  const { uid: authorId } = actor;
  requireOwnMedia(server, authorId, written.media);
  const mentions = await findMentions(db, actor, written.text);
  const ref = collection(db, 'posts').doc(written.id);

  return db.runTransaction(async (transaction) => {
    // Held, or the post could appear just after its author's others have been hidden.
    await viewerIn(db, transaction, caller);
    const earlier = (await transaction.get(ref)).data();
    if (earlier && earlier.authorId !== authorId) throw refusal('invalid_input', 'The id is taken');
    // A deletion that overtook the post knew nothing of its files.
    if (earlier?.deleted) dropMedia(server, transaction, written.media);
    if (earlier) return { post: earlier.hidden ? null : earlier };

    const clanId = written.audience === 'clan' ? actor.access.clanId : null;
    if (written.audience === 'clan' && !clanId) throw refusal('not_in_clan');
    const found = source && (await readSource(server, transaction, actor, source));
    const track = found && (await shareFound(server, transaction, authorId, found));
    const known = { authorId, mentions, track, routeName: found?.name ?? null, clanId };
    const post = { ...written, ...known, ...UNTOUCHED, createdAt: clock.now() };

    transaction.create(ref, post);
    addEntry(db, transaction, { kind: 'home', of: authorId }, post);
    if (post.audience === 'everyone') {
      addEntry(db, transaction, cityTimeline(actor.profile.homeCity.id), post);
      addEntry(db, transaction, WORLD, post);
    }
    queue(server, transaction, 'fanOut', { postId: post.id, after: null });
    screenWords(server, transaction, 'post', post);
    await tellMentioned(server, transaction, actor, post);
    return { post };
  });
};

export const editPost: Handler<'editPost'> = async (server, { id, text, alts }, caller) => {
  const { db, clock } = server;
  const actor = await actorOf(db, caller);
  const mentions = await findMentions(db, actor, text);
  const ref = collection(db, 'posts').doc(id);

  return db.runTransaction(async (transaction) => {
    const before = (await transaction.get(ref)).data();
    if (before?.authorId !== actor.uid || before.hidden) throw refusal('gone');
    const edited = withEdit(before, { text, alts });
    if (saysNothing(edited)) throw refusal('invalid_input', 'The post would be empty');
    if (isDeepStrictEqual(edited, before)) return { post: before };

    const post = { ...edited, mentions, editedAt: clock.now() };
    transaction.set(ref, post);
    screenWords(server, transaction, 'post', post);
    await tellMentioned(server, transaction, actor, post, idsOf(before.mentions));
    return { post };
  });
};

export const deletePost: Handler<'deletePost'> = async (server, { id }, caller) => {
  const { db } = server;
  const { uid: authorId } = await viewerOf(db, caller);
  const ref = collection(db, 'posts').doc(id);

  await db.runTransaction(async (transaction) => {
    const post = (await transaction.get(ref)).data();
    if (post && post.authorId !== authorId) throw refusal('gone');
    if (post?.deleted) return;

    const nowhere = { audience: 'clan', clanId: null, createdAt: 0 } as const;
    const stone: Documents['posts'] = { id, authorId, ...NO_CONTENT, ...UNTOUCHED, ...nowhere };
    transaction.set(ref, { ...stone, hidden: true, deleted: true });
    if (!post) return;
    dropMedia(server, transaction, post.media);
    queue(server, transaction, 'clearPost', { postId: id });
  });
  return null;
};
