import type { Firestore } from 'firebase-admin/firestore';

import { directId, groupId } from '@/domain/chat/conversation';
import { travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import type { Media } from '@/domain/media/media';
import { messageTarget } from '@/domain/social/report';

import { newAuthenticator } from './authenticator';
import { clanChatOf, ring, say } from './chatting';
import type { Onboarded } from './harness';
import { appear, decide, flag, offer, organise, targetOf } from './moderating';
import { befriend, commentOn, like, publish, rideOf, save, tie } from './posting';
import { START } from './uploads';

export interface Life {
  readonly db: Firestore;
  /** Whose life it is. She and `moderator` have the role. */
  readonly ann: Onboarded & { email: string };
  readonly others: Record<'bob' | 'cat' | 'dan' | 'moderator', Onboarded>;
  uploadBy(rider: Onboarded): Promise<Media>;
}

/** Only Ann is ever near `START`. */
const ELSEWHERE = { lat: -33.9, lng: 18.4 };

async function liveAlone({ db, ann, uploadBy }: Life) {
  const { uid, email, call } = ann;
  await call('requestSignInCode', { email });
  await call('updateProfile', { avatar: await uploadBy(ann), displayName: 'Annabel Leaving' });
  await db.doc(`preferences/${uid}`).update({ worldSharing: 'everyone' });
  const corners = [0, 120, 240].map((bearing) => travel(START, bearing, 200));
  await call('saveArea', { id: 'home', name: 'Home', outline: encodePath(corners) });
  const scooter = { id: 'one', make: 'Volt', model: 'S', year: null, mods: [], startKm: 0 };
  await call('saveScooter', { ...scooter, photos: [await uploadBy(ann)] });
  await offer(ann, await uploadBy(ann));
  await call('setPushToken', { token: 'phone', active: true });
  await call('sendFeedback', { topic: 'question', message: `Write to ${email}` });
  await call('addPasskey', newAuthenticator().create(await call('beginPasskey', {})));
  await call('beginPasskey', {});
}

async function post({ ann, others: { bob, cat, moderator }, uploadBy }: Life) {
  await befriend(ann, bob);
  const ride = await rideOf(ann);
  const { id: routeId, name } = await save(ann, ride);
  await ann.call('changeRoute', { id: routeId, name, visibility: 'public' });
  const hers = await publish(ann, { text: 'Her words', track: ride, media: [await uploadBy(ann)] });
  await ann.call('deletePost', { id: (await publish(ann)).id });
  await commentOn(hers, bob);

  const copy = await save(bob, { kind: 'post', id: hers.id });
  const text = `With @${ann.handle.toUpperCase()} and @${cat.handle}`;
  const his = await publish(bob, { text, track: { kind: 'route', id: copy.id } });
  await say(bob, directId(bob.uid, cat.uid), { routeId: copy.id });
  await like(his, ann);
  const remark = await commentOn(his, ann, { text: 'Her words' });
  await commentOn(his, cat, { text });

  await flag(ann, targetOf('post', his), `I am @${ann.handle}`);
  for (const author of [ann, bob]) {
    const target = targetOf('comment', await commentOn(his, author, { text }));
    await flag(cat, target);
    await decide(author === ann ? moderator : ann, 'hide', target);
  }
  await flag(cat, targetOf('rider', { id: ann.uid }), `It is @${ann.handle}`);
  await decide(moderator, 'dismiss', targetOf('rider', { id: ann.uid }), `@${ann.handle} is fine`);
  return { hers, his, remark, routeId };
}

async function gather({ db, ann, others: { bob, cat, dan }, uploadBy }: Life, routeId: string) {
  const looks = { name: 'Old Owls', tag: 'OLD', emblem: await uploadBy(ann) };
  const former = await clanChatOf(ann, dan);
  await ann.call('saveClan', { id: former.clanId, ...looks });
  await ann.call('dropMember', { clanId: former.clanId, riderId: ann.uid });
  await flag(cat, targetOf('clan', { id: former.clanId }));
  await ann.call('proposeMember', { clanId: former.clanId, riderId: ann.uid });
  const request = await db.doc(`clanRequests/${former.clanId}_${ann.uid}`).get();
  const clan = await clanChatOf(ann, bob, cat);
  // Founding a clan has ended it.
  await request.ref.set(request.data()!);
  await say(ann, clan.id, { text: 'Her message', photo: await uploadBy(ann), routeId });

  const organised = await organise(ann, { place: travel(START, 0, 1000), savedRouteId: routeId });
  await bob.call('joinMeetup', { id: organised.id });
  const [attended, barred] = [
    await organise(bob, { place: ELSEWHERE }),
    await organise(cat, { place: ELSEWHERE }),
  ];
  for (const { id } of [attended, barred]) {
    await ann.call('joinMeetup', { id });
    await say(ann, groupId('meetup', id), { text: 'Her message' });
  }
  await cat.call('removeAttendee', { id: barred.id, riderId: ann.uid });
  await db.doc(`groupRides/${attended.id}`).set({});
  return { clanId: clan.clanId, organised, attended };
}

async function talk({ ann, others: { bob, dan, moderator }, uploadBy }: Life) {
  const chat = directId(ann.uid, bob.uid);
  await flag(bob, messageTarget(await say(ann, chat, { text: 'Her message' })));
  await say(bob, chat, { photo: await uploadBy(bob) });
  const threat = messageTarget(
    await say(bob, chat, { text: 'A threat', photo: await uploadBy(bob) }),
  );
  await flag(ann, threat);
  await decide(moderator, 'hide', threat);
  await ring(ann, bob);
  await ring(bob, ann);
  await tie(ann, 'block', dan);
  await tie(dan, 'block', ann);
}

/** Has Ann do, and have done to her, all that the app allows. */
export async function liveFully(life: Life) {
  await liveAlone(life);
  const posted = await post(life);
  const gathered = await gather(life, posted.routeId);
  await talk(life);
  await appear(life.db, life.ann);
  return { ...posted, ...gathered };
}
