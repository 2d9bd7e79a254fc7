import cors from 'cors';
import express, { type Request, type Response, Router } from 'express';
import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_FOR_GOOD, keyAt } from '@/functions/src/media/storedFiles';

import { type FileServerSettings, MEDIA_PATH, signatureOf } from './permits';

/** Stands in for the bucket: anyone reads a file by its address, and writing takes a permit. */
export function fileServer({ folder, secret }: Omit<FileServerSettings, 'origin'>): Router {
  function isPermitted(key: string, { headers, query }: Request): boolean {
    const until = Number(query.until);
    const terms = {
      key,
      type: headers['content-type'],
      bytes: Number(headers['content-length']),
      until,
    };
    return Date.now() <= until && query.signature === signatureOf(terms, secret);
  }

  async function receive(request: Request, response: Response) {
    const key = keyAt(MEDIA_PATH, request.path);
    if (key === null || !isPermitted(key, request)) return response.sendStatus(403);

    // A broken upload must leave no half file at the address.
    const file = path.join(folder, key);
    const arriving = path.join(folder, `.${randomUUID()}`);
    try {
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(arriving, request);
      await rename(arriving, file);
    } catch (error) {
      await rm(arriving, { force: true });
      if (!request.socket.destroyed) throw error;
    }
    return response.end();
  }

  const files = express.static(folder, {
    index: false,
    redirect: false,
    setHeaders: (response) => response.setHeader('Cache-Control', CACHE_FOR_GOOD),
  });
  return Router().use(MEDIA_PATH, cors(), files).put(`${MEDIA_PATH}/*key`, receive);
}
