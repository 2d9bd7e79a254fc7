import type { Firestore } from 'firebase-admin/firestore';

import type { CallableInput } from '@/domain/callables';
import { geohashOf } from '@/domain/geo/geohash';
import { toGrid } from '@/domain/live/grid';
import type { Media } from '@/domain/media/media';
import type { ReportTarget } from '@/domain/social/report';
import { DAY_MS } from '@/domain/time';
import { CASE_STATUSES, type Decision } from '@/domain/trust/moderation';
import { setModerator } from '@/functions/src/trust/moderation/role';

import { adminAuth, type TestAccount, uniqueEmail, uniqueName } from '../support/backend';
import { START } from './uploads';

/** In this process or over HTTP. */
type Rider = Pick<TestAccount, 'uid' | 'call'>;

/** For a caller who has no Auth user yet. */
export async function appoint<Given extends Rider>(rider: Given) {
  const email = uniqueEmail();
  await adminAuth.createUser({ uid: rider.uid, email, emailVerified: true });
  await setModerator(adminAuth, email, true);
  return { ...rider, email };
}

export const targetOf = (targetType: ReportTarget['targetType'], { id }: { id: string }) => ({
  targetType,
  targetId: id,
});

export const flag = (reporter: Rider, target: ReportTarget, note = '') =>
  reporter.call('report', { ...target, reason: 'offensive', note });

/** Looks on the first page of each list. */
export async function caseOn(moderator: Rider, { targetId }: ReportTarget) {
  for (const status of CASE_STATUSES) {
    const { rows } = await moderator.call('readCases', { status, after: null });
    const found = rows.find((one) => one.targetId === targetId);
    if (found) return found;
  }
  return undefined;
}

export async function decide(
  moderator: Rider,
  decision: Decision,
  target: ReportTarget,
  note = '',
) {
  const { id: caseId, reportCount } = (await caseOn(moderator, target))!;
  return moderator.call('decideCase', { caseId, decision, reportCount, note });
}

export async function offer(seller: Rider, photo: Media) {
  const item = {
    id: uniqueName(),
    title: 'Helmet',
    description: '',
    photos: [photo],
    place: START,
  };
  const terms = {
    category: 'accessory',
    condition: 'used',
    priceMinor: 2000,
    currency: 'USD',
  } as const;
  return (await seller.call('saveListing', { ...item, ...terms })).listing;
}

export async function organise(organiser: Rider, changes?: Partial<CallableInput<'saveMeetup'>>) {
  const plan = { id: uniqueName(), title: 'Sunday loop', description: '', capacity: 10 };
  const where = { startsAt: Date.now() + DAY_MS, place: START, savedRouteId: null };
  return (await organiser.call('saveMeetup', { ...plan, ...where, ...changes })).meetup;
}

export async function appear(db: Firestore, rider: Rider) {
  const { liveId } = await rider.call('openLive', { appearanceId: 'ride' });
  await db.doc(`beacons/${liveId}`).set({ geohash: geohashOf(START, 5) });
  await db.doc(`livePositions/${liveId}`).set({ userId: rider.uid, ...toGrid(START) });
  return liveId;
}
