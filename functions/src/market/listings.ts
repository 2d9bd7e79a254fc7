import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { cityNameAt } from '@/domain/cities/cityList';
import {
  blurPlace,
  isFeatured,
  isForSale,
  type Listing,
  MARKET_LIMITS,
  statusAt,
  withoutKeys,
} from '@/domain/market/listing';
import { withKeys } from '@/domain/market/search';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { collection, PATIENT } from '../core/documents';
import { forEachDue } from '../core/pages';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { unlessChanged } from '../core/unchanged';
import { type Viewer, viewerIn } from '../core/viewer';
import { dropMedia, requireOwnMedia } from '../media/ownMedia';

async function readOwn(db: Firestore, transaction: Transaction, { uid }: Viewer, id: string) {
  const stored = (await transaction.get(collection(db, 'listings').doc(id))).data();
  if (stored && stored.sellerId !== uid) throw refusal('not_allowed');
  return stored && withoutKeys(stored);
}

function store(db: Firestore, transaction: Transaction, listing: Listing): { listing: Listing } {
  transaction.set(collection(db, 'listings').doc(listing.id), withKeys(listing));
  return { listing };
}

const listedAt = (now: number) =>
  ({ status: 'active', expiresAt: now + MARKET_LIMITS.listedMs }) as const;

export const saveListing: Handler<'saveListing'> = (server, { isEdit, ...offer }, caller) => {
  const { db, clock } = server;
  // The app has blurred it already, but another client may not have.
  const place = blurPlace(offer.place);
  return db.runTransaction(async (transaction) => {
    const seller = await viewerIn(db, transaction, caller);
    requireOwnMedia(server, seller.uid, offer.photos);
    const before = await readOwn(db, transaction, seller, offer.id);
    if (isEdit && !before) throw refusal('gone');
    dropMedia(server, transaction, before?.photos ?? [], offer.photos);

    const now = clock.now();
    const first = {
      sellerId: seller.uid,
      featuredUntil: null,
      hidden: false,
      createdAt: now,
      rankAt: now,
    };
    return store(db, transaction, {
      ...first,
      ...listedAt(now),
      ...before,
      ...offer,
      place,
      city: cityNameAt(place),
    });
  });
};

function feature(
  db: Firestore,
  transaction: Transaction,
  { uid, access }: Viewer,
  listing: Listing,
  now: number,
): Listing {
  if (isFeatured(listing, now)) return listing;
  if (!isForSale(listing, now)) throw refusal('gone');
  if (!access.isSubscriber) throw refusal('needs_subscription');
  if ((access.featuredUntil ?? 0) > now) throw refusal('featured_already');

  const featuredUntil = now + MARKET_LIMITS.featuredMs;
  transaction.update(collection(db, 'access').doc(uid), { featuredUntil });
  return { ...listing, featuredUntil, rankAt: featuredUntil };
}

export const changeListing: Handler<'changeListing'> = ({ db, clock }, { id, change }, caller) =>
  db.runTransaction(async (transaction) => {
    const seller = await viewerIn(db, transaction, caller);
    const listing = await readOwn(db, transaction, seller, id);
    if (!listing) throw refusal('gone');

    const now = clock.now();
    if (change === 'feature')
      return store(db, transaction, feature(db, transaction, seller, listing, now));
    if (change === 'sold')
      return store(db, transaction, { ...listing, status: 'sold', expiresAt: null });
    const status = statusAt(listing, now);
    if (status === 'active') return { listing };
    // Only one that ran its course goes back to the top, or "sold" and back would be a free bump.
    const rankAt = status === 'expired' ? Math.max(now, listing.rankAt) : listing.rankAt;
    return store(db, transaction, { ...listing, ...listedAt(now), rankAt });
  }, PATIENT);

export const deleteListing: Handler<'deleteListing'> = (server, { id }, caller) => {
  const { db } = server;
  return db.runTransaction(async (transaction) => {
    const listing = await readOwn(db, transaction, await viewerIn(db, transaction, caller), id);
    dropMedia(
      server,
      transaction.delete(collection(db, 'listings').doc(id)),
      listing?.photos ?? [],
    );
    return null;
  });
};

export function expireListings({ db, clock }: Server): Promise<void> {
  return forEachDue(
    buildQuery(db, 'expiredListings', { expiresAt: clock.now() }),
    ({ ref, updateTime }) =>
      unlessChanged(
        ref.update(
          { status: 'expired', expiresAt: null, prefixes: [] },
          { lastUpdateTime: updateTime },
        ),
      ),
  );
}
