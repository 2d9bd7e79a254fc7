import { hangUpOn } from '../chat/calls';
import { collection } from '../core/documents';
import type { Server } from '../core/services';

/** Ends any call that the rider is in. */
export async function endCall(server: Server, riderId: string): Promise<void> {
  const { db } = server;
  const callId = (await collection(db, 'access').doc(riderId).get()).data()?.callId;
  const call = callId && (await collection(db, 'calls').doc(callId).get()).data();
  if (call) await hangUpOn(server, call.id, call.callerId, call.calleeId);
}
