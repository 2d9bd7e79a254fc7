import type { Locator, Route } from '@playwright/test';

import { type CallableInput, type CallableName, functionFor } from '@/domain/callables';
import type { Post } from '@/domain/feed/post';
import { pathTo } from '@/domain/links';

import { adminDb, createTestRider, ports, type TestRider, uniqueName } from '../support/backend';
import { expect } from './fixtures';
import type { Phone } from './Phone';

/** A rider without a browser. */
export const riderNamed = (displayName: string) => createTestRider({ displayName });

export const follow = (follower: TestRider, { uid }: TestRider) =>
  follower.call('changeTie', { riderId: uid, change: 'follow' });

export async function publish(
  author: TestRider,
  text: string,
  more: Partial<CallableInput<'publishPost'>> = {},
) {
  const id = uniqueName();
  await author.call('publishPost', {
    id,
    text,
    media: [],
    track: null,
    audience: 'everyone',
    ...more,
  });
  return id;
}

export async function remark(
  author: TestRider,
  postId: string,
  text: string,
  parentId: string | null = null,
) {
  const id = uniqueName();
  await author.call('addComment', { id, postId, parentId, text });
  return id;
}

export const storedPost = async (id: string) =>
  (await adminDb.doc(`posts/${id}`).get()).data() as Post;

export async function postsBy({ uid }: TestRider) {
  const { docs } = await adminDb.collection('posts').where('authorId', '==', uid).get();
  return docs.map((post) => post.data() as Post).filter(({ hidden }) => !hidden);
}

/** A post or a comment. */
export const card = ({ page }: Phone, hasText: string | RegExp) =>
  page.getByRole('article').filter({ hasText });

export const buttonOn = (place: Locator, name: string | RegExp) =>
  place.getByRole('button', { name, exact: true });

export async function fromMenu(phone: Phone, place: Locator, action: string) {
  await buttonOn(place, / options$/).click();
  const sheet = phone.page.getByRole('dialog');
  await buttonOn(sheet, action).click();
  await expect(sheet).toBeHidden();
}

/** Launches the app by a link. */
export async function openPost(phone: Phone, id: string) {
  await phone.open(pathTo('posts', id));
  await expect(phone.heading('Post')).toBeVisible();
}

export async function comment(phone: Phone, text: string) {
  await phone.field('Add a comment').fill(text);
  await phone.button('Send').click();
}

/** Lists draw only the rows near the screen, so this goes half a screen at a time. */
export async function scrollDownTo({ page }: Phone, row: Locator) {
  await page.mouse.move(160, 420);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

/** Stands between the phone and one callable, until the returned function is called. */
export async function intercept(
  { page }: Phone,
  name: CallableName,
  handle: (request: Route) => Promise<void>,
) {
  const isFunction = ({ port, pathname }: URL) =>
    port === String(ports.functions) && pathname.endsWith(`/${functionFor(name)}`);
  await page.route(isFunction, (route) =>
    route.request().postDataJSON()?.data.name === name ? handle(route) : route.fallback(),
  );
  return () => page.unroute(isFunction);
}

/** The server acts on every call, but the phone never gets its first reply. */
export async function loseFirstReply(phone: Phone, name: CallableName) {
  const calls = { count: 0 };
  await intercept(phone, name, async (route) => {
    const response = await route.fetch();
    await (++calls.count === 1 ? route.abort() : route.fulfill({ response }));
  });
  return calls;
}

/** The cache is written a moment after it changes. This waits for one query with all the texts. */
export const untilCached = ({ page }: Phone, ...texts: string[]) =>
  page.waitForFunction(
    (wanted) =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes('/caches/'))
        .flatMap(([, value]) => JSON.parse(value).clientState.queries)
        .some((query) => wanted.every((text) => JSON.stringify(query).includes(text))),
    texts,
  );
