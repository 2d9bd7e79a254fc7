import type { FileChooser, Locator } from '@playwright/test';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '@/dev/stack/folders';
import { sampleMovie } from '@/domain/media/__tests__/sampleMovie';
import { filesOf, type Media } from '@/domain/media/media';

import { adminDb, uniqueName } from '../support/backend';
import { expect, type Rider, test } from './fixtures';
import type { Phone } from './Phone';
import { hasTags, taggedPhoto, unlikeness } from './pictures';

const REAL = path.join(ROOT, '../shared/data/media');
const SMALL = { w: 400, h: 300 };

const realFiles = (folder: string, ending: RegExp) =>
  readdirSync(path.join(REAL, folder))
    .filter((name) => ending.test(name))
    .map((name) => path.join(REAL, folder, name));

const card = (phone: Phone, text: string) =>
  phone.page.getByRole('article').filter({ hasText: text });
const stateOf = (video: Locator) =>
  video.evaluate((one: HTMLVideoElement) => ({
    playing: !one.paused && one.currentTime > 0.3,
    muted: one.muted,
  }));

async function download(url: string) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

async function expectUntagged(media: readonly Media[]) {
  for (const url of filesOf(media)) expect(hasTags(await download(url)), url).toBe(false);
}

async function pick(phone: Phone, button: string, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button(button).click();
  await (await chooser).setFiles(files);
  await expect(phone.page.getByRole('progressbar', { name: 'Preparing' })).toHaveCount(0, {
    timeout: 60_000,
  });
}

async function compose(phone: Phone, text: string) {
  await phone.tab('Feed').click();
  await phone.button('New post').click();
  await phone.field("What's new?").fill(text);
}

/** Also checks that it arrived once, and that no file of it holds a location. */
async function arrived({ account }: Rider, text: string): Promise<Media[]> {
  const posts = adminDb
    .collection('posts')
    .where('authorId', '==', account.uid)
    .where('text', '==', text);
  await expect.poll(async () => (await posts.get()).size).toBe(1);
  const media = (await posts.get()).docs[0]!.get('media');
  await expectUntagged(media);
  return media;
}

async function post(rider: Rider, text: string, button: string, files: string[]) {
  await compose(rider, text);
  await pick(rider, button, files);
  await rider.button('Post').click();
  const media = await arrived(rider, text);
  expect(media).toHaveLength(files.length);
  return media;
}

async function drag(
  { page }: Phone,
  [x, y]: [number, number],
  [dx, dy]: [number, number],
  holdMs = 0,
) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + dx, y + dy, { steps: 60 });
  await page.mouse.up();
}

/** Moves two fingers from one distance apart to another, about the middle of the screen. */
async function pinch({ page }: Phone, from: number, to: number) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', apart: number) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + (side * apart) / 2, y: 420 })),
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 20; step++) await touch('touchMove', from + ((to - from) * step) / 20);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await screen.detach();
}

const follow = (reader: Rider, author: Rider) =>
  reader.account.call('changeTie', { riderId: author.account.uid, change: 'follow' });

test.describe('real files', { tag: '@feed' }, () => {
  test.skip(!existsSync(REAL), '../shared/data/media is absent');

  test('photos reach another rider upright, light and without a location', async ({ newRider }) => {
    const [ann, bob] = await Promise.all([newRider('Ann'), newRider('Bob')]);
    await follow(bob, ann);

    const turned = realFiles('orientation', /jpg$/);
    for (const photo of await post(ann, 'Eight ways', 'Add photos', turned)) {
      expect(photo).toMatchObject({ w: 900, h: 600, blur: expect.stringMatching(/^.{28}$/) });
      for (const url of filesOf([photo])) {
        expect(unlikeness(await download(url), readFileSync(turned[0]!))).toBeLessThan(15);
      }
    }
    for (const file of turned.slice(1)) {
      expect(unlikeness(readFileSync(file), readFileSync(turned[0]!))).toBeGreaterThan(15);
    }

    const [harbour] = realFiles('location', /jpg$/) as [string];
    const [large] = await post(ann, 'Around town', 'Add photos', [
      harbour,
      ...realFiles('photos', /jpg$/),
    ]);
    const original = readFileSync(harbour);
    expect(hasTags(original)).toBe(true);
    expect((await download(large!.cardUrl)).length).toBeLessThanOrEqual(original.length / 10);

    // Phones decode HEIC and Chromium does not. What cannot be redrawn is never sent as it is.
    await compose(ann, 'A flower');
    await pick(ann, 'Add photos', realFiles('location', /heic$/));
    await expect(ann.text(/iphone-gps.heic couldn't be read/)).toBeVisible();

    await bob.tab('Feed').click();
    const picture = card(bob, 'Around town').locator(`img[src="${large!.cardUrl}"]`);
    await expect
      .poll(() => picture.evaluate((one: HTMLImageElement) => one.naturalWidth))
      .toBeGreaterThan(500);
    await expect(bob.page.locator(`img[src="${large!.url}"]`)).toHaveCount(0);
  });

  test('videos lose their location and still play, one at a time', async ({ newRider }) => {
    const [ann, bob] = await Promise.all([newRider('Ann'), newRider('Bob', { animated: true })]);
    await follow(bob, ann);
    const viewed = ann.page.getByRole('dialog').locator('video');

    for (const file of [...realFiles('video', /10s/), ...realFiles('location', /mov$|mp4$/)]) {
      const name = path.basename(file);
      expect(hasTags(readFileSync(file))).toBe(file.includes('location'));
      await post(ann, name, 'Add a video', [file]);
      await expect(ann.button('Cancel this post')).toBeHidden();
      await card(ann, name).getByRole('button', { name: 'Video' }).click();
      await expect.poll(() => stateOf(viewed)).toEqual({ playing: true, muted: false });
      // The end decodes too, or it would not come round to the start.
      await viewed.evaluate((one: HTMLVideoElement) => (one.currentTime = one.duration - 0.3));
      await expect
        .poll(() =>
          viewed.evaluate((one: HTMLVideoElement) => one.currentTime < one.duration - 0.4),
        )
        .toBe(true);
      await ann.closeSheet();
    }

    const players = bob.page.locator('video');
    await bob.tab('Feed').click();
    await expect.poll(() => stateOf(players)).toEqual({ playing: true, muted: true });
    await bob.choice('Discover').click();
    await expect(players.filter({ visible: false })).toHaveCount(0);
    await bob.choice('Following').click();
    await bob.button('Turn sound on').click();
    await expect.poll(() => stateOf(players)).toEqual({ playing: true, muted: false });
    await bob.world('setMobileData', true);
    await expect(players).toHaveCount(0);

    await bob.tab('You').click();
    await bob.button('Settings').click();
    await bob.button(/^Autoplay videos/).click();
    await bob.page.getByRole('radio', { name: 'Always' }).click();
    await bob.button('Back').click();
    await bob.tab('Feed').click();
    await expect.poll(() => stateOf(players)).toEqual({ playing: true, muted: true });
  });
});

test(
  'a post is arranged, outlasts a kill and a dead network, and is viewed',
  { tag: '@feed' },
  async ({ newRider }) => {
    const ann = await newRider('Ann');
    await compose(ann, 'Three views');

    await test.step('bad files are refused by name, and the rest stays', async () => {
      await pick(ann, 'Add a video', {
        name: 'tour.mp4',
        mimeType: 'video/mp4',
        buffer: sampleMovie({ seconds: 65 }),
      });
      await expect(ann.text(/tour.mp4 is longer than 60 seconds/)).toBeVisible();
      await pick(ann, 'Add photos', [
        taggedPhoto('a.jpg', { w: 401, h: 300 }),
        { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') },
        taggedPhoto('b.jpg', { w: 402, h: 300 }),
        taggedPhoto('sideways.jpg', SMALL, 6),
        taggedPhoto('c.jpg', { w: 403, h: 300 }),
      ]);
      await expect(ann.text(/broken.jpg couldn't be read/)).toBeVisible();
    });

    await test.step('photos are removed, moved and described', async () => {
      await ann.button('Remove Photo 2 of 4').click();
      const { x, y } = (await ann.button('Edit Photo 1 of 3').boundingBox())!;
      await drag(ann, [x + 30, y + 60], [190, 0], 600);
      await ann.button('Edit Photo 3 of 3').click();
      await ann.field('Description').fill('The lake at dawn');
      await ann.button('Move earlier').click();
    });

    await test.step('the upload goes on where it stopped', async () => {
      const puts: string[] = [];
      await ann.page.route('**/media/**', (route) => {
        const isPut = route.request().method() === 'PUT';
        const stalls =
          isPut && puts.push(new URL(route.request().url()).pathname) >= 3 && puts.length <= 4;
        if (!stalls) void route.continue();
      });
      await ann.button('Post').click();
      await expect.poll(() => puts.length).toBe(3);
      await ann.page.reload();
      await expect.poll(() => puts.length).toBe(4);

      const cut = ann.page.waitForEvent('requestfailed', (request) => request.method() === 'PUT');
      await ann.world('setOffline', true);
      await cut;
      await ann.tab('Feed').click();
      await expect(
        card(ann, 'Three views').getByAltText('The lake at dawn').last(),
      ).toHaveJSProperty('naturalWidth', 401);
      await ann.world('setOffline', false);

      expect(await arrived(ann, 'Three views')).toMatchObject([
        { w: 300, h: 400 },
        { w: 401, alt: 'The lake at dawn' },
        { w: 403 },
      ]);
      expect([puts.length, new Set(puts).size]).toEqual([8, 6]);
      await expect(ann.button('Cancel this post')).toBeHidden();
    });

    await test.step('the viewer zooms by tap and pinch, swipes, and closes with a drag', async () => {
      await ann.button('Photo 2 of 3: The lake at dawn').click();
      const viewer = ann.page.getByRole('dialog');
      const width = async () =>
        Math.round(
          (await viewer.getByAltText('The lake at dawn').last().boundingBox())?.width ?? 0,
        );
      await expect.poll(width).toBe(390);
      await ann.page.mouse.dblclick(195, 420, { delay: 30 });
      await expect.poll(width).toBeGreaterThan(600);
      await ann.page.mouse.dblclick(195, 420, { delay: 30 });
      await expect.poll(width).toBe(390);
      await pinch(ann, 80, 300);
      await expect.poll(width).toBeGreaterThan(600);
      await pinch(ann, 300, 40);
      await expect.poll(width).toBe(390);
      await drag(ann, [350, 420], [-300, 0]);
      await expect(viewer.getByText('Photo 3 of 3')).toBeVisible();
      await ann.button('Previous photo').click();
      await expect(viewer.getByText('The lake at dawn')).toBeVisible();
      await drag(ann, [195, 400], [0, 250]);
      await expect(viewer).toBeHidden();
    });

    await test.step('a denied camera says why, and an allowed one takes a photo', async () => {
      await ann.world('setCameraAccess', 'denied');
      await compose(ann, 'Right now');
      await expect(ann.button('Camera')).toBeDisabled();
      await expect(ann.text(/Camera access is off/)).toBeVisible();
      await expect(ann.button('Add photos')).toBeEnabled();
      await ann.button('Open Settings').click();
      expect(await ann.world('settingsOpened')).toBe(1);

      await ann.world('setCameraAccess', 'allowed');
      await ann.button('Camera').click();
      await expect.poll(() => stateOf(ann.page.locator('video'))).toMatchObject({ playing: true });
      await ann.button('Take photo').click();
      await expect(ann.button('Edit Photo')).toBeVisible();
      await ann.button('Post').click();
      expect(await arrived(ann, 'Right now')).toMatchObject([{ kind: 'image' }]);
    });
  },
);

test(
  'a new rider chooses an avatar, which arrives square and without a location',
  { tag: '@feed' },
  async ({ newPhone }) => {
    const phone = await newPhone();
    const handle = uniqueName();
    const photo = taggedPhoto('me.jpg', SMALL);
    expect(hasTags(photo.buffer)).toBe(true);
    await phone.signIn();
    await phone.button('Profile photo').click();
    await pick(phone, 'Choose a photo', photo);
    await expect(phone.button('Profile photo').locator('img').last()).toHaveJSProperty(
      'naturalWidth',
      192,
    );
    await phone.fillInProfile(handle);
    await phone.button('Agree and create profile').click();

    const profile = adminDb.collection('users').where('handle', '==', handle);
    const avatar = async () => (await profile.get()).docs[0]?.get('avatar');
    await expect.poll(avatar).toMatchObject({ w: 300, h: 300 });
    await expectUntagged([await avatar()]);
  },
);
