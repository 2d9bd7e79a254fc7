import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '@/domain/time';

export interface Running {
  stop(): Promise<void>;
}

export type Log = (line: string) => void;

/** Runs `start`, which `keep`s each part. They stop last first, also if a later one fails to start. */
export async function startTogether(
  start: (keep: <Part extends Running>(part: Part) => Part) => Promise<void>,
): Promise<Running> {
  const parts: Running[] = [];
  const stop = async () => {
    for (let part = parts.pop(); part; part = parts.pop()) await part.stop().catch(console.error);
  };
  try {
    await start((part) => {
      parts.push(part);
      return part;
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}

export async function serve(
  listener: RequestListener,
  port: number,
  host: string,
): Promise<Running & { server: Server; port: number }> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

const hasEnded = (child: ChildProcess): boolean =>
  child.exitCode !== null || child.signalCode !== null;

export async function untilEnded(child: ChildProcess): Promise<void> {
  if (!hasEnded(child)) await once(child, 'exit');
}

const START_PATIENCE_MS = 5 * MINUTE_MS;
const POLL_MS = 250;

/** Whether `isReady` came true before the child ended or patience ran out. */
export async function becomesReady(
  child: ChildProcess,
  isReady: () => Promise<boolean>,
  patienceMs = START_PATIENCE_MS,
): Promise<boolean> {
  const deadline = Date.now() + patienceMs;
  while (!hasEnded(child) && Date.now() < deadline) {
    if (await isReady().catch(() => false)) return true;
    await sleep(POLL_MS);
  }
  return false;
}

/**
 * Runs a command's `main`, which cleans up when its signal aborts. Ctrl-C comes twice under npm,
 * so a repeat is no call to hurry. A failure is shown by its message alone.
 */
export function runCommand(main: (interrupted: AbortSignal) => Promise<void>): void {
  const interruption = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interruption.abort());
  main(interruption.signal).catch((error: unknown) => {
    if (!interruption.signal.aborted) console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
