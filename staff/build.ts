import { build } from 'esbuild';
import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import { siteBundle } from './bundle';

const DIST = path.join(__dirname, 'dist');
const WELL_KNOWN = path.join(__dirname, 'well-known');
const SETTINGS_FILE = path.join(__dirname, '../.env');
const SETTINGS = ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'];

async function buildForDeploy(): Promise<void> {
  if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
  const { env } = process;
  // Only now, since it reads the settings as it loads.
  const { ios, android } = (await import('../app.config')).default;
  const values = {
    ...Object.fromEntries(SETTINGS.map((name) => [name, env[name]])),
    APP_STORE_URL: ios?.appStoreUrl,
    PLAY_STORE_URL: android?.playStoreUrl,
  };
  const define = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      `process.env.${name}`,
      JSON.stringify(value ?? ''),
    ]),
  );
  const missing = SETTINGS.filter((name) => !env[name]);
  if (missing.length > 0) console.error(`The site will not start without ${missing.join(', ')}.`);

  await rm(DIST, { recursive: true, force: true });
  await build({ ...siteBundle(path.join(__dirname, 'index.ts'), DIST), define, logLevel: 'info' });
  if (existsSync(WELL_KNOWN))
    await cp(WELL_KNOWN, path.join(DIST, '.well-known'), { recursive: true });
}

void buildForDeploy();
