import { RestAccount } from '@/dev/riders/RestAccount';
import { startMeetup } from '@/dev/samples/groupRide/meetup';
import { type LatLng, travel } from '@/domain/geo/point';
import { pathTo } from '@/domain/links';
import { LIVE_LIMITS } from '@/domain/live/limits';
import type { LivePosition } from '@/domain/live/position';
import { HOUR_MS, SECOND_MS } from '@/domain/time';

import { adminDb, ports } from '../support/backend';
import { test as base, expect, type Rider, storedFor } from './fixtures';
import { passerby } from './passerby';

const A_SUMMARY_LATER = { timeout: 40 * SECOND_MS };

/** Olga and Pia have left the meeting point, and wait 1 km up a road to the north. */
async function setOff(town: LatLng) {
  const details: Partial<LivePosition> = { heading: 0 };
  const [olga, pia] = [await passerby('Olga', town, details), await passerby('Pia', town, details)];
  const organiser = new RestAccount(ports, olga.account.uid);
  const words = { title: 'Night owls', description: '' };
  const id = await startMeetup(adminDb, organiser, [town, travel(town, 0, 5000)], words);
  await pia.account.call('joinMeetup', { id });
  Object.assign(details, { audience: 'meetup', audienceId: id });

  let frontM = 1150;
  const publish = () =>
    Promise.all([
      olga.appearAt(travel(town, 0, frontM)),
      pia.appearAt(travel(town, 0, frontM - 150)),
    ]);
  await publish();
  const timer = setInterval(publish, LIVE_LIMITS.publishEveryMs);

  return {
    id,
    olga: olga.account,
    pia: pia.account,
    stop: () => clearInterval(timer),
    rideOn(metres: number) {
      frontM += metres;
      return publish();
    },
    async welcome(rider: Rider) {
      await rider.account.call('joinMeetup', { id });
      await rider.open(pathTo('meetups', id));
      await rider.button('Ride with the group').click();
    },
    async asOlgaSees({ account }: Rider) {
      const { riders } = await organiser.call('readGroupRide', { meetupId: id });
      return riders.find(({ riderId }) => riderId === account.uid);
    },
  };
}

const test = base.extend<{ group: Awaited<ReturnType<typeof setOff>> }>({
  async group({ town }, provide) {
    const group = await setOff(town);
    await provide(group);
    group.stop();
  },
});

const alertsOn = async (rider: Rider) => (await rider.world('alerts')).map(({ title }) => title);

test(
  'a latecomer finds the group, is dropped and returns',
  { tag: '@group' },
  async ({ group, newRider, town }) => {
    // By this phone's clock, the meetup is hours away.
    const ben = await newRider('Ben', { clockOffMs: -3 * HOUR_MS });
    await passerby('Zed', travel(town, 10, 1000));
    await ben.world('setSpeed', 100);
    await group.welcome(ben);
    await expect(ben.button('Pick my home on the map')).toBeVisible();
    await expect(ben.button('Hide me around here')).toBeHidden();
    // The sheet may stay open if answered before it settles.
    await ben.world('wait', 2);
    await ben.button('Show me here').click();
    await expect(ben.page.getByRole('dialog')).toBeHidden();
    await expect(ben.text('Visible to your meetup')).toBeVisible();
    await expect(ben.text(/^Group: .+, about 5 min$/)).toBeVisible();
    await ben.button('Keep the group in view').click();
    await expect(ben.marker(/^(Olga|\d riders here)$/).first()).toBeInViewport();

    await ben.world('setSpeed', 100);
    await ben.ride(0.85);
    await expect(ben.text('With the group, 3 of 3')).toBeVisible(A_SUMMARY_LATER);
    expect(await alertsOn(ben)).not.toContain("You've lost the group");

    await group.rideOn(600);
    await expect(ben.text(/^Dropped by \d+ m$/)).toBeVisible({ timeout: 90 * SECOND_MS });
    expect(await alertsOn(ben)).toContain("You've lost the group");
    expect(await group.asOlgaSees(ben)).toMatchObject({ standing: 'dropped' });

    await ben.ride(0.6);
    await expect.poll(() => alertsOn(ben), A_SUMMARY_LATER).toContain("You're back with the group");
    await ben.finishRide();
    await ben.button('Save ride').click();
    await ben.tab('Map').click();
    await expect(ben.sharingSwitch()).not.toBeChecked();
  },
);

test(
  'signals go both ways, and removal ends seeing and being seen',
  { tag: '@group' },
  async ({ group, newRider, town }) => {
    const cy = await newRider('Cy', { at: travel(town, 0, 900) });
    await cy.shareForFirstTime('Show me here');
    await group.pia.call('signalGroup', { meetupId: group.id, kind: 'help' });
    await group.welcome(cy);
    await cy.button('Share with this meetup').click();
    await expect(cy.text('Visible to your meetup')).toBeVisible();
    await expect(cy.marker('Pia, Need help')).toBeVisible();

    await group.olga.call('signalGroup', { meetupId: group.id, kind: 'wait' });
    await cy.toggle('Low battery').click();
    await expect(cy.toggle('Low battery')).toBeChecked();
    await expect.poll(() => alertsOn(cy)).toContain('Please wait');
    expect(await group.asOlgaSees(cy)).toMatchObject({ signal: { kind: 'battery' } });
    await cy.button(/^Group ride: /).click();
    await expect(cy.text('Wait · Organiser · In the group')).toBeVisible();
    await cy.closeSheet();
    await cy.toggle('Low battery').click();
    await expect(cy.toggle('Low battery')).not.toBeChecked();

    await group.olga.call('removeAttendee', { id: group.id, riderId: cy.account.uid });
    await expect(cy.text('The group ride has ended for you')).toBeVisible();
    await expect(cy.text('Nobody can see where you are')).toBeVisible();
    await expect(cy.marker(/Olga|Pia|riders here/)).toHaveCount(0);
    expect(await storedFor(cy, 'livePositions')).toEqual([]);
    expect(await group.asOlgaSees(cy)).toBeUndefined();

    await cy.sharingSwitch().click();
    await cy.button('Use my usual setting').click();
    await expect(cy.text('Visible to everyone')).toBeVisible();
  },
);
