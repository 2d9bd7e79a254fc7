import { nextStepAfter, statusAt } from '@/domain/meetups/meetup';

import { buildQuery } from '../core/buildQuery';
import { forEachDue } from '../core/pages';
import type { Server } from '../core/services';
import { closeGathering, readGathering, storeGathering, tellAttendees } from './gathering';

/** Reminds of, starts and finishes each meetup whose time for that has come. */
export function advanceMeetups(server: Server): Promise<void> {
  const { db } = server;
  const now = server.clock.now();
  return forEachDue(buildQuery(db, 'dueMeetups', { nextStepAt: now }), ({ id }) =>
    db.runTransaction(async (transaction) => {
      const gathering = await readGathering(db, transaction, id);
      if (!gathering || (gathering.meetup.nextStepAt ?? Infinity) > now) return;

      const { meetup, chat } = gathering;
      const status = statusAt(meetup, now);
      if (status === 'finished') return void closeGathering(server, transaction, gathering, status);
      if (status === 'scheduled') tellAttendees(server, transaction, meetup, 'meetupSoon');
      storeGathering(db, transaction, {
        chat,
        meetup: { ...meetup, status, nextStepAt: nextStepAfter(meetup, now) },
      });
    }),
  );
}
