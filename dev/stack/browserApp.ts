import path from 'node:path';
import sirv from 'sirv';

import type { Ports } from '../ports';
import { LOOPBACK } from './addresses';
import { spawnExpo } from './expo';
import { stackFolder } from './folders';
import { requireFreePorts } from './prerequisites';
import { type Running, serve, untilEnded } from './running';

/** Exports the browser entry as static files and serves them on `ports.app`. */
export async function serveBrowserApp(ports: Ports, interrupted?: AbortSignal): Promise<Running> {
  await requireFreePorts({ app: ports.app }, LOOPBACK);

  const folder = path.join(stackFolder(ports), 'web');
  const expo = spawnExpo(['export', '-p', 'web', '--output-dir', folder, 'dev/browser'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    interrupted,
  });
  await untilEnded(expo);
  if (expo.exitCode !== 0) throw new Error('The browser app could not be exported.');

  return serve(sirv(folder, { single: true, etag: true }), ports.app, LOOPBACK);
}
