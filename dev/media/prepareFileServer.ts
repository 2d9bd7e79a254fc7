import { randomBytes } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Ports } from '../ports';
import { reachableUrl } from '../stack/addresses';
import { stackFolder } from '../stack/folders';
import type { FileServerSettings } from './permits';

/** Uploads last as long as the documents that point at them: an empty backend starts without any. */
export async function prepareFileServer(
  ports: Ports,
  host: string,
  dataDir?: string,
): Promise<FileServerSettings> {
  // Beside the data and not in it, since the emulators replace that folder when they save.
  const folder = dataDir
    ? `${path.resolve(dataDir)}-media`
    : path.join(stackFolder(ports), 'media');
  const saved = dataDir ? await readdir(dataDir).catch(() => []) : [];
  if (saved.length === 0) await rm(folder, { recursive: true, force: true });
  return {
    origin: reachableUrl(ports.tools, host),
    folder,
    secret: randomBytes(32).toString('hex'),
  };
}
