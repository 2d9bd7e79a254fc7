import type { Transaction } from 'firebase-admin/firestore';

import { afterChange, afterExpiry, type Call, CALL_LIMITS, isOpen } from '@/domain/chat/call';
import { directId } from '@/domain/chat/conversation';
import { pathTo } from '@/domain/links';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { requireActive } from '../core/caller';
import { collection, ownedRef, PATIENT, readAll } from '../core/documents';
import { forEachDue } from '../core/pages';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { viewerOf } from '../core/viewer';
import { queue, type Runner } from '../errands/errand';
import { notify } from '../inbox/notify';
import { requireReachable } from './messages';

/** The callee's one notification rings, then says "missed" or goes. It reads before it writes. */
async function store(
  server: Server,
  transaction: Transaction,
  call: Call,
  before?: Call,
): Promise<void> {
  const { db } = server;
  const { id, callerId: uid, calleeId, state } = call;
  const newsId = `call-${id}`;
  if (state === 'ringing' || state === 'missed' || state === 'busy') {
    const [profile] = await readAll(transaction, collection(db, 'users').doc(uid));
    const kind = state === 'ringing' ? 'call' : 'missedCall';
    const link = pathTo('chats', call.conversationId);
    if (profile)
      notify(server, transaction, calleeId, { id: newsId, kind, link, actor: { uid, profile } });
  } else if (before?.state === 'ringing') {
    transaction.delete(ownedRef(db, 'notifications', calleeId, newsId));
  }
  transaction.set(collection(db, 'calls').doc(id), call);
}

function revise(server: Server, id: string, next: (call: Call) => Call): Promise<Call | undefined> {
  return server.db.runTransaction(async (transaction) => {
    const [before] = await readAll(transaction, collection(server.db, 'calls').doc(id));
    const call = before && next(before);
    if (call && call !== before) await store(server, transaction, call, before);
    return call;
  }, PATIENT);
}

export const startCall: Handler<'startCall'> = async (server, { id, calleeId }, caller) => {
  const { db, clock } = server;
  const { uid: callerId, access } = await viewerOf(db, caller);
  // A rider who dials has left their last call, though their app may have died before saying so.
  if (access.callId && access.callId !== id) {
    await revise(server, access.callId, (last) =>
      afterChange(last, 'hangUp', callerId, clock.now()),
    );
  }

  const [ownRef, theirRef] = [
    collection(db, 'access').doc(callerId),
    collection(db, 'access').doc(calleeId),
  ];
  return db.runTransaction(async (transaction) => {
    const [earlier, theirs, own] = await readAll(
      transaction,
      collection(db, 'calls').doc(id),
      theirRef,
      ownRef,
    );
    if (earlier && earlier.callerId !== callerId) throw refusal('invalid_input', 'The id is taken');
    if (earlier) return { call: earlier };
    // Asked here, so that a block either stops the call or finds it to hang up.
    await requireReachable(db, { uid: callerId, access: requireActive(own) }, calleeId);

    const now = clock.now();
    const [theirCall] = theirs?.callId
      ? await readAll(transaction, collection(db, 'calls').doc(theirs.callId))
      : [];
    const dialled = {
      id,
      conversationId: directId(callerId, calleeId),
      callerId,
      calleeId,
      startedAt: now,
      answeredAt: null,
    };
    const call: Call = isOpen(theirCall, now)
      ? { ...dialled, state: 'busy', endedAt: now, expiresAt: null }
      : { ...dialled, state: 'ringing', endedAt: null, expiresAt: now + CALL_LIMITS.ringsMs };

    await store(server, transaction, call);
    if (call.expiresAt !== null) {
      transaction.update(ownRef, { callId: id }).update(theirRef, { callId: id });
      queue(server, transaction, 'expireCall', { callId: id, at: call.expiresAt }, call.expiresAt);
    }
    return { call };
  }, PATIENT);
};

export const changeCall: Handler<'changeCall'> = async (server, { id, change }, caller) => {
  const { uid } = await viewerOf(server.db, caller);
  const isIn = (call: Call): boolean => call.callerId === uid || call.calleeId === uid;
  const call = await revise(server, id, (one) =>
    isIn(one) ? afterChange(one, change, uid, server.clock.now()) : one,
  );
  if (!call || !isIn(call)) throw refusal('gone');
  return { call };
};

/** After a block, which stops a call under way too. */
export async function hangUpOn(
  server: Server,
  callId: string,
  uid: string,
  otherId: string,
): Promise<void> {
  await revise(server, callId, (call) =>
    call.conversationId === directId(uid, otherId)
      ? afterChange(call, 'hangUp', call.calleeId, server.clock.now())
      : call,
  );
}

/** A timer may fire a moment early, so the errand goes by the time that it was set for. */
export const expireCall: Runner<'expireCall'> = async (server, { callId, at }) => {
  await revise(server, callId, (call) => afterExpiry(call, at));
};

export function expireCalls(server: Server): Promise<void> {
  const at = server.clock.now();
  return forEachDue(buildQuery(server.db, 'expiredCalls', { expiresAt: at }), ({ id }) =>
    expireCall(server, { callId: id, at }),
  );
}
