import {
  buttonOn,
  card,
  comment,
  fromMenu,
  loseFirstReply,
  openPost,
  publish,
  remark,
  riderNamed,
  scrollDownTo,
  storedPost,
  untilCached,
} from './feed';
import { expect, test } from './fixtures';

test.describe('comments', { tag: '@feed' }, () => {
  test('arrive live, take replies, and go when either author deletes them', async ({
    newRider,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), newRider('Ben')]);
    const postId = await publish(ann.account, 'Who rides tonight?');
    await Promise.all([openPost(ann, postId), openPost(ben, postId)]);
    await expect(ann.heading('No comments yet')).toBeVisible();

    await comment(ben, 'Count me in');
    await buttonOn(card(ann, 'Count me in'), 'Reply').click();
    await expect(ann.text('Replying to Ben')).toBeVisible();
    await comment(ann, 'At eight');
    await buttonOn(card(ben, 'At eight'), 'Reply').click();
    await comment(ben, 'See you');
    await expect(card(ann, 'See you').getByRole('link')).toHaveText(`@${ann.account.rider.handle}`);
    for (const phone of [ann, ben]) await expect(phone.button('3 comments')).toBeVisible();

    await openPost(ben, postId);
    // The last reply is on show already if the cache was written before the app closed.
    await ben.button(/^View (1 reply|2 replies)$/).click();
    await buttonOn(card(ben, 'At eight'), 'Comment options').click();
    await expect(ben.button('Report')).toBeVisible();
    await expect(ben.button('Delete')).toBeHidden();
    await ben.closeSheet();
    await fromMenu(ben, card(ben, 'See you'), 'Delete');
    await ben.confirm('Delete');
    await expect(card(ann, 'See you')).toBeHidden();
    await expect(ann.button('2 comments')).toBeVisible();

    await buttonOn(card(ben, 'Count me in'), 'Reply').click();
    await fromMenu(ann, card(ann, 'Count me in'), 'Delete');
    await ann.confirm('Delete');
    for (const phone of [ann, ben]) {
      await expect(phone.heading('No comments yet')).toBeVisible();
      await expect(phone.button('0 comments')).toBeVisible();
    }
    await comment(ben, 'Too late');
    await expect(buttonOn(card(ben, 'Too late'), 'Discard')).toBeVisible();

    await ann.account.call('deletePost', { id: postId });
    await openPost(ben, postId);
    await expect(ben.heading('Not available')).toBeVisible();
  });

  test('outlast a kill, typed or sent, and arrive once', async ({ newRider }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), riderNamed('Ben')]);
    const [postId, otherId] = [await publish(ben, 'Sunday loop'), await publish(ben, 'Monday')];
    const field = ann.field('Add a comment');
    const typed = 'I can bring a pump and two spare tubes i';

    await openPost(ann, postId);
    await field.fill(typed);
    await openPost(ann, otherId);
    await expect(field).toHaveValue('');
    await openPost(ann, postId);
    await expect(field).toHaveValue(typed);

    await untilCached(ann, 'Sunday loop');
    await ann.world('setOffline', true);
    await comment(ann, 'Meet at the bridge?');
    const sent = card(ann, 'Meet at the bridge?');
    await expect(sent).toContainText('Waiting for a connection');
    await openPost(ann, postId);
    await expect(sent).toContainText('Waiting for a connection');
    await expect(field).toHaveValue('');

    const calls = await loseFirstReply(ann, 'addComment');
    await ann.world('setOffline', false);
    await expect.poll(() => calls.count).toBe(2);
    await expect(sent).toHaveText([/Just now/]);
    await expect(ann.button('1 comment')).toBeVisible();
    expect((await storedPost(postId)).commentCount).toBe(1);
  });

  test('keep their own direction and their limit, open only web links, and page', async ({
    newRider,
  }) => {
    const [ann, ben] = await Promise.all([newRider('Ann'), riderNamed('Ben')]);
    const postId = await publish(ben, '🛴 جولة مسائية');
    for (let number = 1; number <= 22; number++) await remark(ben, postId, `Remark ${number}.`);
    const { handle } = ben.rider;
    await remark(
      ben,
      postId,
      `@${handle} @nobody_here https://example.com/map ftp://example.com tel:555`,
    );
    await openPost(ann, postId);

    await expect(card(ann, '@nobody_here').getByRole('link')).toHaveText([
      `@${handle}`,
      'https://example.com/map',
    ]);
    const opened = await ann.page.evaluateHandle(() => {
      const urls: string[] = [];
      window.open = (url) => (urls.push(String(url)), null);
      return urls;
    });
    await ann.page.getByRole('link', { name: 'https://example.com/map' }).click();
    expect(await opened.jsonValue()).toEqual(['https://example.com/map']);
    await ann.page.getByRole('link', { name: handle }).click();
    await expect(ann.heading('Profile')).toBeVisible();
    await ann.button('Back').click();

    await comment(ann, 'Nice');
    await expect(ann.text('🛴 جولة مسائية')).toHaveCSS('text-align', 'right');
    await expect(card(ann, 'Nice').getByText('Nice')).toHaveCSS('text-align', 'left');

    const longest = `${'a'.repeat(496)}👍🏽`;
    await ann.field('Add a comment').fill(`${longest}a`);
    await expect(ann.text('Too long: 501 / 500')).toBeVisible();
    await expect(ann.button('Send')).toBeDisabled();
    await comment(ann, longest);
    await expect(ann.button('25 comments')).toBeVisible();

    await scrollDownTo(ann, card(ann, 'Remark 1.'));
  });
});
