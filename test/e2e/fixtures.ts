import { test as base, expect } from '@playwright/test';
import { randomInt } from 'node:crypto';

import { CHICAGO_GEONAMES_ID } from '@/dev/city/chicago';
import type { LatLng } from '@/domain/geo/point';

import { adminDb, createTestRider, type TestRider } from '../support/backend';
import { noteListeners } from './abandonedListeners';
import { Phone } from './Phone';
import { storageOfUsedPhone } from './usedPhone';

export type Rider = Phone & { readonly account: TestRider };

interface Handset {
  /** Also gives the test `page.clock`. */
  clockOffMs?: number;
  animated?: boolean;
}

interface Fixtures {
  /** Tests share one backend, so each rides somewhere far from the others. */
  town: LatLng;
  /** A fresh install, unless it is given something `stored`. */
  newPhone(options?: Handset & { stored?: { name: string; value: string }[] }): Promise<Phone>;
  /** A rider with a profile, already signed in and looking at the map. */
  newRider(name: string, options?: Handset & { at?: LatLng; homeCityId?: number }): Promise<Rider>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  town: ({}, provide) =>
    provide({ lat: randomInt(-5000, 3000) / 100, lng: randomInt(-17000, 17000) / 100 }),

  async newPhone({ browser, baseURL }, provide) {
    const phones: Phone[] = [];
    const crashes: Error[] = [];
    const cleanUps: (() => Promise<unknown>)[] = [];
    await provide(async ({ clockOffMs, animated, stored = [] } = {}) => {
      const context = await browser.newContext({
        reducedMotion: animated ? 'no-preference' : 'reduce',
        storageState: {
          cookies: [],
          origins: [{ origin: new URL(baseURL!).origin, localStorage: stored }],
        },
      });
      cleanUps.push(await noteListeners(context));
      if (clockOffMs) await context.clock.install({ time: Date.now() + clockOffMs });
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => crashes.push(error));
      phones.push(phone);
      await phone.open();
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
    expect(crashes).toEqual([]);
  },

  newRider: ({ newPhone, town }, provide) =>
    provide(async (displayName, options = {}) => {
      const { at = town, homeCityId = CHICAGO_GEONAMES_ID, ...handset } = options;
      const account = await createTestRider({ displayName, homeCityId });
      const stored = await storageOfUsedPhone(account.uid, at);
      const phone = await newPhone({ ...handset, stored });
      // The emulator loses a write that meets a listener's start. The map's listeners start last.
      await expect(phone.nearbyCount()).toBeVisible();
      return Object.assign(phone, { account });
    }),
});

export { expect };

export async function totalKmOf({ account }: Rider): Promise<number> {
  return (await adminDb.doc(`users/${account.uid}`).get()).get('totalKm');
}

export async function storedFor({ account }: Rider, collection: string) {
  const found = await adminDb.collection(collection).where('userId', '==', account.uid).get();
  return found.docs.map((document) => document.data());
}
