import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { searchCities } from '@/domain/cities/cityList';

import { upload } from '../functions/uploads';
import { adminDb, createTestRider } from '../support/backend';
import {
  buttonOn,
  card,
  follow,
  fromMenu,
  intercept,
  publish,
  remark,
  riderNamed,
  scrollDownTo,
  storedPost,
  untilCached,
} from './feed';
import { expect, storedFor, test } from './fixtures';

test.describe('reading the feed', { tag: '@feed' }, () => {
  test('a newcomer discovers riders, and a follow, unfollow or block holds at once', async ({
    newRider,
  }) => {
    const towns = searchCities('san', 200);
    const { id: homeCityId, name: town } = towns[randomInt(towns.length)]!;
    const ben = await createTestRider({ displayName: 'Ben', homeCityId });
    const postId = await publish(ben, 'The river path is open');
    await publish(ben, 'For my friends', { audience: 'friends' });
    await publish(await riderNamed('Cy'), 'Greetings from far away');
    const ann = await newRider('Ann', { homeCityId });
    const post = card(ann, 'The river path is open');

    await ann.tab('Feed').click();
    await expect(ann.choice(town)).toBeChecked();
    await expect(card(ann, /./)).toHaveText([/The river path is open/]);
    await ann.choice('World').click();
    await expect(card(ann, /./).nth(1)).toBeVisible();
    await ann.choice('Following').click();
    await ann.button('Discover riders').click();
    await expect(ann.choice('World')).toBeChecked();
    await ann.choice(town).click();
    await buttonOn(post, 'Follow').click();
    await expect(post).toContainText('Following');
    await ann.choice('Following').click();
    await expect(card(ann, /./)).toHaveText([/The river path is open/]);

    await fromMenu(ann, post, 'Report');
    await ann.choice('Spam, scam or impersonation').click();
    await ann.button('Send report').click();
    await expect(ann.text('Report sent. Thank you.')).toBeVisible();
    const reports = await adminDb.collection('reports').where('targetId', '==', postId).get();
    expect(reports.docs.map((report) => report.get('targetType'))).toEqual(['post']);

    await buttonOn(post, /^Ben, /).click();
    await expect(ann.heading('Profile')).toBeVisible();
    await expect(card(ann, /./)).toHaveText([/The river path is open/]);
    await ann.world('setOffline', true);
    await ann.button('Following').click();
    await ann.confirm('Unfollow');
    await ann.button('Back').click();
    await expect(ann.heading('Your feed starts here')).toBeVisible();

    await ann.choice('Discover').click();
    await fromMenu(ann, post, 'Block');
    await ann.confirm('Block');
    await expect(ann.text('Ben is blocked')).toBeVisible();
    await expect(post).toBeHidden();
  });

  test('pages without end, offers new posts without moving, and opens offline', async ({
    newRider,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), riderNamed('Ben')]);
    await follow(ann.account, ben);
    for (let number = 30; number > 0; number--) await publish(ben, `Post ${number} of 30`);
    const home = adminDb.collection('timelines').where('of', '==', ann.account.uid);
    await expect.poll(async () => (await home.get()).size).toBe(30);

    const mend = await intercept(ann, 'readFeed', (route) => route.abort());
    await ann.tab('Feed').click();
    await expect(ann.text("Couldn't load posts")).toBeVisible();
    await expect(ann.heading('Your feed starts here')).toBeHidden();
    await mend();
    let pagesRead = 0;
    await intercept(ann, 'readFeed', (route) => {
      if (route.request().postData()?.includes('"home"')) pagesRead++;
      return route.fallback();
    });
    await ann.button('Retry').click();

    const twelfth = card(ann, 'Post 12 of 30');
    await scrollDownTo(ann, twelfth);
    await twelfth.hover();
    const before = await twelfth.boundingBox();
    for (const number of [1, 2, 3]) await publish(ben, `News ${number}`);
    await expect.poll(async () => (await home.get()).size).toBe(33);
    await expect(ann.button('New posts')).toBeVisible();
    expect(await twelfth.boundingBox()).toEqual(before);

    const last = card(ann, 'Post 30 of 30');
    await scrollDownTo(ann, last);
    await last.hover();
    const left = await last.boundingBox();
    await ann.choice('Discover').click();
    await expect(ann.choice('World')).toBeVisible();
    // This takes the list on show to its top, and no other.
    await ann.tab('Feed').click();
    await ann.choice('Following').click();
    await expect(ann.choice('World')).toBeHidden();
    expect(await last.boundingBox()).toEqual(left);

    await ann.button('New posts').click();
    for (const number of [1, 2, 3]) await expect(card(ann, `News ${number}`)).toBeInViewport();
    await expect(ann.button('New posts')).toBeHidden();
    await untilCached(ann, '"timeline","home"', 'News 3');
    expect(pagesRead).toBe(3);

    await ann.world('setOffline', true);
    await publish(ben, 'News 4');
    await ann.open();
    await ann.tab('Feed').click();
    await expect(buttonOn(card(ann, 'News 3'), /^Ben, /)).toBeVisible();
    const fifth = card(ann, 'Post 5 of 30');
    await scrollDownTo(ann, fifth);
    await buttonOn(fifth, /^Like/).click();
    await expect(buttonOn(fifth, 'Unlike, 1 like')).toBeVisible();
    // The offline banner takes the list's frame up with it as it goes.
    const depth = async () =>
      (await fifth.boundingBox())!.y - (await ann.choice('Following').boundingBox())!.y;
    const offline = await depth();
    await ann.world('setOffline', false);
    await expect(ann.button('New posts')).toBeVisible();
    expect(await depth()).toBe(offline);
  });

  test('five quick taps on a slow line leave one like, on every screen', async ({ newRider }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), riderNamed('Ben')]);
    const postId = await publish(ben, 'New tyres');
    for (const name of ['Cy', 'Di', 'Ed', 'Flo'])
      await (await riderNamed(name)).call('setLike', { postId, liked: true });
    await follow(ann.account, ben);
    await intercept(ann, 'setLike', async (route) => {
      const response = await route.fetch();
      await sleep(800);
      await route.fulfill({ response });
    });
    await ann.tab('Feed').click();
    await ann.choice('Following').click();

    const like = ann.button(/^(Like|Unlike), /);
    const counts = await like.evaluateHandle((button) => {
      const seen = new Set([button.textContent]);
      const everything = { subtree: true, childList: true, characterData: true };
      new MutationObserver(() => seen.add(button.textContent)).observe(button, everything);
      return seen;
    });
    await like.click({ clickCount: 5, delay: 100 });
    await ann.page.waitForFunction(() => !Object.keys(localStorage).join().includes('/outbox/'));
    await expect(like).toHaveAccessibleName('Unlike, 5 likes');
    expect((await storedPost(postId)).likeCount).toBe(5);
    expect(await counts.evaluate((seen) => Array.from(seen))).toEqual(['4', '5']);

    await ann.button('0 comments').click();
    await expect(ann.heading('No comments yet')).toBeVisible();
    await expect(like).toHaveAccessibleName('Unlike, 5 likes');
    await ben.call('setLike', { postId, liked: true });
    await ann.button(/^Ben, /).click();
    await expect(like).toHaveAccessibleName('Unlike, 6 likes');
    await ann.world('setOffline', true);
    await like.click();
    for (const screen of ['Post', 'Feed']) {
      await ann.button('Back').click();
      await expect(ann.heading(screen)).toBeVisible();
      await expect(like).toHaveAccessibleName('Like, 5 likes');
    }
  });

  test('the inbox counts and groups news, and leads to it', async ({ newRider }) => {
    const [ann, ben, cy] = await Promise.all([
      newRider('Ann'),
      riderNamed('Ben'),
      riderNamed('Cy'),
    ]);
    const postId = await publish(ann.account, 'First ride done');
    await ann.tab('Feed').click();
    await ann.choice('Following').click();
    await expect(ann.button('Like, 0 likes')).toBeVisible();
    await ben.call('setLike', { postId, liked: true });
    await expect(ann.text('Ben liked your post')).toBeVisible();
    await cy.call('setLike', { postId, liked: true });
    await remark(ben, postId, 'Well done');
    await publish(cy, `Ride with @${ann.account.rider.handle} today`);
    await follow(cy, ann.account);
    await ann.account.call('submitRide', upload({ seconds: 10_200 }));
    for (const name of ['Notifications, 6 new', 'Like, 2 likes', '1 comment'])
      await expect(ann.button(name)).toBeVisible();

    await ann.open();
    await ann.tab('You').click();
    await ann.button('Notifications, 6 new').click();
    await expect(ann.button(/^New, /)).toHaveText([
      /New rank: Rider/,
      /New badge: First ride/,
      /Cy followed you/,
      /Cy mentioned you/,
      /Ben commented on your post.*Well done/,
      /Cy and 1 other liked your post/,
    ]);
    await expect
      .poll(async () => (await storedFor(ann, 'notifications')).filter(({ unread }) => unread))
      .toEqual([]);

    await ann.button(/Ben commented/).click();
    await expect(card(ann, 'Well done')).toBeVisible();
    await publish(ben, `Thanks, @${ann.account.rider.handle}`);
    await ann.button(/^Ben mentioned you/).click();
    await expect(card(ann, 'Thanks, ')).toBeVisible();
    await ann.button('Back').click();
    await expect(card(ann, 'First ride done')).toBeVisible();
    await ann.button('Back').click();
    await ann.button('Back').click();
    await expect(ann.button('Notifications')).toBeVisible();
  });
});
