import { ANSWERS } from '@/dev/billing/standInStore';
import { RestAccount } from '@/dev/riders/RestAccount';
import { uploadFile } from '@/dev/samples/upload';
import { directId } from '@/domain/chat/conversation';
import { travel } from '@/domain/geo/point';
import { pathTo } from '@/domain/links';
import { blurPlace, type Listing, type Offer } from '@/domain/market/listing';
import { filesOf } from '@/domain/media/media';

import { adminDb, ports, type TestRider } from '../support/backend';
import { offerOf } from '../support/offers';
import { fromMenu, intercept, loseFirstReply, riderNamed } from './feed';
import { expect, test } from './fixtures';
import type { Phone } from './Phone';
import { hasTags, taggedPhoto } from './pictures';

const SIZE = { w: 64, h: 64 };
const PHOTO = taggedPhoto('item.jpg', SIZE);

const tile = (phone: Phone, title: string) => phone.button(new RegExp(`^${title}, `));
const fromOptions = (phone: Phone, action: string) =>
  fromMenu(phone, phone.page.locator('body'), action);

async function sell(seller: TestRider, changes: Partial<Offer>) {
  const url = await uploadFile(new RestAccount(ports, seller.uid), 'image', PHOTO.buffer);
  const offer = offerOf({ kind: 'image', url, cardUrl: url, ...SIZE, blur: '', alt: '' }, changes);
  return (await seller.call('saveListing', offer)).listing;
}

async function listingsOf({ uid }: TestRider) {
  const { docs } = await adminDb.collection('listings').where('sellerId', '==', uid).get();
  return docs.map((found) => found.data() as Listing);
}

async function startListing(phone: Phone, title: string, price: string) {
  await phone.tab('Market').click();
  await phone.button('New listing').click();
  await phone.field('Title').fill(title);
  await phone.field('Price').fill(price);
}

async function addPhoto(phone: Phone) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Add photos').click();
  await (await chooser).setFiles(PHOTO);
  await expect(phone.button('Remove Photo')).toBeVisible();
}

async function chooseCurrency(phone: Phone, sought: string, choice: string) {
  await phone.button(/^Currency/).click();
  await phone.field('Currency code, name or country').fill(sought);
  await phone.choice(choice).click();
}

test('acceptance 10: a listing needs a photo, and with one appears in search within 10 km', async ({
  newRider,
  town,
}) => {
  const ann = await newRider('Ann Lee');
  const sent: Offer[] = [];
  await intercept(ann, 'saveListing', (route) => {
    sent.push(route.request().postDataJSON().data.input);
    return route.fallback();
  });
  await startListing(ann, 'Trottinette Électrique', '1 299');
  await expect(ann.button('Publish')).toBeDisabled();
  await expect(ann.text('Add at least one photo.')).toBeVisible();

  await addPhoto(ann);
  await ann.button('Publish').click();
  await expect(tile(ann, 'Trottinette Électrique')).toBeVisible();
  expect(sent).toMatchObject([{ priceMinor: 129_900, place: blurPlace(town) }]);
  for (const url of filesOf(sent[0]!.photos)) {
    const stored = await fetch(url);
    expect([stored.status, hasTags(Buffer.from(await stored.arrayBuffer()))]).toEqual([200, false]);
  }

  await sell(ann.account, { title: 'Helmet', place: town });
  const bob = await newRider('Bob Ray', { at: travel(town, 90, 9000) });
  await bob.tab('Market').click();
  await expect(bob.choice('10 km')).toBeChecked();
  await expect(tile(bob, 'Helmet')).toBeVisible();
  await bob.field('Search the market').fill('ELECTRIQUE');
  await expect(tile(bob, 'Helmet')).toBeHidden();
  await expect(tile(bob, 'Trottinette Électrique')).toContainText('$1,299');
});

test('a buyer filters, reads a listing and messages its seller', async ({ newRider, town }) => {
  const ann = await riderNamed('Ann Lee');
  const { id } = await sell(ann, { title: 'Brake disc', category: 'part', place: town });
  const helmet = await sell(ann, {
    title: 'Far helmet',
    category: 'accessory',
    place: travel(town, 0, 20_000),
  });
  const bob = await newRider('Bob Ray');
  await bob.tab('Market').click();
  await expect(tile(bob, 'Brake disc')).toBeVisible();
  await bob.choice('Accessories').click();
  await expect(bob.heading('No matches')).toBeVisible();
  await bob.choice('25 km').click();
  await tile(bob, 'Far helmet').click();
  await expect(bob.text('Voltflock handles no payments')).toBeVisible();
  await expect(bob.text(/about (19|20|21)\skm away/)).toBeVisible();

  await bob.button('Message seller').click();
  await bob.field('Write a message').fill('Is it still for sale?');
  await bob.button('Send').click();
  const thread = adminDb.collection(`conversations/${directId(ann.uid, bob.account.uid)}/messages`);
  await expect
    .poll(async () => (await thread.get()).docs.map((message) => message.data()))
    .toMatchObject([{ text: 'Is it still for sale?', listingId: helmet.id }]);
  await expect(tile(bob, 'Far helmet')).toContainText('$250');

  await ann.call('changeListing', { id, change: 'sold' });
  await bob.open(pathTo('listings', id));
  await expect(bob.text('Sold')).toBeVisible();
  await expect(bob.button('Message seller')).toBeHidden();
});

test('a seller features, sells, relists and deletes', async ({ newRider, town }) => {
  const ann = await newRider('Ann Lee');
  await sell(ann.account, { title: 'Helmet', place: town });
  const { id } = await sell(ann.account, { title: 'Charger', place: town });
  await ann.open(pathTo('listings', id));
  await expect(ann.text('60 days left')).toBeVisible();
  await ann.button('Feature this listing').click();
  await ann.button('Subscribe').click();
  await ann.button(ANSWERS.pay).click();
  await expect(ann.text('You have Plus')).toBeVisible();
  await ann.button('Close').click();
  await ann.button('Feature this listing').click();
  await expect(ann.text('Featured')).toBeVisible();

  await ann.button('Back').click();
  await ann.tab('Market').click();
  await ann.button('My listings').click();
  await tile(ann, 'Helmet').click();
  await ann.button('Mark as sold').click();
  await ann.button('Back').click();
  await expect(tile(ann, 'Helmet')).toContainText('Sold');
  await tile(ann, 'Charger').click();
  await fromOptions(ann, 'Delete');
  await ann.confirm('Delete');
  await expect(ann.heading('My listings')).toBeVisible();
  await expect(tile(ann, 'Charger')).toBeHidden();

  await tile(ann, 'Helmet').click();
  await ann.button('List again').click();
  await ann.button('Feature this listing').click();
  await expect(ann.text("You've already featured a listing this week.")).toBeVisible();
  expect(await listingsOf(ann.account)).toMatchObject([{ status: 'active', featuredUntil: null }]);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a price is right however it is typed, and a failed send loses nothing', async ({
    newRider,
  }) => {
    const ann = await newRider('Ann Lee');
    async function editPrice(typed: string) {
      await fromOptions(ann, 'Edit');
      await expect(ann.field('Price')).toHaveValue('249,90');
      await ann.field('Price').fill(typed);
    }
    async function expectSaved(priceMinor: number, currency: string) {
      await expect(ann.field('Price')).toBeHidden();
      expect(await listingsOf(ann.account)).toMatchObject([{ priceMinor, currency }]);
    }

    await startListing(ann, 'E', '249,90 €');
    await addPhoto(ann);
    await ann.button('Publish').click();
    await expect(ann.text('A title must be 3–80 characters long.')).toBeVisible();
    await expect(ann.text(/^Enter only the amount in USD/)).toBeVisible();
    await ann.field('Title').fill('E-Roller');
    await chooseCurrency(ann, 'germany', 'Euro EUR');
    await expect(ann.text(/^Buyers will see: .*249.90/)).toBeVisible();
    await ann.button('Back').click();
    await ann.confirm('Cancel');

    await ann.world('setOffline', true);
    await ann.button('Publish').click();
    await expect(ann.text(/^Can't reach Voltflock/)).toBeVisible();
    await ann.world('setOffline', false);
    const calls = await loseFirstReply(ann, 'saveListing');
    await ann.button('Retry').click();
    await expect.poll(() => calls.count).toBe(1);
    await ann.button('Retry').click();
    await expectSaved(24_990, 'EUR');

    await tile(ann, 'E-Roller').click();
    const [before] = await listingsOf(ann.account);
    await editPrice('249.90');
    await ann.button('Save').click();
    await expectSaved(24_990, 'EUR');
    expect(await listingsOf(ann.account)).toEqual([before]);

    await editPrice('1.250');
    await chooseCurrency(ann, 'kwd', 'Kuwaiti dinar KWD');
    await ann.button('Save').click();
    await expect(ann.text(/^This can be read in two ways/)).toBeVisible();
    await ann.page
      .getByRole('radiogroup', { name: 'Which price do you mean?' })
      .getByRole('radio')
      .last()
      .click();
    const map = ann.page.getByRole('region', { name: 'Map for choosing the area' });
    await map.click({ position: { x: 20, y: 20 } });
    await ann.button('Save').click();
    await expectSaved(1_250_000, 'KWD');
    expect(await listingsOf(ann.account)).not.toMatchObject([{ place: before!.place }]);
  });
});
