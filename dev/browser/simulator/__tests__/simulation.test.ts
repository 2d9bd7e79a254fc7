import * as fc from 'fast-check';

import { metresBetween, travel } from '@/domain/geo/point';
import type { Fix } from '@/domain/ride/fix';
import { RIDE_LIMITS } from '@/domain/ride/limits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { DEFAULT_PLACE } from '../../../city/chicago';
import { lengthOf } from '../../../city/pathFollower';
import { simulatedLocation } from '../../standIns/simulatedLocation';
import { createSimulation } from '../createSimulation';
import { createPhoneStore } from '../phoneStore';

const NOTICE = { title: 'Recording', body: '' };
const KILOMETRE = { km: 1, kmh: 18, bearing: 90 };
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** Launching again with the same `saved` is a reload. */
function launch(saved = new Map<string, string>()) {
  jest.clearAllTimers();
  const phone = createPhoneStore({
    getItem: (key) => saved.get(key) ?? null,
    setItem: (key, value) => void saved.set(key, value),
    removeItem: (key) => void saved.delete(key),
  });
  const { simulator, clock, receiver } = createSimulation(phone, async ({ from, km }) => [
    from,
    travel(from, 0, km * 1000),
  ]);
  const location = simulatedLocation(phone, receiver, clock);
  const fixes: Fix[] = [];
  const lags: number[] = [];
  location.deliverTo(async (batch) => {
    fixes.push(...batch);
    lags.push(clock.now() - batch.at(-1)!.at);
  });
  const record = () => location.askWhileUsing().then(() => location.startRecording(NOTICE));
  const lead = () => clock.now() - Date.now();
  return { saved, phone, simulator, clock, location, fixes, lags, record, lead };
}

async function playOut(playing: Promise<void>): Promise<void> {
  let isOver = false;
  void Promise.allSettled([playing]).then(() => (isOver = true));
  while (!isOver) await pass(250);
  return playing;
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) }));
afterEach(() => jest.useRealTimers());

describe('playback', () => {
  it('gives a fix a second to the exact end, none in the future, at any speed', async () => {
    const metres = fc.integer({ min: 1, max: 1500 });
    await fc.assert(
      fc.asyncProperty(metres, fc.integer({ min: 1, max: 600 }), async (length, speed) => {
        const { simulator, fixes, lags, record } = launch();
        simulator.setSpeed(speed);
        await record();
        await playOut(simulator.rideStraight({ ...KILOMETRE, km: length / 1000 }));
        expect(lengthOf(fixes)).toBeCloseTo(length, 3);
        expect(metresBetween(DEFAULT_PLACE, simulator.place())).toBeCloseTo(length, 3);
        expect(fixes.filter((fix, index) => fix.at !== fixes[0]!.at + index * SECOND_MS)).toEqual(
          [],
        );
        expect(Math.min(...lags)).toBe(0);
        expect(Math.max(...lags)).toBeLessThanOrEqual(speed < 4 ? 250 : 0);
      }),
      {
        seed: 60,
        numRuns: 25,
        examples: [
          [100, 1],
          [100, 2],
        ],
      },
    );
  });

  it('is over only when the app has handled the last fix, and reports its failure', async () => {
    const { simulator, location, record } = launch();
    location.deliverTo(
      () => new Promise((_, reject) => setTimeout(reject, 5000, new Error('Full'))),
    );
    simulator.setSpeed(600);
    await record();
    await expect(playOut(simulator.wait(10))).rejects.toThrow('Full');
  });

  it('moves a track to the rider, keeping its size and its gaps', async () => {
    const { simulator, fixes, record } = launch();
    simulator.setSpeed(60);
    await record();
    await playOut(
      simulator.replay('t_ms,lat,lng,accuracy_m,speed_mps\n5000,53,-6,5,\n125000,53,-6.01,5,'),
    );
    expect(metresBetween(fixes[0]!, DEFAULT_PLACE)).toBeCloseTo(0);
    expect(lengthOf(fixes)).toBeCloseTo(
      metresBetween({ lat: 53, lng: -6 }, { lat: 53, lng: -6.01 }),
    );
    expect(fixes[1]!.at - fixes[0]!.at).toBe(2 * MINUTE_MS);
  });

  it('drops a street route that was stopped before it arrived', async () => {
    const { simulator } = launch();
    const riding = simulator.rideStreets(KILOMETRE);
    simulator.stop();
    await playOut(riding);
    expect(simulator.place()).toEqual(DEFAULT_PLACE);
  });

  it('reaches the app only with permission, a recording and a signal', async () => {
    const { simulator, location, fixes, record } = launch();
    const watcher = jest.fn();
    location.watch(watcher);
    await pass(SECOND_MS);
    expect(watcher).not.toHaveBeenCalled();
    await location.askWhileUsing();
    await pass(SECOND_MS);
    expect([watcher.mock.calls.length, fixes.length]).toEqual([1, 0]);
    await record();
    for (const signal of ['good', 'lost', 'weak'] as const) {
      simulator.setGps(signal);
      await pass(SECOND_MS);
    }
    expect(fixes.map((fix) => fix.accuracyM! > RIDE_LIMITS.worstAccuracyM)).toEqual([false, true]);
  });

  it('refuses impossible orders in plain words', async () => {
    const { simulator } = launch();
    expect(() => simulator.setSpeed(601)).toThrow('from 1 to 600');
    expect(() => simulator.moveTo({ lat: 91, lng: 0 })).toThrow('latitude');
    expect(() => simulator.skip(7200)).toThrow('too far ahead');
    await expect(simulator.rideStreets({ km: 0, kmh: NaN })).rejects.toThrow(/length.*speed/);
  });
});

describe('the clock', () => {
  it('winds back for a higher speed, and burns no time while the rider stands', async () => {
    const { simulator, lead } = launch();
    expect(lead()).toBe(0);
    simulator.setSpeed(60);
    await pass(5 * SECOND_MS);
    expect(lead()).toBe(-12 * HOUR_MS);
  });

  it('winds back no further than the end of the last recording', async () => {
    const { simulator, clock, location, record } = launch();
    await record();
    await location.stopRecording();
    const endedAt = clock.now();
    simulator.skip(600);
    simulator.setSpeed(5);
    expect(clock.now()).toBe(endedAt + SECOND_MS);
  });

  it('never goes back during a recording, even across a reload', async () => {
    const before = launch();
    await before.record();
    before.simulator.setSpeed(600);
    await playOut(before.simulator.rideStraight(KILOMETRE));
    const after = launch(before.saved);
    after.simulator.setSpeed(600);
    expect(after.lead()).toBeGreaterThan(0);
    expect(after.clock.now()).toBe(before.clock.now());
    expect(after.simulator.place()).toEqual(before.simulator.place());
  });

  it('falls to ×1 before the server would refuse the ride', async () => {
    const { simulator, phone, fixes, record, lead } = launch();
    await record();
    simulator.setSpeed(600);
    void simulator.rideStraight({ ...KILOMETRE, km: 40 });
    await pass(10 * SECOND_MS);
    expect(lead()).toBeLessThan(RIDE_LIMITS.clockLeadMs);
    expect(phone.getState()).toMatchObject({ speed: 1, slowedDown: true });
    const count = fixes.length;
    await pass(3 * SECOND_MS);
    expect(fixes).toHaveLength(count + 3);
  });

  it('skips time without fixes, and the ride goes on from where it was', async () => {
    const { simulator, fixes, record } = launch();
    simulator.setSpeed(60);
    await record();
    const riding = simulator.rideStraight(KILOMETRE);
    await pass(SECOND_MS);
    simulator.skip(100);
    await playOut(riding);
    expect(fixes).toHaveLength(201);
    expect(fixes.at(-1)!.at - fixes[0]!.at).toBe(300 * SECOND_MS);
  });
});
