import { AwsClient } from 'aws4fetch';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

import { localUrl, LOOPBACK } from '@/dev/stack/addresses';
import { becomesReady, type Running, serve, untilEnded } from '@/dev/stack/running';
import type { BucketSettings } from '@/functions/src/media/bucketVault';

export const HAS_SEAWEED = which.sync('weed', { nothrow: true }) !== null;

const BUCKET = 'media';
const SERVICES = ['s3', 'master', 'volume', 'filer'];
const START_PATIENCE_MS = 50_000;

async function freePorts(count: number): Promise<number[]> {
  const holders = await Promise.all(
    Array.from({ length: count }, () => serve(() => {}, 0, LOOPBACK)),
  );
  await Promise.all(holders.map(({ stop }) => stop()));
  return holders.map(({ port }) => port);
}

/** A new bucket on loopback, set up as docs/going-live.md asks: anyone reads, nobody lists. */
export async function startSeaweed(): Promise<Running & { bucket: BucketSettings }> {
  const folder = await mkdtemp(path.join(tmpdir(), 'voltflock-bucket-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identities = [
    { name: 'functions', credentials: [{ accessKey, secretKey }], actions: ['Admin'] },
    { name: 'anonymous', actions: [`Read:${BUCKET}`] },
  ];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const portFlags = SERVICES.flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);
  const ports = await freePorts(portFlags.length);
  const flags = [
    [`-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`, '-master.telemetry=false'],
    ['-s3', '-s3.config=s3.json', '-s3.iam=false', '-s3.port.iceberg=0'],
    ['-dir=.', '-filer.localSocket=filer.sock', '-s3.localSocket=s3.sock'],
    ['-master.peers=none', '-master.electionTimeout=1s'],
    ['-master.volumeSizeLimitMB=16', '-volume.max=32', '-volume.minFreeSpace=0'],
    portFlags.map((flag, index) => `${flag}=${ports[index]}`),
  ].flat();
  const weed = spawn('weed', ['server', ...flags], {
    cwd: folder,
    env: { ...process.env, TMPDIR: folder },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  weed.stderr.on('data', (text) => (log += text));

  async function stop() {
    // Its data is thrown away, so there is no need to wait for it to be saved.
    weed.kill('SIGKILL');
    await untilEnded(weed);
    // No flag moves these sockets into its folder.
    const sockets = SERVICES.map(
      (name, index) => `/tmp/seaweedfs-${name}-grpc-${ports[2 * index + 1]}.sock`,
    );
    for (const left of [folder, ...sockets]) await rm(left, { recursive: true, force: true });
  }

  const url = localUrl(ports[0]!, `/${BUCKET}`);
  const bucket = {
    url,
    publicUrl: url,
    region: 'us-east-1',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  };
  const admin = new AwsClient({ ...bucket, service: 's3', retries: 0 });
  async function takesFiles() {
    await admin.fetch(url, { method: 'PUT' });
    return (await admin.fetch(`${url}/ready`, { method: 'PUT', body: 'ready' })).ok;
  }
  if (await becomesReady(weed, takesFiles, START_PATIENCE_MS)) return { bucket, stop };
  await stop();
  throw new Error(`SeaweedFS did not start:\n${log}`);
}
