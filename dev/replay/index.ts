import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { judgeTrack } from './judgeTrack';
import { parseTrack } from './trackFile';

const USAGE = `Usage: npm run -s replay -- FILE.csv...
Judges each track as the server would, and prints a line of JSON for it.
Columns: t_ms,lat,lng,accuracy_m,speed_mps`;

function replay(file: string): void {
  try {
    // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
    const text = readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8');
    const { outcome, distanceKm, durationS, maxSpeedKmh } = judgeTrack(parseTrack(text));
    console.log(JSON.stringify({ file, outcome, distanceKm, durationS, maxSpeedKmh }));
  } catch (error) {
    console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

const files = process.argv.slice(2);
if (files.includes('--help') || files.includes('-h')) {
  console.log(USAGE);
} else if (files.length === 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  files.forEach(replay);
}
