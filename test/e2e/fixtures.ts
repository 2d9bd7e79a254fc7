import { test as base, expect } from '@playwright/test';
import { randomInt } from 'node:crypto';

import type { LatLng } from '@/domain/geo/point';

import { adminDb, createTestRider, type TestRider } from '../support/backend';
import { Phone } from './Phone';

export type Rider = Phone & { readonly account: TestRider };

interface Fixtures {
  /** Tests share one backend, so each rides somewhere far from the others. */
  town: LatLng;
  /** A fresh install. */
  newPhone(options?: { clockOffMs?: number }): Promise<Phone>;
  /** A rider with a profile, signed in on a fresh install and looking at the map. */
  newRider(name: string, options?: { at?: LatLng; clockOffMs?: number }): Promise<Rider>;
}

export const test = base.extend<Fixtures>({
  town: ({}, provide) =>
    provide({ lat: randomInt(-5000, 3000) / 100, lng: randomInt(-17000, 17000) / 100 }),

  async newPhone({ browser }, provide) {
    const phones: Phone[] = [];
    const crashes: Error[] = [];
    await provide(async ({ clockOffMs } = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce' });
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
    provide(async (displayName, { at = town, clockOffMs } = {}) => {
      const [account, phone] = await Promise.all([
        createTestRider({ displayName }),
        newPhone({ clockOffMs }),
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
