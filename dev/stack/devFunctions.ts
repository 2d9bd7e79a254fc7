import { context, type Plugin } from 'esbuild';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { CALLABLE_INPUTS } from '@/domain/callables';
import { MINUTE_MS } from '@/domain/time';
import { preparePackage } from '@/functions/bundle';

import type { Ports } from '../ports';
import { functionUrl, localUrl } from './addresses';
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

/** The emulator starts a process at a function's first call, so make each refuse an empty one. */
export async function warmFunctions(ports: Ports): Promise<void> {
  const cold = Object.keys(CALLABLE_INPUTS);
  const warmInTurn = async () => {
    for (let name = cold.pop(); name; name = cold.pop()) {
      const { status } = await post(ports, name);
      if (status !== 400) throw new Error(`${name} answered ${status}. See ${emulatorLog(ports)}`);
    }
  };
  await Promise.all(Array.from({ length: availableParallelism() }, warmInTurn));
}

export interface DevFunctions extends Running {
  /** From now on, rebuilds and reloads the functions when one of their files changes. */
  watch(): Promise<void>;
}

export async function buildDevFunctions(ports: Ports, log: Log): Promise<DevFunctions> {
  const folder = path.join(stackFolder(ports), 'functions');
  const options = await preparePackage(path.join(ROOT, 'dev/functions.ts'), folder);
  const settings = `SMTP_PORT=${ports.smtp}\nSIGN_IN_SECRET=${randomBytes(32).toString('hex')}\n`;
  await writeFile(path.join(folder, '.env.local'), settings);

  // The first build, and the one with which watching begins, bring nothing new.
  let buildsToSkip = 2;
  const reload: Plugin = {
    name: 'reload-emulator',
    setup: (build) =>
      build.onEnd(async ({ errors }) => {
        if (buildsToSkip-- > 0 || errors.length > 0) return;
        // The emulator's own watcher ignores folders such as .local; this makes it load afresh.
        await fetch(localUrl(ports.hub, '/functions/enableBackgroundTriggers'), { method: 'PUT' });
        await warmFunctions(ports);
        log('Functions rebuilt.');
      }),
  };
  const builder = await context({ ...options, plugins: [reload] });
  await builder.rebuild().catch(async (error: unknown) => {
    await builder.dispose();
    throw error;
  });
  return { watch: () => builder.watch(), stop: () => builder.dispose() };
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
