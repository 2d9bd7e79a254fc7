import { travel } from '@/domain/geo/point';
import { blurPlace, type Listing, MARKET_LIMITS, type Offer } from '@/domain/market/listing';
import type { MarketFilter } from '@/domain/market/search';
import { filesOf } from '@/domain/media/media';
import { type Cursor, PAGE_SIZE } from '@/domain/page';
import { deleteAll } from '@/functions/src/core/pages';
import { expireListings } from '@/functions/src/market/listings';

import { offerOf } from '../support/offers';
import { answerTo, inTurn, type Onboarded, setUpServer } from './harness';

const { server, db, onboard, pass, photoOf, read, removed, runErrandsTwice } = setUpServer();

const DOOR = { lat: 41.88123, lng: -87.63456 };
let ann: Onboarded;
let bob: Onboarded;

beforeEach(async () => {
  [ann, bob] = await Promise.all([onboard(), onboard(), deleteAll(db.collection('listings'))]);
});

async function sell(changes: Partial<Offer> = {}, seller = ann) {
  pass(1);
  return (await seller.call('saveListing', offerOf(photoOf(seller.uid), changes))).listing;
}

const change = ({ id }: Listing, to: 'sold' | 'relist' | 'feature', rider = ann) =>
  answerTo(rider.call('changeListing', { id, change: to }));

const subscribe = ({ uid }: Onboarded) => db.doc(`access/${uid}`).update({ isSubscriber: true });

async function found(
  changes: Partial<MarketFilter> = {},
  buyer = bob,
  after: Cursor | null = null,
): Promise<string[]> {
  const filter = { sought: '', category: null, within: null, ...changes };
  const { rows, next } = await buyer.call('findListings', { filter, after });
  return [...rows.map(({ title }) => title), ...(next ? await found(changes, buyer, next) : [])];
}

describe('listings', () => {
  test('are stored blurred, and once however often they are sent', async () => {
    const offer = offerOf(photoOf(ann.uid), { place: DOOR });
    const first = await sell(offer);
    expect(await sell(offer)).toEqual(first);
    expect(await read(`listings/${offer.id}`)).toMatchObject({
      place: blurPlace(DOOR),
      city: 'Chicago',
    });
    expect(await found()).toHaveLength(1);
  });

  test('are found by words, category and distance', async () => {
    await sell({ title: 'Trottinette Électrique', place: travel(DOOR, 270, 9900) });
    await sell({ title: 'Electric pump', category: 'accessory', place: travel(DOOR, 180, 14_000) });
    await sell({ title: 'Brake disc', category: 'part', place: travel(DOOR, 300, 80_000) });
    await sell({ title: 'Electric horn', category: 'part', place: { lat: 52.5, lng: 13.4 } });

    expect(await found({ within: { km: 10, of: DOOR } })).toEqual(['Trottinette Électrique']);
    expect(await found({ within: { km: 25, of: DOOR } })).toHaveLength(2);
    expect(await found({ within: { km: 100, of: DOOR }, category: 'part' })).toEqual([
      'Brake disc',
    ]);
    expect(await found({ sought: 'ÉLECTR' })).toEqual([
      'Electric horn',
      'Electric pump',
      'Trottinette Électrique',
    ]);
    expect(await found({ sought: 'pump electric' })).toEqual(['Electric pump']);
    expect(await found({ sought: 'electric', category: 'scooter' })).toEqual([]);
  });

  test('made in one millisecond page without a gap or a repeat', async () => {
    const titles = Array.from({ length: PAGE_SIZE + 3 }, (_, index) => `Tyre ${100 + index}`);
    for (const title of titles) await ann.call('saveListing', offerOf(photoOf(ann.uid), { title }));
    expect((await found()).sort()).toEqual(titles);
  });

  test('are kept from both sides of a block, and stay hidden through an edit', async () => {
    const cy = await onboard();
    const { id } = await sell({ title: 'From Ann' });
    await sell({ title: 'From Bob' }, bob);
    await ann.call('changeTie', { riderId: bob.uid, change: 'block' });
    expect([await found({}, ann), await found({}, bob)]).toEqual([['From Ann'], ['From Bob']]);

    await db.doc(`listings/${id}`).update({ hidden: true });
    await sell({ id, title: 'From Ann again' });
    expect(await found({}, cy)).toEqual(['From Bob']);
  });

  test('can be changed only by their seller, with their own photos', async () => {
    const listing = await sell();
    const { id, photos } = listing;
    expect([
      await answerTo(sell({ id }, bob)),
      await change(listing, 'sold', bob),
      await answerTo(bob.call('deleteListing', { id })),
      await answerTo(sell({ photos }, bob)),
    ]).toEqual(['not_allowed', 'not_allowed', 'not_allowed', 'foreign_media']);
    expect(await read(`listings/${id}`)).toMatchObject(listing);
  });

  test('lose the photos that an edit or a deletion leaves unused', async () => {
    const [kept, dropped] = [photoOf(ann.uid), photoOf(ann.uid)];
    const { id } = await sell({ photos: [kept, dropped] });
    await sell({ id, photos: [kept] });
    await runErrandsTwice();
    expect(new Set(removed.filter((url) => url.includes(ann.uid)))).toEqual(
      new Set(filesOf([dropped])),
    );

    await inTurn(2, () => ann.call('deleteListing', { id }));
    await runErrandsTwice();
    expect(removed).toEqual(expect.arrayContaining(filesOf([kept])));
    expect(await read(`listings/${id}`)).toBeUndefined();
  });

  test('leave searches when sold, and neither editing nor relisting moves them up', async () => {
    const older = await sell({ title: 'Older' });
    await sell({ title: 'Newer' });
    await change(older, 'sold');
    await sell({ id: older.id, title: 'Renamed' });
    expect(await found()).toEqual(['Newer']);

    await change(older, 'relist');
    expect(await found()).toEqual(['Newer', 'Renamed']);
    expect(await found({ sought: 'older' })).toEqual([]);
  });

  test('expire at 60 days, before the job has run too, and can then be listed again', async () => {
    const early = await sell({ title: 'Relisted early' });
    const late = await sell({ title: 'Relisted late' });
    pass(MARKET_LIMITS.listedMs - 3);
    await sell({ title: 'Fresh' });
    await expireListings(server);
    expect(await found()).toHaveLength(3);

    pass(2);
    expect(await found()).toEqual(['Fresh']);
    await change(early, 'relist');
    const [once, twice] = await inTurn(2, async () => {
      await expireListings(server);
      return db.doc(`listings/${late.id}`).get();
    });
    expect(once?.data()).toMatchObject({ status: 'expired', prefixes: [] });
    expect(twice?.updateTime).toEqual(once?.updateTime);

    pass(1);
    await change(late, 'relist');
    expect(await found()).toEqual(['Relisted late', 'Relisted early', 'Fresh']);
  });

  test('are featured by subscribers only, one a week, and then come first', async () => {
    const [first, second] = [await sell({ title: 'First' }), await sell({ title: 'Second' })];
    expect(await change(first, 'feature')).toBe('needs_subscription');
    await subscribe(ann);
    await change(first, 'sold');
    expect(await change(first, 'feature')).toBe('gone');
    await change(first, 'relist');
    expect(await inTurn(2, () => change(first, 'feature'))).toEqual(['ok', 'ok']);

    pass(MARKET_LIMITS.featuredMs - 2);
    await sell({ title: 'Third' });
    expect(await found()).toEqual(['First', 'Third', 'Second']);
    await ann.call('deleteListing', { id: first.id });
    expect(await change(second, 'feature')).toBe('featured_already');
    pass(1);
    expect(await change(second, 'feature')).toBe('ok');
  });

  test('that race to be featured leave one winner', async () => {
    await subscribe(ann);
    const listings = await inTurn(3, () => sell());
    const answers = await Promise.all(listings.map((listing) => change(listing, 'feature')));
    expect(answers.sort()).toEqual(['featured_already', 'featured_already', 'ok']);
  });
});

test('an edit brings no deleted listing back', async () => {
  const offer = offerOf(photoOf(ann.uid));
  const edit = () => answerTo(ann.call('saveListing', { ...offer, isEdit: true }));
  await sell(offer);
  expect(await edit()).toBe('ok');
  await ann.call('deleteListing', { id: offer.id });
  expect([await edit(), await found()]).toEqual(['gone', []]);
});
