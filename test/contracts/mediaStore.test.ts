import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createFolderStore } from '@/dev/phone/folderStore';
import { MEDIA_KINDS } from '@/domain/media/media';
import type { Refusal } from '@/domain/refusals';
import type { MediaVault } from '@/functions/src/core/services';
import { removeUpload, signUpload } from '@/functions/src/media/uploads';
import { createBucketStore, type PutFile } from '@/lib/adapters/media/bucketStore';
import { ApiError } from '@/lib/api/errors';
import type { MediaStore } from '@/lib/ports/MediaStore';

import { setUpServer, type SignedIn } from '../functions/harness';
import { describeEachVault, startDevVault, type StartVault } from './vaults';

const { server, onboard } = setUpServer();
const phone = mkdtempSync(path.join(tmpdir(), 'voltflock-phone-'));
afterAll(() => rm(phone, { recursive: true }));

const put: PutFile = async ({ uri, uploadUrl, headers, signal, onSent }) => {
  const body = new Uint8Array(await readFile(fileURLToPath(uri)));
  onSent(body.length / 2);
  return (await fetch(uploadUrl, { method: 'PUT', headers, body, signal })).status;
};

function bucketStore(rider: SignedIn, vault: MediaVault): MediaStore {
  const refuse = (error: { details: { reason: Refusal } }) =>
    Promise.reject(new ApiError(error.details.reason));
  return createBucketStore(
    {
      signUpload: (file) => signUpload({ ...server, vault }, file, rider).catch(refuse),
      removeUpload: (file) => removeUpload({ ...server, vault }, file, rider).catch(refuse),
    },
    put,
  );
}

const folderStore = ({ uid }: SignedIn): MediaStore =>
  createFolderStore({
    uri: `${pathToFileURL(phone)}/uploads/${uid}/`,
    copy: (from, to) => cp(fileURLToPath(from), fileURLToPath(to)),
    remove: (uri) => rm(fileURLToPath(uri), { force: true }),
  });

async function newFile() {
  const [id, bytes] = [randomUUID(), randomBytes(100_000)];
  await writeFile(path.join(phone, id), bytes);
  const uri = `${pathToFileURL(phone)}/${id}`;
  return { id, uri, bytes: bytes.length, content: bytes.toString('base64') };
}

async function contentAt(url: string): Promise<string | null> {
  if (url.startsWith('file:')) return readFile(fileURLToPath(url), 'base64').catch(() => null);
  const response = await fetch(url);
  return response.status === 404
    ? null
    : Buffer.from(await response.arrayBuffer()).toString('base64');
}

function testContract(start: StartVault, storeOf: typeof bucketStore) {
  let vault: MediaVault;
  let stop: (() => Promise<void>) | undefined;
  let rider: SignedIn;
  let store: MediaStore;

  beforeAll(async () => {
    ({ vault, stop } = await start(Date));
    rider = await onboard();
    store = storeOf(rider, vault);
  });
  afterAll(() => stop?.());

  test.each(MEDIA_KINDS)("an uploaded %s outlives its source, as the rider's own", async (kind) => {
    const file = await newFile();
    const { url } = await store.upload(file, kind);
    await rm(fileURLToPath(file.uri));
    expect(await contentAt(url)).toBe(file.content);
    expect([rider.uid, 'other'].map((uid) => vault.isUploadOf(uid, url))).toEqual([true, false]);
  });

  test('the address is told before a byte leaves, and progress rises to 1', async () => {
    const told: unknown[] = [];
    const shares: number[] = [];
    const { url } = await store.upload(await newFile(), 'image', {
      onAddress: async (address) => void told.push(address, await contentAt(address)),
      onProgress: (share) => shares.push(share),
    });
    expect(told).toEqual([url, null]);
    expect(shares).toEqual([...shares].sort());
    expect(shares.at(-1)).toBe(1);
  });

  test('a retry lands at the same address, and another file does not', async () => {
    const file = await newFile();
    const first = await store.upload(file, 'image');
    expect(await store.upload(file, 'image')).toEqual(first);
    expect(await store.upload(await newFile(), 'image')).not.toEqual(first);
    expect(await contentAt(first.url)).toBe(file.content);
  });

  test('an upload that is called off leaves nothing', async () => {
    const callOff = new AbortController();
    const onAddress = async (url: string) => callOff.abort(url);
    const upload = store.upload(await newFile(), 'video', { signal: callOff.signal, onAddress });
    await expect(upload).rejects.toEqual(new ApiError('unreachable'));
    expect(await contentAt(callOff.signal.reason)).toBeNull();
  });

  test('a file that is gone from the phone is not reported as sent', async () => {
    const file = await newFile();
    await rm(fileURLToPath(file.uri));
    await expect(store.upload(file, 'image')).rejects.toBeDefined();
  });

  test('only its owner removes a file, as often as they like', async () => {
    const file = await newFile();
    const { url } = await store.upload(file, 'image');
    const stranger = storeOf(await onboard(), vault);
    await expect(stranger.remove(url)).rejects.toEqual(new ApiError('foreign_media'));
    expect(await contentAt(url)).toBe(file.content);

    await store.remove(url);
    await store.remove(url);
    expect(await contentAt(url)).toBeNull();
  });
}

describe('in the document folder', () => testContract(startDevVault, folderStore));
describeEachVault((start) => testContract(start, bucketStore));
