import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const APP = '#root';
const LEAST_TARGET = 44;
/** Links within a sentence are exempt, as they are in WCAG. */
const TARGETS = 'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch]';

/** Left to itself, each run would load axe again and open a second page, which takes most of its time. */
async function axe(page: Page): Promise<AxeBuilder> {
  const isLoaded = await page.evaluate(() => 'axe' in window);
  return new AxeBuilder({ page, axeSource: isLoaded ? ';' : undefined })
    .include(APP)
    .options({ resultTypes: ['violations'] })
    .setLegacyMode();
}

async function seriousFaults(check: AxeBuilder): Promise<string[]> {
  const { violations } = await check.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html}`),
    );
}

const smallTargets = (page: Page): Promise<string[]> =>
  page
    .locator(APP)
    .locator(TARGETS)
    .filter({ visible: true })
    .evaluateAll(
      (targets: HTMLElement[], least) =>
        targets
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(
            (one) => `${one.offsetWidth}×${one.offsetHeight}: ${one.ariaLabel ?? one.innerText}`,
          ),
      LEAST_TARGET,
    );

/** Serious and critical axe faults in what is showing, poor contrast in the dark, and small targets. */
export async function accessFaults(page: Page): Promise<string[]> {
  const faults = [...(await smallTargets(page)), ...(await seriousFaults(await axe(page)))];
  await page.emulateMedia({ colorScheme: 'dark' });
  faults.push(...(await seriousFaults((await axe(page)).withRules('color-contrast'))));
  await page.emulateMedia({ colorScheme: 'light' });
  return faults;
}
