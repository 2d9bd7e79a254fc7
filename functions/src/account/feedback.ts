import { spend } from '../core/allowances';
import type { Handler } from '../core/callable';
import { collection } from '../core/documents';
import { keyedHash } from '../core/keyedHash';
import { viewerOf } from '../core/viewer';

export const sendFeedback: Handler<'sendFeedback'> = async (server, { topic, message }, caller) => {
  const { db, clock } = server;
  const { uid: userId } = await viewerOf(db, caller);
  await spend(server, [{ limit: 'feedbackPerRider', holder: userId }]);

  // Named after what it says, so that a retry makes no second one.
  const ref = collection(db, 'feedback').doc(keyedHash(server, 'feedback', userId, topic, message));
  await ref.set({ id: ref.id, userId, topic, message, createdAt: clock.now() });
  return null;
};
