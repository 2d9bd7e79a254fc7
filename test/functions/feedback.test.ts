import { FEEDBACK_LIMITS } from '@/domain/account/feedback';

import { uniqueName } from '../support/backend';
import { answerTo, inTurn, setUpServer, times } from './harness';

const { server, onboard, find, pass } = setUpServer();

test('feedback is stored as it was typed, and once however often it is sent', async () => {
  const feedback = { topic: 'idea', message: '<b>"Night" rides</b>\n& more' } as const;
  for (const { uid, call } of [await onboard(), await onboard()]) {
    await inTurn(2, () => call('sendFeedback', feedback));
    expect(await find('feedback', 'userId', uid)).toEqual([
      { ...feedback, id: expect.any(String), userId: uid, createdAt: server.clock.now() },
    ]);
  }
  expect(await find('feedback', 'message', feedback.message)).toHaveLength(2);
});

test('a rider can send only so much in a day', async () => {
  const { most, windowMs } = FEEDBACK_LIMITS.perRider;
  const { call } = await onboard();
  const send = () => answerTo(call('sendFeedback', { topic: 'question', message: uniqueName() }));
  expect(await inTurn(most + 1, send)).toEqual([...times(most, 'ok'), 'rate_limited']);
  pass(windowMs);
  expect(await send()).toBe('ok');
});
