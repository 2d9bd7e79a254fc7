import path from 'node:path';

import type { Ports } from '../ports';

export const ROOT = path.resolve(__dirname, '../..');
export const LOCAL = path.join(ROOT, '.local');

/** Holds one stack's builds, settings and logs, apart from those of any other that is running. */
export const stackFolder = (ports: Ports): string => path.join(LOCAL, `stack-${ports.app}`);
