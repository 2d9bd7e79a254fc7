import { build } from 'esbuild';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { siteBundle } from './bundle';

const DIST = path.join(__dirname, 'dist');
const SETTINGS_FILE = path.join(__dirname, '../.env');
const SETTINGS = ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'];

async function buildForDeploy(): Promise<void> {
  if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
  const { env } = process;
  const define = Object.fromEntries(
    SETTINGS.map((name) => [`process.env.${name}`, JSON.stringify(env[name] ?? '')]),
  );
  const missing = SETTINGS.filter((name) => !env[name]);
  if (missing.length > 0) console.error(`The site will not start without ${missing.join(', ')}.`);

  await rm(DIST, { recursive: true, force: true });
  await build({ ...siteBundle(path.join(__dirname, 'index.ts'), DIST), define, logLevel: 'info' });
}

void buildForDeploy();
