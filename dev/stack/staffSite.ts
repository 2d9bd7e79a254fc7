import { context } from 'esbuild';
import path from 'node:path';
import sirv from 'sirv';

import { siteBundle } from '@/staff/bundle';

import type { Ports } from '../ports';
import { LOOPBACK } from './addresses';
import { ROOT, stackFolder } from './folders';
import { type Running, serve, startTogether } from './running';

/** Builds the staff console and the deletion page, and serves them on `ports.staff`. */
export function serveStaffSite(ports: Ports, { watch = false } = {}): Promise<Running> {
  return startTogether(async (keep) => {
    const folder = path.join(stackFolder(ports), 'staff');
    const builder = await context(siteBundle(path.join(ROOT, 'dev/staff/index.ts'), folder));
    keep({ stop: () => builder.dispose() });
    await builder.rebuild();
    if (watch) await builder.watch();
    keep(await serve(sirv(folder, { single: true, dev: true }), ports.staff, LOOPBACK));
  });
}
