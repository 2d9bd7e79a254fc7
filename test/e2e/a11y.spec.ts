import { MINUTE_MS } from '@/domain/time';

import { NEWCOMER, screensLeftOut, SIGNED_IN } from '../tour';
import { accessFaults } from '../tour/accessFaults';
import { liveALife } from '../tour/life';
import type { Stop } from '../tour/stop';
import { walk } from '../tour/walk';
import { expect, test } from './fixtures';
import type { Phone } from './Phone';
import { storageOfUsedPhone } from './usedPhone';

test(
  'no screen has a serious axe fault or a target under 44 points',
  { tag: '@a11y' },
  async ({ newPhone, town }) => {
    test.setTimeout(8 * MINUTE_MS);
    expect(screensLeftOut()).toEqual([]);
    const life = await liveALife(town);
    const check = (stops: readonly Stop[], phone: Phone) =>
      walk(stops, phone, life, async ({ name }) =>
        expect.soft(await accessFaults(phone.page), name).toEqual([]),
      );

    const stored = await storageOfUsedPhone(life.rider.uid, town);
    await check([NEWCOMER], await newPhone());
    await check(SIGNED_IN, await newPhone({ stored }));
  },
);
