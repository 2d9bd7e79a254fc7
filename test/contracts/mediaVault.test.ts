import { randomUUID } from 'node:crypto';

import type { MediaKind } from '@/domain/media/media';
import type { MediaVault } from '@/functions/src/core/services';
import { PERMIT_LIFE_S } from '@/functions/src/media/storedFiles';

import { describeEachVault } from './vaults';

const CONTENT = '0123456789';

type Permit = Awaited<ReturnType<MediaVault['permit']>>;

const statusOf = async (url: string, request?: RequestInit) => (await fetch(url, request)).status;
const send = ({ uploadUrl, headers }: Permit, body = CONTENT) =>
  statusOf(uploadUrl, { method: 'PUT', headers, body });

describeEachVault((start) => {
  let vault: MediaVault;
  let stop: (() => Promise<void>) | undefined;
  let signedAgoMs = 0;

  beforeAll(async () => {
    ({ vault, stop } = await start({ now: () => Date.now() - signedAgoMs }));
  });
  beforeEach(() => {
    signedAgoMs = 0;
  });
  afterAll(() => stop?.());

  const permitFor = (riderId: string, kind: MediaKind = 'image') =>
    vault.permit(riderId, { id: randomUUID(), kind, bytes: CONTENT.length });

  async function upload(riderId: string, kind?: MediaKind): Promise<string> {
    const permit = await permitFor(riderId, kind);
    expect(await send(permit)).toBe(200);
    return permit.url;
  }

  test('anyone reads an upload, with its type, for caching, and in parts for scrubbing', async () => {
    const photo = await fetch(await upload('ana'));
    expect(await photo.text()).toBe(CONTENT);
    expect(photo.headers.get('Content-Type')).toBe('image/jpeg');
    expect(photo.headers.get('Cache-Control')).toContain('immutable');

    const part = await fetch(await upload('ana', 'video'), { headers: { Range: 'bytes=2-4' } });
    expect([part.status, await part.text()]).toEqual([206, '234']);
    expect(part.headers.get('Content-Type')).toBe('video/mp4');
  });

  const moved = (permit: Permit, from: string | RegExp, to: string): Permit => ({
    ...permit,
    uploadUrl: permit.uploadUrl.replace(from, to),
    url: permit.url.replace(from, to),
  });

  test.each<[string, (permit: Permit) => [Permit, string?]]>([
    ['another name', (permit) => [moved(permit, '.jpg', 'x.jpg')]],
    ["another rider's folder", (permit) => [moved(permit, '/ana/', '/ben/')]],
    [
      'another type',
      (permit) => [{ ...permit, headers: { ...permit.headers, 'Content-Type': 'text/html' } }],
    ],
    ['a byte more', (permit) => [permit, `${CONTENT}!`]],
    ['a byte less', (permit) => [permit, CONTENT.slice(1)]],
    ['a longer time', (permit) => [moved(permit, /(Expires|until)=/, '$1=9')]],
  ])('a permit does not hold for %s', async (_, change) => {
    const permit = await permitFor('ana');
    const [changed, body] = change(permit);
    expect(await send(changed, body)).toBe(403);
    expect(await statusOf(changed.url)).toBe(404);
    expect(await send(permit)).toBe(200);
  });

  test('a permit runs out', async () => {
    signedAgoMs = (PERMIT_LIFE_S - 120) * 1000;
    expect(await send(await permitFor('ana'))).toBe(200);
    signedAgoMs = (PERMIT_LIFE_S + 2) * 1000;
    expect(await send(await permitFor('ana'))).toBe(403);
  });

  test('without a permit nobody writes, removes or lists', async () => {
    const url = await upload('ana');
    expect(await statusOf(url, { method: 'PUT', body: 'other' })).toBe(403);
    await fetch(url, { method: 'DELETE' });
    expect(await (await fetch(url)).text()).toBe(CONTENT);
    for (const folder of ['.', '..']) {
      expect(await (await fetch(new URL(folder, url))).text()).not.toContain('.jpg');
    }
  });

  test("an address is a rider's own only letter for letter", async () => {
    const { url } = await permitFor('ana');
    const lookalikes = [
      `${url}?seen=1`,
      `${url}#x`,
      `${url}\n`,
      ` ${url}`,
      url.replace('.jpg', '.html'),
      url.replace('/ana/', '/ana/../ben/'),
      url.replace('/ana/', '/ana/%2e%2e%2fben%2f'),
      url.replace('/ana/', '/anabel/'),
      url.replace('/ana/', '/ben/ana/'),
      url.replace('/ana/', '-other/ana/'),
      `https://elsewhere.test/${url}`,
      'file:///documents/ana/../ben/photo.jpg',
    ];
    expect(vault.isUploadOf('ana', url)).toBe(true);
    expect(vault.isUploadOf('an', url)).toBe(false);
    expect(lookalikes.filter((other) => vault.isUploadOf('ana', other))).toEqual([]);
  });

  test('removing takes one file, and can be repeated', async () => {
    const [gone, kept] = [await upload('ana'), await upload('ana')];
    await vault.remove(gone);
    await vault.remove(gone);
    await vault.remove(new URL('.', kept).href);
    expect([await statusOf(gone), await statusOf(kept)]).toEqual([404, 200]);
  });

  test("removing a folder takes all of one rider's files, past a page of them", async () => {
    const gone = await Promise.all(Array.from({ length: 60 }, () => upload('cy')));
    const kept = await upload('cyrus');
    await vault.removeFolder('cy');
    expect(new Set(await Promise.all(gone.map((url) => statusOf(url))))).toEqual(new Set([404]));

    await vault.removeFolder('cy');
    await expect(vault.removeFolder('')).rejects.toThrow();
    expect(await statusOf(kept)).toBe(200);
  });
});
