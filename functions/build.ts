import { build } from 'esbuild';
import { copyFile, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { preparePackage } from './bundle';

const DIST = path.join(__dirname, 'dist');

const holdsSettings = (file: string): boolean => file.startsWith('.env') && file !== '.env.example';

async function buildForDeploy(): Promise<void> {
  await rm(DIST, { recursive: true, force: true });
  const options = await preparePackage(path.join(__dirname, 'src/index.ts'), DIST);
  await build({ ...options, logLevel: 'info' });

  // The CLI reads settings from the folder that it deploys.
  for (const file of (await readdir(__dirname)).filter(holdsSettings)) {
    await copyFile(path.join(__dirname, file), path.join(DIST, file));
  }
}

void buildForDeploy();
