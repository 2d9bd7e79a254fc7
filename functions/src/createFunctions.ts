import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { expireCalls } from './chat/calls';
import { publish } from './core/callable';
import { collection, type Documents } from './core/documents';
import type { Server, Services } from './core/services';
import { retryErrands, runWhenDue } from './errands/runErrand';
import { HANDLERS } from './handlers';
import { migrate } from './jobs/migrate';
import { sweepExpired } from './jobs/sweepExpired';
import { expireListings } from './market/listings';
import { advanceMeetups } from './meetups/advanceMeetups';
import { followArea } from './privacy/recutLines';
import { queueRebuild } from './trust/queueRebuild';

export const JOB_NAMES = ['sweepExpired', 'retryErrands', 'meetDeadlines'] as const;

type Functions = Record<'api' | 'rideApi', HttpsFunction> &
  Record<(typeof JOB_NAMES)[number], ScheduleFunction> &
  Record<'onErrand' | 'onPrivateArea' | 'onPreferences', unknown>;

const EVERY_MINUTE = 'every 1 minutes';
const UNHURRIED = { memory: '512MiB', timeoutSeconds: 540 } as const;

export function createFunctions(services: Services): Functions {
  const app = initializeApp();
  const server: Server = { ...services, db: getFirestore(app), auth: getAuth(app) };
  const { clock, db } = server;

  return {
    api: publish(server, HANDLERS, 'api', { memory: '512MiB' }),
    // A day-long ride unpacks to some 170,000 fixes, so an instance takes few at a time.
    rideApi: publish(server, HANDLERS, 'rideApi', { memory: '1GiB', concurrency: 8 }),

    onErrand: onDocumentCreated({ document: 'errands/{id}', ...UNHURRIED }, async (event) => {
      const errand = event.data?.data() as Documents['errands'] | undefined;
      if (errand) await runWhenDue(server, collection(db, 'errands').doc(event.params.id), errand);
    }),
    onPrivateArea: onDocumentWritten(
      { document: 'privateAreas/{id}', retry: true, ...UNHURRIED },
      async ({ data }) => {
        const [was, is] = [data?.before, data?.after].map(
          (one) => one?.data() as Documents['privateAreas'] | undefined,
        );
        await followArea(server, was, is);
      },
    ),
    onPreferences: onDocumentUpdated(
      { document: 'preferences/{userId}', retry: true },
      async ({ data, params }) => {
        const [wasOff, isOff] = [data?.before, data?.after].map(
          (one) => one?.get('worldSharing') === 'off',
        );
        if (wasOff !== isOff) await queueRebuild(server, params.userId);
      },
    ),

    meetDeadlines: onSchedule({ schedule: EVERY_MINUTE, ...UNHURRIED }, async () => {
      await Promise.all(
        [advanceMeetups, expireCalls, expireListings, migrate].map((job) => job(server)),
      );
    }),
    sweepExpired: onSchedule(EVERY_MINUTE, () => sweepExpired(db, clock.now())),
    retryErrands: onSchedule({ schedule: EVERY_MINUTE, ...UNHURRIED }, () => retryErrands(server)),
  };
}
