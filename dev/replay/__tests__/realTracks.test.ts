import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { judgeTrack } from '../judgeTrack';
import { parseTrack } from '../trackFile';

interface Recording {
  readonly file: string;
  readonly honestRide: boolean;
  /** From a wheel sensor. */
  readonly referenceKm: number | null;
  /** Every step between accurate fixes that is under 70 km/h, summed. */
  readonly literalRuleKm: number;
}

const FOLDER = join(__dirname, '../../../../shared/data/tracks');
const read = (file: string) => readFileSync(join(FOLDER, file), 'utf8');
const judgeFile = (file: string) => judgeTrack(parseTrack(read(file)));

if (existsSync(FOLDER)) {
  const INACCURATE = 'phone-scooter-inaccurate.csv';
  const recordings: Recording[] = JSON.parse(read('index.json'));
  const honest = recordings.filter(({ honestRide, file }) => honestRide && file !== INACCURATE);

  test.each(honest)('$file counts, with a believable top speed', ({ file }) => {
    const fixes = parseTrack(read(file));
    const { outcome, maxSpeedKmh } = judgeTrack(fixes);
    const reportedKmh = fixes
      .flatMap(({ speedMps }) => (speedMps ? speedMps * 3.6 : []))
      .sort((a, b) => a - b);
    expect(outcome).toBe('counted');
    // Some receivers report no speed for minutes, so a scooter's 25 km/h is always believable.
    expect(maxSpeedKmh).toBeLessThan(Math.max(25, (reportedKmh.at(-1) ?? 0) + 1));
    expect(maxSpeedKmh).toBeLessThan(70);
    expect(maxSpeedKmh).toBeGreaterThan(reportedKmh[Math.floor(reportedKmh.length * 0.75)] ?? 10);
  });

  test.each([
    [INACCURATE, 'weak_gps'],
    ['phone-car-freeway.csv', 'flagged'],
    ['phone-train.csv', 'flagged'],
  ])('%s is %s', (file, outcome) => {
    expect(judgeFile(file).outcome).toBe(outcome);
  });

  test('a train without signal earns under 2 km', () => {
    expect(judgeFile('phone-train-poor-signal.csv').distanceKm).toBeLessThan(2);
  });

  test('against wheel sensors, the error is at most 3.5% a ride and half that of a plain sum', () => {
    let errorKm = 0;
    let plainErrorKm = 0;
    for (const { file, referenceKm, literalRuleKm } of recordings) {
      if (referenceKm === null) continue;
      const offKm = Math.abs(judgeFile(file).distanceKm - referenceKm);
      if (referenceKm > 2) expect(offKm / referenceKm).toBeLessThanOrEqual(0.035);
      errorKm += offKm;
      plainErrorKm += Math.abs(literalRuleKm - referenceKm);
    }
    expect(plainErrorKm).toBeCloseTo(2.72, 2);
    expect(errorKm).toBeLessThanOrEqual(plainErrorKm / 2);
  });
} else {
  test.skip('real recordings (skipped: ../shared/data/tracks is absent)', () => {});
}
