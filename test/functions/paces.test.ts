import { PACES } from '@/functions/src/core/paces';
import { sweepExpired } from '@/functions/src/jobs/sweepExpired';

import { answerTo, atOnce, type Onboarded, setUpServer, times } from './harness';
import { publish } from './posting';

const { server, db, pass, onboard } = setUpServer();

const counters = async () => (await db.collection('rateLimits').get()).docs;

test('a pace counts parallel calls, and holds one rider at one callable until the hour ends', async () => {
  const { most, windowMs } = PACES.seldom;
  const [ann, bob] = await Promise.all([onboard(), onboard()]);
  const act = ({ call }: Onboarded) =>
    answerTo(call('setPushToken', { token: 'a', active: false }));

  expect(await atOnce(20, () => act(ann))).toEqual(times(20, 'ok'));
  const [counter] = await counters();
  expect(counter?.get('used')).toBe(20);

  await counter?.ref.update({ used: most - 1 });
  expect([await act(ann), await act(ann)]).toEqual(['ok', 'rate_limited']);
  expect([await act(bob), await answerTo(publish(ann))]).toEqual(['ok', 'ok']);

  pass(windowMs);
  expect(await act(ann)).toBe('ok');
  await sweepExpired(db, server.clock.now());
  expect(await counters()).toHaveLength(1);
});
