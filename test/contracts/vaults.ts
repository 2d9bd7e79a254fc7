import express from 'express';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { devVault } from '@/dev/media/devVault';
import { fileServer } from '@/dev/media/fileServer';
import { localUrl, LOOPBACK } from '@/dev/stack/addresses';
import { type Running, serve } from '@/dev/stack/running';
import type { MediaVault, Services } from '@/functions/src/core/services';
import { bucketVault } from '@/functions/src/media/bucketVault';

import { HAS_SEAWEED, startSeaweed } from '../support/seaweed';

export type StartVault = (clock: Services['clock']) => Promise<Running & { vault: MediaVault }>;

export const startDevVault: StartVault = async (clock) => {
  // Under a dot folder, as a stack's files are.
  const folder = await mkdtemp(path.join(tmpdir(), '.voltflock-media-'));
  const secret = randomUUID();
  const { port, stop } = await serve(express().use(fileServer({ folder, secret })), 0, LOOPBACK);
  return {
    vault: devVault(() => ({ origin: localUrl(port), folder, secret }), clock),
    stop: () => stop().then(() => rm(folder, { recursive: true })),
  };
};

const startBucketVault: StartVault = async (clock) => {
  const { bucket, stop } = await startSeaweed();
  return { vault: bucketVault(() => bucket, clock), stop };
};

export function describeEachVault(suite: (start: StartVault) => void): void {
  if (!HAS_SEAWEED) console.warn('SeaweedFS (weed) is not on PATH, so the bucket is not tested.');
  describe('on the dev file server', () => suite(startDevVault));
  (HAS_SEAWEED ? describe : describe.skip)('on SeaweedFS', () => suite(startBucketVault));
}
