import * as fc from 'fast-check';

import { metresBetween } from '@/domain/geo/point';
import { displace } from '@/domain/ride/__tests__/route';
import { isKept } from '@/domain/ride/ride';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  current,
  finishAndSave,
  move,
  newPhone,
  open,
  parcels,
  phone,
  recorder,
  ride,
  rideKeys,
  sleep,
  stand,
  startAndRide,
  takeReportedErrors,
  upload,
  wait,
} from './story';

beforeEach(open);

const paths = () => current()!.trail.flat();
const longestStrokeM = () =>
  Math.max(...paths().flatMap((path) => path.slice(1).map((to, i) => metresBetween(path[i]!, to))));

test('a tram ride during a pause is neither counted nor drawn', async () => {
  await startAndRide(600);
  await recorder().pause();
  await ride(3000);
  await recorder().resume();
  await stand(1);
  await ride(400);
  expect(paths()).toHaveLength(2);
  expect(await upload()).toMatchObject({ distanceKm: 1, durationS: 202, line: { length: 2 } });
});

test('a ride that is too short cannot be saved, and discarding it leaves nothing', async () => {
  await startAndRide(100);
  expect((await finishAndSave()).verdict.outcome).toBe('too_short');
  expect(parcels()).toEqual([]);
  await recorder().discard();
  expect([current(), rideKeys(), phone.locating]).toEqual([null, [], false]);
});

test('double taps start and save one ride', async () => {
  await Promise.all([phone.session.startRide(), startAndRide(300)]);
  await Promise.all([
    recorder().finish(),
    recorder().finish(),
    recorder().save(),
    recorder().save(),
  ]);
  await wait();
  expect(phone.server().totals()).toMatchObject({ totalKm: 0.3, rideCount: 1 });
});

describe('location', () => {
  test('that will not start leaves no ride', async () => {
    phone.locationStuck = true;
    await expect(phone.session.startRide()).rejects.toThrow('Location refused');
    expect([current(), rideKeys()]).toEqual([null, []]);
    takeReportedErrors();
  });

  test('that would not stop is stopped at its next fix', async () => {
    await startAndRide(300);
    phone.locationStuck = true;
    await upload();
    expect(takeReportedErrors()).toEqual(['Error: Location refused']);
    phone.locationStuck = false;
    await stand(1);
    await wait();
    expect(phone.locating).toBe(false);
  });
});

describe('fixes', () => {
  test('count once when batches overlap, repeat and come unsorted', async () => {
    await startAndRide(0);
    const fixes = move(200);
    const batches = fixes.map((_, index) =>
      fixes.slice(Math.max(0, index - 9), index + 5).reverse(),
    );
    await Promise.all([...batches, fixes].map((batch) => phone.deliver(batch)));
    expect(await upload()).toMatchObject({ distanceKm: 1, flag: null });
  });

  test('that a later batch overtook are bridged', async () => {
    await startAndRide(300);
    const [early, late] = [move(20), move(20)];
    await phone.deliver(late);
    await phone.deliver(early);
    expect((await upload()).distanceKm).toBe(0.5);
  });

  test('from the cache, the future or nowhere change nothing', async () => {
    const cached = displace(move(1, 0)[0]!, 900);
    sleep(MINUTE_MS);
    await phone.session.startRide();
    const at = phone.now();
    await phone.deliver([cached, { ...cached, at: at + HOUR_MS }, { ...cached, at, lat: NaN }]);
    expect(current()).toMatchObject({ lastFix: null, signal: 'searching' });
    await startAndRide(500);
    expect((await upload()).distanceKm).toBe(0.5);
  });

  test.each(['pause', 'finish'] as const)('still on their way at %s count', async (stop) => {
    await startAndRide(300);
    const late = move(120);
    await Promise.all([recorder()[stop](), phone.deliver(late)]);
    await ride(300);
    expect(current()!.progress.speedKmh).toBe(0);
    expect((await upload()).distanceKm).toBe(0.9);
  });
});

describe('the trail', () => {
  test('ends at the rider after every fix, also when pulling away from a stop', async () => {
    await startAndRide(20);
    for (const speedMps of [5, 0, 2, 7]) {
      for (let second = 0; second < 30; second++) {
        await phone.deliver(move(1, speedMps, speedMps * 20));
        expect(metresBetween(paths().flat().at(-1)!, current()!.progress.position!)).toBe(0);
      }
    }
    expect(paths()).toHaveLength(1);
  });

  test.each([
    [
      'a pause',
      () =>
        recorder()
          .pause()
          .then(() => ride(500))
          .then(recorder().resume),
    ],
    ['a long loss of signal', () => move(200)],
    ['a gap too fast to bridge', () => phone.deliver(move(20, 16)).then(() => move(60, 21))],
  ])('never crosses %s', async (_, interrupt) => {
    await startAndRide(315);
    await interrupt();
    for (let second = 0; second < 40; second++) {
      await ride(5);
      expect(longestStrokeM()).toBeLessThan(50);
    }
    expect(paths()).toHaveLength(2);
  });
});

test('the server judges any story as the phone did', async () => {
  const events = {
    ride: () => phone.deliver(move(50, 6, 40)),
    speed: () => phone.deliver(move(15, 25)),
    stand: () => phone.deliver(move(30, 0)),
    loseSignal: () => move(100),
    pause: () => recorder().pause(),
    resume: () => recorder().resume(),
    restart: open,
    forget: () => sleep(1.5 * HOUR_MS),
    setClockBack: () => (phone.clockErrorMs -= 10 * MINUTE_MS),
    nudgeClockBack: () => (phone.clockErrorMs -= 3000),
    setClockForward: () => (phone.clockErrorMs += 10 * MINUTE_MS),
  };
  const anyEvent = fc.constantFrom(...(Object.keys(events) as (keyof typeof events)[]));
  await fc.assert(
    fc.asyncProperty(fc.array(anyEvent, { maxLength: 20, size: 'max' }), async (story) => {
      newPhone();
      await open();
      await startAndRide(250);
      for (const event of story) await events[event]();
      const { outcome, distanceKm } = await upload();
      expect(isKept(outcome) && distanceKm >= 0.25).toBe(true);
      expect(rideKeys()).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
