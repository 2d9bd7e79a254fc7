import { build, type BuildOptions, context, type Plugin } from 'esbuild';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MINUTE_MS } from '@/domain/time';
import { preparePackage } from '@/functions/bundle';

import type { FileServerSettings } from '../media/permits';
import type { Ports } from '../ports';
import { functionUrl, localUrl, pageUrl } from './addresses';
import { emulatorLog } from './emulators';
import { ROOT, stackFolder } from './folders';
import type { Log, Running } from './running';

const CALL_PATIENCE_MS = 2 * MINUTE_MS;

function post(ports: Ports, name: string): Promise<Response> {
  return fetch(functionUrl(ports, name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
    signal: AbortSignal.timeout(CALL_PATIENCE_MS),
  });
}

/** The emulator starts a process for each call that overlaps another, so make some refuse at once. */
export async function warmFunctions(ports: Ports): Promise<void> {
  await Promise.all(
    ['api', 'api', 'api', 'rideApi'].map(async (name) => {
      const { status } = await post(ports, name);
      if (status !== 400) throw new Error(`${name} answered ${status}. See ${emulatorLog(ports)}`);
    }),
  );
}

export async function buildDevFunctions(
  ports: Ports,
  media: FileServerSettings,
): Promise<BuildOptions> {
  const folder = path.join(stackFolder(ports), 'functions');
  const options = await preparePackage(path.join(ROOT, 'dev/functions.ts'), folder);
  const settings = Object.entries({
    SMTP_PORT: ports.smtp,
    TOOLS_PORT: ports.tools,
    SIGN_IN_SECRET: randomBytes(32).toString('hex'),
    // A phone makes passkeys only for a real domain.
    PASSKEY_DOMAIN: process.env.PASSKEY_DOMAIN || 'localhost',
    PASSKEY_ORIGINS: process.env.PASSKEY_ORIGINS || pageUrl(ports.app),
    MEDIA_ORIGIN: media.origin,
    MEDIA_FOLDER: media.folder,
    MEDIA_SECRET: media.secret,
  }).map(([name, value]) => `${name}=${JSON.stringify(value)}\n`);
  await writeFile(path.join(folder, '.env.local'), settings.join(''));
  await build(options);
  return options;
}

/** Rebuilds and reloads the functions whenever one of their files changes. */
export async function watchDevFunctions(
  ports: Ports,
  options: BuildOptions,
  log: Log,
): Promise<Running> {
  async function reload() {
    // The emulator's own watcher ignores folders such as .local; this makes it load afresh.
    await fetch(localUrl(ports.hub, '/functions/enableBackgroundTriggers'), { method: 'PUT' });
    await warmFunctions(ports);
    log('Functions rebuilt.');
  }

  let reloading = Promise.resolve();
  const readBundle = () => readFileSync(options.outfile!, 'utf8');
  let loaded = readBundle();
  const reloadAfterChange: Plugin = {
    name: 'reload-emulator',
    setup: ({ onEnd }) =>
      onEnd(({ errors }) => {
        if (errors.length > 0 || readBundle() === loaded) return;
        loaded = readBundle();
        reloading = reloading.then(reload).catch((error: Error) => log(error.message));
      }),
  };
  const watcher = await context({ ...options, plugins: [reloadAfterChange] });
  await watcher.watch();
  return { stop: () => watcher.dispose().then(() => reloading) };
}

export function startJobTicker(ports: Ports, log: Log): Running {
  let tick = Promise.resolve();
  const runJobs = async () => {
    const response = await post(ports, 'runJobs').catch(() => undefined);
    const trouble = response ? 'The scheduled jobs failed' : 'The emulators do not answer';
    if (!response?.ok) log(`${trouble}. See ${emulatorLog(ports)}`);
  };
  const timer = setInterval(() => (tick = runJobs()), MINUTE_MS);
  return {
    stop() {
      clearInterval(timer);
      return tick;
    },
  };
}
