import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import {
  current,
  move,
  noticeTitles,
  open,
  phone,
  recorder,
  ride,
  sleep,
  stand,
  startAndRide,
  upload,
  wait,
} from './story';

beforeEach(async () => {
  await open();
  await startAndRide(500);
});

describe('a forgotten ride', () => {
  test('asks after 5 minutes still, and riding on clears the question', async () => {
    await stand(299);
    expect([current()!.idle, noticeTitles()]).toEqual([false, []]);
    await stand(1);
    expect([current()!.idle, noticeTitles()]).toEqual([true, ['Still riding?']]);
    await ride(50);
    expect([current()!.idle, noticeTitles()]).toEqual([false, []]);
  });

  test('asks even when no fixes come', async () => {
    await wait(5 * MINUTE_MS);
    expect(current()).toMatchObject({ idle: true, signal: 'lost' });
  });

  test('takes back a question that a killed app left behind', async () => {
    await stand(300);
    const left = [...phone.notices];
    await ride(50);
    left.forEach(([id, notice]) => phone.notices.set(id, notice));
    await open();
    expect(noticeTitles()).toEqual([]);
  });

  test.each([
    ['standing', () => phone.deliver(move(7200, 0))],
    [
      'paused',
      () =>
        recorder()
          .pause()
          .then(() => phone.deliver(move(7200))),
    ],
    ['dead', () => Promise.resolve(sleep(3 * DAY_MS)).then(open)],
  ])('finishes at its last movement after 2 hours %s', async (_, forget) => {
    const endedAt = phone.now();
    await stand(60);
    await forget();
    await wait();
    expect(current()).toMatchObject({ status: 'finished', unattended: true });
    expect([phone.locating, noticeTitles()]).toEqual([false, ['Your ride ended by itself']]);
    expect(await upload()).toMatchObject({ endedAt, distanceKm: 0.5, durationS: 101 });
  });

  test('finishes at its last movement at 24 hours', async () => {
    for (let hour = 1; hour < 24; hour++) {
      sleep(HOUR_MS - MINUTE_MS);
      await phone.deliver(move(60));
    }
    const endedAt = phone.now();
    expect(current()!.status).toBe('recording');
    await phone.deliver(move(3600, 0));
    expect(current()!.status).toBe('finished');
    expect(await upload()).toMatchObject({ endedAt, outcome: 'counted' });
  });
});

describe.each([3 * SECOND_MS, MINUTE_MS, HOUR_MS, 400 * DAY_MS])('a clock set back %i ms', (ms) => {
  beforeEach(() => void (phone.clockErrorMs = -ms));

  test('takes nothing from a ride that is finished at once', async () => {
    expect(await upload()).toMatchObject({ distanceKm: 0.5, durationS: 101 });
  });

  test('does not stop the recording, even across restarts', async () => {
    await open();
    await ride(250);
    await open();
    await ride(250);
    const { distanceKm, durationS, flag } = await upload();
    expect([distanceKm, durationS, flag]).toEqual([
      expect.closeTo(1, 1),
      expect.closeTo(201, -1),
      null,
    ]);
  });

  test('leaves the age of the last position true', async () => {
    await ride(100);
    await wait(MINUTE_MS);
    const { progress, lastFix, signal } = current()!;
    const times = [progress.position!.at, progress.lastMovedAt, lastFix!.at];
    expect(times).toEqual(Array(3).fill(phone.now() - MINUTE_MS));
    expect(signal).toBe('lost');
  });
});

describe('a clock set forward', () => {
  test('by an hour looks like lost signal, and the ride goes on', async () => {
    phone.clockErrorMs = HOUR_MS;
    await ride(505);
    expect(noticeTitles()).toEqual([]);
    expect(await upload()).toMatchObject({ distanceKm: 1, flag: null });
  });

  test('by a day ends the ride with all that was ridden, and says so', async () => {
    phone.clockErrorMs = DAY_MS;
    await ride(5);
    expect(noticeTitles()).toEqual(['Your ride ended by itself']);
    expect(await upload()).toMatchObject({ distanceKm: 0.5, durationS: 101 });
  });
});
