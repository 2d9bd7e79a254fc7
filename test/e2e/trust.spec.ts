import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { pageUrl } from '@/dev/stack/addresses';
import { setModerator } from '@/functions/src/trust/moderation/role';

import { adminAuth, ports, uniqueEmail, uniqueName } from '../support/backend';
import { newestCode } from '../support/mailbox';
import {
  buttonOn,
  card,
  fromMenu,
  openPost,
  publish,
  remark,
  riderNamed,
  storedPost,
} from './feed';
import { expect, storedFor, test } from './fixtures';
import { Phone } from './Phone';

async function signInToSite(page: Page, email: string, path = '') {
  const site = new Phone(page);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`${pageUrl(ports.staff)}/${path}`);
  await site.field('Email').fill(email);
  await site.button('Send code').click();
  await expect(site.heading('Check your email')).toBeVisible();
  await site.field('6-digit code').fill(await newestCode(email));
  await site.button('Sign in').click();
  return site;
}

async function openConsole(page: Page) {
  const email = uniqueEmail();
  await setModerator(adminAuth, email, true);
  const go = (name: string) => page.getByRole('link', { name, exact: true }).click();
  return Object.assign(await signInToSite(page, email), { email, go });
}

test.describe('trust', { tag: '@trust' }, () => {
  test('a reported comment is hidden and restored from the console, and then its rider', async ({
    page,
    newRider,
  }) => {
    const [ann, ben, staff] = await Promise.all([
      newRider('Ann'),
      newRider('Ben'),
      openConsole(page),
    ]);
    const insult = `Get off the road ${uniqueName()}`;
    const postId = await publish(ann.account, 'My first ride');
    await remark(ben.account, postId, insult);
    await openPost(ann, postId);
    await fromMenu(ann, card(ann, insult), 'Report');
    await ann.choice('Harassment or threats').click();
    await ann.button('Send report').click();
    await expect(ann.text('Report sent. Thank you.')).toBeVisible();

    const reported = card(staff, insult);
    await staff.button('Refresh').click();
    await expect(reported).toContainText('Harassment or threats');
    await expect(card(ann, insult)).toBeVisible();
    await reported.getByRole('textbox').fill('Personal attack');
    await buttonOn(reported, 'Hide comment').click();
    await expect(reported).toBeHidden();
    await expect(card(ann, insult)).toBeHidden();

    await staff.go('Hidden');
    await buttonOn(reported, 'Restore').click();
    await expect(card(ann, insult)).toBeVisible();

    await staff.go('Closed');
    page.once('dialog', (question) => question.accept());
    await buttonOn(reported, 'Hide rider').click();
    await expect(ben.heading('Your account is hidden')).toBeVisible();
    await expect(card(ann, insult)).toBeHidden();

    await staff.go('Hidden');
    await buttonOn(card(staff, ben.account.rider.handle), 'Restore').click();
    await expect(ben.button('Start Ride')).toBeVisible();
    await expect(card(ann, insult)).toBeVisible();

    await staff.go('Log');
    await expect(card(staff, staff.email)).toContainText([
      'Restored a rider',
      'Hid a rider',
      'Restored a comment',
      'Personal attack',
    ]);

    await setModerator(adminAuth, staff.email, false);
    await staff.button('Refresh').click();
    await expect(staff.text("This account isn't a moderator's.")).toBeVisible();
    await expect(page.getByRole('article')).toHaveCount(0);
  });

  test('markup, quotes and line breaks stay text in the console', async ({ page }) => {
    const name = '<b>"Eve" & \'co\'</b>';
    const markup = `<img src="data:," onerror="document.title='run'"><b>"${uniqueName()}"</b>\n&amp; <script>x</script>`;
    const [eve, reporter] = await Promise.all([riderNamed(name), riderNamed('Ann')]);
    const targetId = await publish(eve, markup);
    await reporter.call('report', { targetType: 'post', targetId, reason: 'spam', note: markup });
    await eve.call('sendFeedback', { topic: 'problem', message: markup });
    const staff = await openConsole(page);
    const shown = card(staff, eve.rider.handle);

    for (const [list, times, colorScheme] of [
      ['Open reports', 2, 'light'],
      ['Feedback', 1, 'dark'],
    ] as const) {
      await page.emulateMedia({ colorScheme });
      await staff.go(list);
      await expect(staff.heading(list)).toBeVisible();
      await expect(shown).toContainText(name);
      expect((await shown.innerText()).split(markup)).toHaveLength(times + 1);
      await expect(shown.locator('b, img, script')).toHaveCount(0);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });

  test('deleting the account needs a connection, and then clears the server and the phone', async ({
    newRider,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
    const { uid, email } = ann.account;
    const postId = await publish(ann.account, 'Goodbye, all');
    await ann.recordAndSave(1);
    await expect.poll(() => storedFor(ann, 'rides')).toHaveLength(1);

    await ann.button('Settings').click();
    await ann.button('Delete account').click();
    await expect(ann.toggle('Erase the text of my posts and comments')).toBeChecked();
    await ann.world('setOffline', true);
    await ann.button('Delete my account').click();
    await ann.confirm('Delete for good');
    await expect(ann.text(/^Can't reach Voltflock/)).toBeVisible();

    await ann.world('setOffline', false);
    await ann.button('Retry').click();
    await expect(ann.text('Your account has been deleted')).toBeVisible();
    await expect
      .poll(() => ann.page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(uid);
    await expect.poll(() => storedFor(ann, 'rides')).toEqual([]);

    await openPost(ben, postId);
    await expect(card(ben, 'Deleted rider')).not.toContainText('Goodbye');
    await ann.signIn(email);
    await expect(ann.heading('Make it yours')).toBeVisible();
  });

  test('a phone that was off erases a deleted account when it next starts', async ({
    newRider,
  }) => {
    const ann = await newRider('Ann');
    const { uid } = ann.account;
    const stored = () => ann.page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain(`riders/${uid}/`);
    const address = ann.page.url();
    await ann.page.goto('about:blank');
    await ann.account.call('deleteAccount', { riderId: uid, eraseWords: true });

    await ann.page.goto(address);
    await expect(ann.button('Continue with email')).toBeVisible();
    await expect.poll(stored).not.toContain(uid);
  });

  test('the web page deletes an account too, and its phone follows', async ({ page, newRider }) => {
    const ann = await newRider('Ann');
    const postId = await publish(ann.account, 'Keep these words');
    const site = await signInToSite(page, ann.account.email, 'delete-account');
    await expect(site.button('Delete my account')).toBeDisabled();
    await page.getByRole('checkbox', { name: 'Erase the text' }).uncheck();
    await page.getByRole('checkbox', { name: 'for good' }).check();
    await site.button('Delete my account').click();
    await expect(site.heading('Your account has been deleted')).toBeVisible();

    await expect(ann.button('Continue with email')).toBeVisible();
    await expect
      .poll(() => ann.page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(ann.account.uid);
    await expect
      .poll(() => storedPost(postId))
      .toMatchObject({ authorId: null, text: 'Keep these words' });
  });
});
