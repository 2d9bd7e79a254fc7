import { type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';

import type { CallableOutputs, RiderTotals } from '@/domain/callables';
import { pathTo } from '@/domain/links';
import { judgeRide } from '@/domain/ride/judge';
import { RIDE_LIMITS } from '@/domain/ride/limits';
import { MalformedFixesError, unpackFixes } from '@/domain/ride/packedFixes';
import { isKept, type RideFigures, type Verdict } from '@/domain/ride/ride';
import type { RideUpload } from '@/domain/ride/upload';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { requireSignedIn } from '../core/caller';
import { refusal } from '../core/refusal';
import { notify } from '../inbox/notify';
import { credit } from './credit';
import { openLogbook } from './logbook';
import { withRide } from './totals';

type Receipt = CallableOutputs['submitRide'];

export function judgeUpload({ legs, fixes }: RideUpload, now: number): Verdict {
  if (legs.some((leg) => leg.to > now + RIDE_LIMITS.clockLeadMs)) throw refusal('ride_in_future');
  try {
    return judgeRide(legs, unpackFixes(fixes));
  } catch (error) {
    throw error instanceof MalformedFixesError ? refusal('invalid_input', error.message) : error;
  }
}

function firstOverlap(db: Firestore, userId: string, ride: RideFigures): Query {
  const overlapping = buildQuery(db, 'overlappingRides', {
    userId,
    endedAt: Timestamp.fromMillis(ride.startedAt),
    startedAt: Timestamp.fromMillis(ride.endedAt),
  });
  // A ride that ended later than this began after ours, so the index scan can stop there.
  return overlapping
    .endAt(Timestamp.fromMillis(ride.endedAt + RIDE_LIMITS.longestMs))
    .select()
    .limit(1);
}

function receiptForKept(
  { flag, distanceKm }: Pick<RideFigures, 'flag' | 'distanceKm'>,
  totals: RiderTotals,
): Receipt {
  return { outcome: flag === null ? 'counted' : 'flagged', flag, distanceKm, totals };
}

export const submitRide: Handler<'submitRide'> = async (server, upload, caller) => {
  const { db, clock } = server;
  const userId = requireSignedIn(caller);
  const { outcome, ...figures } = judgeUpload(upload, clock.now());

  return db.runTransaction<Receipt>(async (transaction) => {
    const { rider, stored, totals, write } = await openLogbook(db, transaction, userId, upload.id);
    if (stored?.status === 'finished') return receiptForKept(stored, totals);
    if (stored?.status === 'discarded' || !isKept(outcome)) {
      return { outcome, flag: figures.flag, distanceKm: figures.distanceKm, totals };
    }

    // The query needs no lock of its own: while the logbook is open, no ride of theirs can change.
    const overlaps = async () => !(await firstOverlap(db, userId, figures).get()).empty;
    const ride = {
      userId,
      id: upload.id,
      status: 'finished',
      startedAt: Timestamp.fromMillis(figures.startedAt),
      endedAt: Timestamp.fromMillis(figures.endedAt),
      distanceKm: figures.distanceKm,
      durationS: figures.durationS,
      maxSpeedKmh: figures.maxSpeedKmh,
      line: figures.line,
      times: figures.times,
      flag: figures.flag ?? ((await overlaps()) ? 'overlap' : null),
      ...(upload.scooterId && { scooterId: upload.scooterId }),
      credited: true,
    } as const;
    const raised = withRide(totals, ride);
    await credit(
      server,
      transaction,
      { ...rider, profile: { ...rider.profile, ...raised } },
      ride,
      1,
    );
    write(ride, raised);
    if (raised.rankLevel > totals.rankLevel) {
      const about = { link: pathTo('riders', userId), count: raised.rankLevel };
      notify(server, transaction, userId, { id: `rank-${about.count}`, kind: 'rank', ...about });
    }
    return receiptForKept(ride, raised);
  });
};
