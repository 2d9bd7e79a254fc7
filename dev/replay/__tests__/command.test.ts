import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function writeTrack(name: string, rows: string[]): string {
  const file = join(folder, name);
  writeFileSync(file, ['t_ms,lat,lng,accuracy_m,speed_mps', ...rows].join('\n'));
  return file;
}

test('names each bad file, still judges the others, and fails', () => {
  const bad = writeTrack('bad.csv', ['0,north,0,,']);
  const endless = writeTrack('endless.csv', ['0,0,0,,', '90000000,0,0,,']);
  const good = writeTrack(
    'good.csv',
    Array.from({ length: 101 }, (_, i) => `${i * 2000},${i / 10_000},0,5,5.5`),
  );

  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, '../index.ts'), bad, endless, good],
    { encoding: 'utf8' },
  );

  expect(status).toBe(1);
  expect(stderr).toContain(`${bad}: line 2: lat is "north"`);
  expect(stderr).toContain(`${endless}: A ride lasts at most 24 hours`);
  expect(JSON.parse(stdout)).toEqual({
    file: good,
    outcome: 'counted',
    distanceKm: 1.112,
    durationS: 200,
    maxSpeedKmh: 19.8,
  });
});
