import * as fc from 'fast-check';

import { RIDE_LIMITS } from '../../ride/limits';
import { rideUploadSchema } from '../../ride/upload';
import { HOUR_MS } from '../../time';
import {
  elapsedMs,
  finishLog,
  isInLatestLeg,
  isOverdue,
  isUnbroken,
  pauseLog,
  resumeLog,
  startLog,
} from '../rideLog';

const resumed = resumeLog(pauseLog(startLog('ride', 100), 200, false), 500);

test('pauses are not ride time', () => {
  expect(elapsedMs(resumed, 530)).toBe(130);
  expect(elapsedMs(pauseLog(resumed, 530, false), 9000)).toBe(130);
});

test.each([
  [0, [{ from: 100, to: 100 }]],
  [150, [{ from: 100, to: 150 }]],
  [300, [{ from: 100, to: 200 }]],
])('finishing at the earlier time %i cuts away what came after', (at, legs) => {
  expect(finishLog(resumed, at, true).closedLegs).toEqual(legs);
});

test('the latest leg includes both of its ends', () => {
  const paused = pauseLog(resumed, 600, false);
  expect([499, 500, 600, 601].filter((at) => isInLatestLeg(paused, at))).toEqual([500, 600]);
  expect(isInLatestLeg(resumed, 601)).toBe(true);
});

test('signs of life may be as far apart as a loss of signal that is bridged', () => {
  const gap = RIDE_LIMITS.longestBridgeMs;
  expect([isUnbroken([0, gap, 2 * gap]), isUnbroken([0, gap, 2 * gap + 1])]).toEqual([true, false]);
});

test('a ride ends by itself before it has more legs than the server takes', () => {
  let log = pauseLog(startLog('ride', 0), 1, false);
  for (let at = 2; !isOverdue(log, null, at); at += 2)
    log = pauseLog(resumeLog(log, at), at + 1, false);
  expect(log.closedLegs).toHaveLength(RIDE_LIMITS.mostLegs);
});

test('however it was paused and whenever it is finished, the server takes its legs', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(8 * HOUR_MS)), fc.nat(48 * HOUR_MS), (waits, end) => {
      let at = HOUR_MS;
      let log = startLog('ride', at);
      for (const wait of waits) {
        at += wait;
        log = log.status === 'paused' ? resumeLog(log, at) : pauseLog(log, at, false);
      }
      const upload = { id: log.id, legs: finishLog(log, end, false).closedLegs, fixes: '' };
      expect(rideUploadSchema.safeParse(upload).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
