import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { CallableName } from '@/domain/callables';

import { callable } from './core/callable';
import type { Server, Services } from './core/services';
import { sweepExpired } from './jobs/sweepExpired';
import { closeLive, openLive } from './live/appearances';
import { readPositions } from './live/readPositions';
import { checkHandle, createRider } from './riders/onboarding';
import { deleteRide } from './rides/deleteRide';
import { submitRide } from './rides/submitRide';
import { requestSignInCode } from './signIn/requestSignInCode';
import { verifySignInCode } from './signIn/verifySignInCode';
import { changeTie } from './social/changeTie';
import { report } from './social/report';
import { searchRiders } from './social/searchRiders';

export const JOB_NAMES = ['sweepExpired'] as const;

export type Functions = Record<CallableName, HttpsFunction> &
  Record<(typeof JOB_NAMES)[number], ScheduleFunction>;

export function createFunctions(services: Services): Functions {
  const app = initializeApp();
  const server: Server = { ...services, db: getFirestore(app), auth: getAuth(app) };
  const { clock, db } = server;

  return {
    requestSignInCode: callable(server, 'requestSignInCode', requestSignInCode),
    verifySignInCode: callable(server, 'verifySignInCode', verifySignInCode),
    checkHandle: callable(server, 'checkHandle', checkHandle),
    createRider: callable(server, 'createRider', createRider),
    // A day-long ride unpacks to some 170,000 fixes, so an instance takes few at a time.
    submitRide: callable(server, 'submitRide', submitRide, { memory: '1GiB', concurrency: 8 }),
    deleteRide: callable(server, 'deleteRide', deleteRide),
    openLive: callable(server, 'openLive', openLive),
    closeLive: callable(server, 'closeLive', closeLive),
    readPositions: callable(server, 'readPositions', readPositions),
    tellTime: callable(server, 'tellTime', async () => ({ now: clock.now() })),
    changeTie: callable(server, 'changeTie', changeTie),
    searchRiders: callable(server, 'searchRiders', searchRiders),
    report: callable(server, 'report', report),

    sweepExpired: onSchedule('every 1 minutes', () => sweepExpired(db, clock.now())),
  };
}
