import type { Locator } from '@playwright/test';

import { i18n } from '@/lib/i18n';
import { speak } from '@/lib/i18n/languages';

import { expect, test } from './fixtures';

const t = i18n.getFixedT('ar');
const leftEdgeOf = async (control: Locator) => (await control.boundingBox())!.x;

test('Arabic mirrors the app at once, but not the map', async ({ newRider }) => {
  await speak('ar');
  const ann = await newRider('Ann');
  const marker = await ann.ownMarker().elementHandle();
  const markerEdge = async () => (await marker!.boundingBox())?.x;
  const edgeInEnglish = await markerEdge();

  await ann.tab('You').click();
  await ann.button('Settings').click();
  await ann.button('Language English').click();
  await expect(
    ann.page.getByRole('radiogroup', { name: 'Language' }).getByRole('radio'),
  ).toHaveCount(21);
  await ann.choice('العربية').click();

  const back = ann.button(t('back'));
  await expect.poll(() => leftEdgeOf(back)).toBeGreaterThan(300);
  await back.click();
  const [map, you] = [ann.tab(t('tabs.map')), ann.tab(t('tabs.you'))];
  await map.click();
  expect(await leftEdgeOf(map)).toBeGreaterThan(await leftEdgeOf(you));
  await expect.poll(markerEdge).toBe(edgeInEnglish);
});
