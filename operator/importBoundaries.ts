import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { collection } from '@/functions/src/core/documents';

import { readBoundaries } from './boundaryFile';
import { runCommand } from './command';

const USAGE = `Usage: npm run import:boundaries -- FILE.geojson --project PROJECT_ID
       npm run import:boundaries -- FILE.geojson --check`;

async function importBoundaries(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, check: { type: 'boolean' } },
  });
  const [file, ...more] = positionals;
  if (!file || more.length > 0 || !(values.project || values.check)) throw new Error(USAGE);

  const found = readBoundaries(await readFile(file, 'utf8'));
  const db = values.check ? null : getFirestore(initializeApp({ projectId: values.project }));
  for (const { city, boundary } of found) {
    if (db) await collection(db, 'boundaries').doc(String(city.id)).set(boundary);
    process.stdout.write(`${city.name}, ${city.country}: ${boundary.cellCount} cells\n`);
  }
  process.stdout.write(db ? `Imported into ${values.project}.\n` : 'Nothing was written.\n');
}

runCommand(importBoundaries);
