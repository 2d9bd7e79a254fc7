import type { Fix } from '@/domain/ride/fix';
import { HOUR_MS } from '@/domain/time';

import {
  current,
  move,
  newPhone,
  noticeTitles,
  open,
  phone,
  recorder,
  ride,
  rideKeys,
  sleep,
  stand,
  startAndRide,
  upload,
  wait,
} from './story';

test('a ride killed at 1.5 km is offered back an hour later, without the hour', async () => {
  await open();
  await startAndRide(1500);
  phone.kill();
  const cached = move(1);
  sleep(HOUR_MS);
  await open();
  await phone.deliver([...cached, ...move(1, 0)]);
  expect(current()).toMatchObject({
    status: 'paused',
    elapsedS: 301,
    progress: { distanceM: expect.closeTo(1500, 0) },
  });
  expect(noticeTitles()).toEqual(['Your ride was interrupted']);

  await recorder().resume();
  await stand(1);
  await ride(500);
  expect(await upload()).toMatchObject({ distanceKm: 2, durationS: 402 });
});

describe('a wake in the background, with no screen and no word from the sign-in service,', () => {
  beforeEach(async () => {
    await open();
    await startAndRide(500);
    phone.kill();
  });

  test('has stored its fixes by the time that its task ends', async () => {
    const fixes = move(20);
    phone.launch();
    await phone.deliver(fixes);
    await open();
    expect(await upload()).toMatchObject({ distanceKm: 0.6, line: { length: 1 } });
  });

  test('goes on recording if late fixes cover all the time that the app was dead', async () => {
    const fixes = move(600);
    phone.launch();
    await phone.deliver(fixes);
    await ride(100);
    expect([current()!.status, noticeTitles()]).toEqual(['recording', []]);
    expect(current()!.trail.flat()).toHaveLength(1);
    expect(await upload()).toMatchObject({ distanceKm: 3.6, durationS: 721 });
  });

  test('switches location off if the ride is over', async () => {
    await open();
    await upload();
    phone.locating = true;
    phone.launch();
    await stand(1);
    expect([phone.locating, rideKeys()]).toEqual([false, []]);
  });
});

/** Like a rider, it reopens a killed app and repeats the step that was cut short. */
async function tellStory(fatalWrite: number) {
  newPhone();
  phone.fatalWrite = fatalWrite;
  let shownM = 0;
  let kills = 0;

  async function step(act: () => Promise<unknown>) {
    void act();
    await wait();
    if (!phone.alive) {
      kills++;
      await open();
      expect(current()?.progress.distanceM ?? shownM).toBeGreaterThanOrEqual(shownM);
      await act();
      await wait();
    }
    shownM = current()?.progress.distanceM ?? 0;
  }
  const deliver = (fixes: Fix[]) => step(() => phone.deliver(fixes));

  await step(open);
  await step(() => phone.session.startRide());
  // Single fixes, one that fills a page, and a batch that spans several.
  for (const seconds of [1, 1, 117, 1, 1, 300]) await deliver(move(seconds));
  await step(() => recorder().pause());
  await deliver(move(100));
  await step(() => recorder().resume());
  for (const seconds of [1, 80, 1]) await deliver(move(seconds, 5, 90));
  await step(() => recorder().finish());
  await step(() => recorder().save());

  const rides = [...phone.server().rides.values()];
  return {
    kills,
    rides: rides.map(({ distanceKm, durationS, line }) => ({ distanceKm, durationS, line })),
    left: [current(), rideKeys(), phone.locating, noticeTitles()],
  };
}

test('a kill at any write loses, doubles and orphans nothing', async () => {
  const unbroken = await tellStory(Infinity);
  expect(unbroken).toMatchObject({
    rides: [{ distanceKm: 2.505, durationS: 503 }],
    left: [null, [], false, []],
  });
  const { writes } = phone;
  expect(writes).toBeGreaterThan(20);
  for (let write = 1; write <= writes; write++) {
    expect({ write, ...(await tellStory(write)) }).toEqual({ write, ...unbroken, kills: 1 });
  }
});
