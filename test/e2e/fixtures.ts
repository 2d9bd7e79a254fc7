import { test as base, expect } from '@playwright/test';
import { randomInt } from 'node:crypto';

import type { LatLng } from '@/domain/geo/point';

import { adminDb, createTestRider, type TestRider } from '../support/backend';
import { Phone } from './Phone';

export type Rider = Phone & { readonly account: TestRider };

interface Handset {
  /** Also gives the test `page.clock`. */
  clockOffMs?: number;
  animated?: boolean;
}

interface Fixtures {
  /** Tests share one backend, so each rides somewhere far from the others. */
  town: LatLng;
  /** A fresh install. */
  newPhone(options?: Handset): Promise<Phone>;
  /** A rider with a profile, signed in on a fresh install and looking at the map. */
  newRider(name: string, options?: Handset & { at?: LatLng }): Promise<Rider>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  town: ({}, provide) =>
    provide({ lat: randomInt(-5000, 3000) / 100, lng: randomInt(-17000, 17000) / 100 }),

  async newPhone({ browser }, provide) {
    const phones: Phone[] = [];
    const crashes: Error[] = [];
    await provide(async ({ clockOffMs, animated } = {}) => {
      const context = await browser.newContext({
        reducedMotion: animated ? 'no-preference' : 'reduce',
      });
      if (clockOffMs) await context.clock.install({ time: Date.now() + clockOffMs });
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => crashes.push(error));
      phones.push(phone);
      await phone.open();
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(crashes).toEqual([]);
  },

  newRider: ({ newPhone, town }, provide) =>
    provide(async (displayName, { at = town, ...handset } = {}) => {
      const [account, phone] = await Promise.all([
        createTestRider({ displayName }),
        newPhone(handset),
      ]);
      await phone.world('moveTo', at);
      await phone.signIn(account.email);
      await phone.allowPermissions();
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
