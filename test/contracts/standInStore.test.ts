import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { ANSWERS, standInStore } from '@/dev/billing/standInStore';
import { connectEmulatedBackend } from '@/dev/emulatedBackend';
import { LOOPBACK } from '@/dev/stack/addresses';
import { setSubscriber } from '@/functions/src/riders/subscription';

import { adminAuth, adminDb, createTestRider, ports } from '../support/backend';
import { PhoneStorage } from '../support/phoneStorage';
import { testBillingContract } from './billingContract';

const PRESSED = { purchased: ANSWERS.pay, refused: ANSWERS.refuse, cancelled: null };

afterAll(() => Promise.all(getApps().map(deleteApp)));

testBillingContract(async () => {
  const { uid } = await createTestRider();
  const backend = connectEmulatedBackend(LOOPBACK, ports, inMemoryPersistence, uid);
  await signInWithCustomToken(backend.auth, await adminAuth.createCustomToken(uid));
  const storage = new PhoneStorage();
  return {
    launch: (outcome) => standInStore(backend, storage, async () => PRESSED[outcome]),
    isSubscriberOnServer: async () =>
      (await adminDb.doc(`access/${uid}`).get()).get('isSubscriber'),
    forgetOnServer: () => setSubscriber(adminDb, uid, false),
  };
});
