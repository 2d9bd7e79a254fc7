import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { ROOT, stackFolder } from '@/dev/stack/folders';
import { preparePackage } from '@/functions/bundle';
import { JOB_NAMES } from '@/functions/src/createFunctions';

import { ports } from '../support/backend';

const FOLDER = path.join(stackFolder(ports), 'production-functions');

const SETTINGS = {
  SMTP_HOST: 'localhost',
  SMTP_PORT: String(ports.smtp),
  SMTP_USER: 'voltflock',
  SMTP_PASSWORD: 'a password',
  MAIL_FROM: 'codes@voltflock.test',
  SIGN_IN_SECRET: 's'.repeat(32),
  BUCKET_URL: 'https://bucket.voltflock.test/media',
  BUCKET_PUBLIC_URL: 'https://media.voltflock.test/',
  BUCKET_REGION: 'us-east-1',
  BUCKET_KEY_ID: 'a key',
  BUCKET_SECRET: 'its secret',
  PASSKEY_DOMAIN: 'voltflock.test',
  PASSKEY_ORIGINS: `https://voltflock.test, android:apk-key-hash:${'k'.repeat(43)}`,
};

beforeAll(async () => {
  buildSync(await preparePackage(path.join(ROOT, 'functions/src/index.ts'), FOLDER));
});

/** Runs a script beside the bundle, with the given settings and no others. */
function runWith(settings: Partial<typeof SETTINGS>, script: string) {
  const unset = Object.fromEntries(Object.keys(SETTINGS).map((name) => [name, undefined]));
  const env = { ...process.env, ...unset, ...settings };
  return spawnSync(process.execPath, ['-e', script], { cwd: FOLDER, env, encoding: 'utf8' });
}

const firstCallWith = (settings: Partial<typeof SETTINGS>) =>
  runWith(
    settings,
    `require('./').api.run({ data: { name: 'tellTime', input: {} }, rawRequest: { get: () => '127.0.0.1' } })
      .then(() => 'answered', (error) => error.message).then(console.log)`,
  ).stdout.trim();

test('it loads without settings, as deploying needs, and exports nothing for development', () => {
  const { stdout } = runWith({}, "console.log(JSON.stringify(Object.keys(require('./'))))");
  const released = ['api', 'rideApi', 'onErrand', 'onPrivateArea', 'onPreferences', ...JOB_NAMES];
  expect(JSON.parse(stdout).sort()).toEqual(released.sort());
});

test('it answers when every setting is there', () => {
  expect(firstCallWith(SETTINGS)).toBe('answered');
});

test.each([
  [Object.keys(SETTINGS).join(', '), {}],
  ['SMTP_PASSWORD, MAIL_FROM', { ...SETTINGS, SMTP_PASSWORD: '', MAIL_FROM: ' ' }],
])('it stops and names %s when they are missing', (names, settings) => {
  expect(firstCallWith(settings)).toBe(`Voltflock cannot start. Missing settings: ${names}`);
});

test('it names unusable settings without showing them', () => {
  const message = firstCallWith({
    ...SETTINGS,
    SMTP_PORT: 'smtp',
    SIGN_IN_SECRET: 'guessable',
    BUCKET_URL: 'http://bucket.voltflock.test',
    PASSKEY_DOMAIN: 'https://voltflock.test',
    PASSKEY_ORIGINS: 'https://voltflock.test,android:apk-key-hash:91:F7:CB',
  });
  expect(message).toMatch(
    /Unusable settings.*SMTP_PORT.*SIGN_IN_SECRET.*BUCKET_URL.*PASSKEY_DOMAIN.*PASSKEY_ORIGINS/s,
  );
  expect(message).not.toContain('guessable');
});
