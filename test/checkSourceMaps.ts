// Fails if a source map in any of the given folders lists a file from dev/, test/ or __tests__/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '@/dev/stack/folders';

const NOT_FOR_RELEASE = /^(dev|test)\/|^(?!node_modules\/).*\/__tests__\//;

/** Metro writes a source as `/app/…`, from the project's root; esbuild writes it from the map. */
function sourcesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources)
    .map((source) =>
      path.relative(ROOT, path.join(source.startsWith('/') ? ROOT : folder, source)),
    );
}

function problemWith(sources: string[]): string | null {
  // Every bundle holds domain/, so without it the paths are being misread and prove nothing.
  if (!sources.some((source) => source.startsWith('domain/'))) return 'no source map lists domain/';
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  return strays.length > 0 ? `the release holds ${strays.join(', ')}` : null;
}

for (const folder of process.argv.slice(2)) {
  const sources = sourcesIn(folder);
  const problem = problemWith(sources);
  console.log(`${folder}: ${problem ?? `${sources.length} sources, none from dev/ or tests`}`);
  if (problem) process.exitCode = 1;
}
