import { type Browser, chromium, type Page } from '@playwright/test';
import path from 'node:path';

import { DEFAULT_PLACE } from '@/dev/city/chicago';
import { pageUrl } from '@/dev/stack/addresses';
import { LOCAL } from '@/dev/stack/folders';
import type { Language } from '@/domain/rider/preferences';

import { Phone } from '../e2e/Phone';
import { storageOfUsedPhone } from '../e2e/usedPhone';
import { ports } from '../support/backend';
import { chromiumLaunchOptions } from '../support/chromium';
import { clippedTexts } from './clippedTexts';
import { allowLargeText, reportFontScale, scaleTexts } from './largeText';
import type { Life } from './life';
import { NEWCOMER } from './newcomer';
import type { Stop } from './stop';
import { walk } from './walk';

export const SHOTS = path.join(LOCAL, 'shots');

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
] as const;
const SETTLE_MS = 400;
const PHONES_AT_ONCE = 2;

export interface Look {
  readonly name: string;
  readonly colorScheme?: 'light' | 'dark';
  readonly language?: Language;
  readonly fontScale?: number;
}

export const LIGHT: Look = { name: 'light' };
export const DARK: Look = { name: 'dark', colorScheme: 'dark' };

/** Sheets and lists measure themselves, and then lay out again. */
const layOut = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
  });

async function dress(page: Page, { colorScheme = 'light', language = 'en', fontScale = 1 }: Look) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((spoken) => window.simulator.speak(spoken), language);
  await reportFontScale(page, fontScale);
  // Laying out for large text brings other texts on show.
  for (let pass = 0; pass < (fontScale === 1 ? 1 : 2); pass++) {
    await scaleTexts(page, fontScale);
    await layOut(page);
  }
}

/** Saves what is showing in each look, at both sizes, and names clipped texts. */
export async function photograph(page: Page, name: string, looks: readonly Look[]) {
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_MS);
    for (const look of looks) {
      await dress(page, look);
      const file = `${name}.${size.width}.${look.name}.png`;
      await page.screenshot({ path: path.join(SHOTS, file) });
      const clipped = await clippedTexts(page);
      if (clipped.length > 0) console.log(`${file} clips: ${clipped.join(' | ')}`);
    }
    await dress(page, LIGHT);
  }
  await page.setViewportSize(SIZES[0]);
}

export async function phoneFor({ name }: Stop, browser: Browser, { rider }: Life): Promise<Phone> {
  const origin = pageUrl(ports.app);
  const stored = name === NEWCOMER.name ? [] : await storageOfUsedPhone(rider.uid, DEFAULT_PLACE);
  const page = await browser.newPage({
    baseURL: origin,
    viewport: SIZES[0],
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage: stored }] },
  });
  await allowLargeText(page);
  const phone = new Phone(page);
  await phone.open();
  await page.addStyleTag({ content: '#simulator-panel { display: none !important }' });
  return phone;
}

/** Walks each of `legs` on a phone of its own. */
export async function walkApart(
  legs: readonly Stop[],
  life: Life,
  visit: (page: Page, stop: Stop) => Promise<unknown>,
) {
  const browser = await chromium.launch({ ...chromiumLaunchOptions(), handleSIGINT: false });
  const waiting = legs.values();
  async function walkWaiting() {
    for (const leg of waiting) {
      const phone = await phoneFor(leg, browser, life);
      await walk([leg], phone, life, (stop) => visit(phone.page, stop));
      await phone.page.close();
    }
  }
  try {
    await Promise.all(Array.from({ length: PHONES_AT_ONCE }, walkWaiting));
  } finally {
    await browser.close();
  }
}
