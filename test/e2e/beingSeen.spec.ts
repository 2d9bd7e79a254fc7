import { travel } from '@/domain/geo/point';
import { NO_TIES } from '@/domain/social/ties';
import { MINUTE_MS } from '@/domain/time';

import { adminDb } from '../support/backend';
import { expect, storedFor, test } from './fixtures';
import { befriend, passerby } from './passerby';

test.describe('being seen', { tag: '@live' }, () => {
  test('phones ten minutes fast and ten minutes slow see each other live', async ({
    newRider,
    town,
  }) => {
    const riders = await Promise.all([
      newRider('Fast', { clockOffMs: 10 * MINUTE_MS }),
      newRider('Slow', { clockOffMs: -10 * MINUTE_MS, at: travel(town, 90, 120) }),
    ]);
    for (const rider of riders) {
      await rider.shareForFirstTime('Show me here');
      await rider.startRide();
      await expect(rider.text('Visible to everyone')).toBeVisible();
    }
    const [fast, slow] = riders;
    await expect(fast.marker('Slow')).toBeVisible();
    await expect(slow.marker('Fast')).toBeVisible();

    await fast.page.close();
    await slow.button('Pause').click();
    await expect(slow.text('Hidden while paused')).toBeVisible();
    await slow.page.clock.fastForward('02:01');
    await expect(slow.marker(/^Fast/)).toBeHidden();
  });

  test('narrowing to friends mid-ride hides the rider from a stranger at once', async ({
    newRider,
    town,
  }) => {
    const [ann, ben] = await Promise.all([
      newRider('Ann'),
      newRider('Ben', { at: travel(town, 0, 200) }),
    ]);
    await ben.shareForFirstTime('Show me here');
    await ben.startRide();
    await expect(ann.marker('Ben')).toBeVisible();

    await ben.button(/^Who can see you/).click();
    await ben.choice('Friends').click();
    await expect(ann.marker(/^Ben/)).toBeHidden();
    await expect(ben.text('Visible to friends')).toBeVisible();
    await ben.closeSheet();
    await ann.open();
    await expect(ann.text('No other riders nearby')).toBeVisible();

    await befriend(ann, ben);
    await expect(ann.marker('Ben, friend')).toBeVisible();
  });

  for (const [kind, field, member, told] of [
    ['clan', 'clanId', 'owls', 'Visible to your clan'],
    ['meetup', 'meetupIds', ['owls'], 'Visible to your meetup'],
  ] as const) {
    test(`a ride shared with a ${kind} shows to its members alone`, async ({ newRider, town }) => {
      const [ann, ben] = await Promise.all([
        newRider('Ann'),
        newRider('Ben', { at: travel(town, 0, 200) }),
      ]);
      await adminDb.doc(`access/${ben.account.uid}`).update({ [field]: member });
      await adminDb.doc(`ties/${ben.account.uid}`).set({ ...NO_TIES, [field]: member });
      await adminDb
        .doc(`preferences/${ben.account.uid}`)
        .update({ audience: { kind, id: 'owls' } });
      await ben.shareForFirstTime('Show me here');
      await ben.startRide();
      await expect(ben.text(told)).toBeVisible();
      await ann.open();
      await expect(ann.text('No other riders nearby')).toBeVisible();

      await adminDb.doc(`access/${ann.account.uid}`).update({ [field]: member });
      await ann.open();
      await expect(ann.marker('Ben')).toBeVisible();
    });
  }

  test('a block hides two riders from each other and ends their follows, until lifted', async ({
    newRider,
    town,
  }) => {
    const [ann, ben] = await Promise.all([
      newRider('Ann'),
      newRider('Ben', { at: travel(town, 90, 120) }),
    ]);
    await befriend(ann, ben);
    for (const rider of [ann, ben]) {
      await rider.shareForFirstTime('Show me here');
      await rider.startRide();
    }
    await expect(ben.marker('Ann, friend')).toBeVisible();

    await ann.marker('Ben, friend').click();
    await ann.button('Block').click();
    await ann.confirm('Block');
    await expect(ann.marker(/^Ben/)).toBeHidden();
    await expect(ben.marker(/^Ann/)).toBeHidden();
    await expect.poll(() => storedFor(ann, 'livePositions')).toHaveLength(1);
    await ben.button('Minimise the recorder').click();
    await expect(ben.text('No other riders nearby')).toBeVisible();

    await ann.button('Minimise the recorder').click();
    await ann.tab('You').click();
    await ann.button('Settings').click();
    await ann.button('Blocked riders').click();
    await expect(ann.page.getByRole('status').getByText('Visible to everyone')).toBeVisible();
    await ann.button('Unblock').click();
    await ann.confirm('Unblock');
    await expect(ann.heading('Nobody is blocked')).toBeVisible();
    await expect(async () => {
      await ben.open();
      await expect(ben.marker('Ann')).toBeVisible({ timeout: 8000 });
    }).toPass();
  });

  test('a block made offline holds at once, is listed, and can be lifted', async ({
    newRider,
    town,
  }) => {
    const ann = await newRider('Ann');
    await passerby('Ben', travel(town, 0, 200));
    await ann.marker('Ben').click();
    await ann.world('setOffline', true);
    await ann.button('Block').click();
    await ann.confirm('Block');
    await expect(ann.marker(/^Ben/)).toBeHidden();

    await ann.tab('You').click();
    await ann.button('Settings').click();
    await ann.button('Blocked riders').click();
    await ann.button('Unblock').click();
    await ann.confirm('Unblock');
    await ann.world('setOffline', false);
    await expect(ann.heading('Nobody is blocked')).toBeVisible();
  });

  test('a report keeps its note through an outage, and can block too', async ({
    newRider,
    town,
  }) => {
    const ann = await newRider('Ann');
    const ben = await passerby('Ben', travel(town, 0, 200));
    await ann.marker('Ben').click();
    await ann.button('Report').click();
    await ann.choice('Dangerous riding').click();
    await ann.field('Anything to add? (optional)').fill('Ran <b>two</b> red lights');
    await ann.toggle('Also block this rider').click();
    await ann.button('Back').click();
    await ann.confirm('Cancel');

    await ann.world('setOffline', true);
    await ann.button('Send report').click();
    await expect(ann.text(/^Can't reach Voltflock/)).toBeVisible();
    await ann.world('setOffline', false);
    await ann.button('Retry').click();
    await expect(ann.text('No other riders nearby')).toBeVisible();

    const reports = await adminDb
      .collection('reports')
      .where('targetId', '==', ben.account.uid)
      .get();
    expect(reports.docs.map((report) => report.data())).toMatchObject([
      {
        reporterId: ann.account.uid,
        reason: 'dangerous',
        note: 'Ran <b>two</b> red lights',
        status: 'open',
      },
    ]);
  });

  test('the indicator tells the truth after a kill, offline, and until the server confirms', async ({
    newRider,
    town,
  }) => {
    const [ann, ben] = await Promise.all([
      newRider('Ann'),
      newRider('Ben', { at: travel(town, 0, 200) }),
    ]);
    await ben.shareForFirstTime('Show me here');
    await ben.startRide();
    await expect(ann.marker('Ben')).toBeVisible();

    await ben.world('setGps', 'lost');
    await ben.world('skip', 20);
    await ben.open();
    await expect(ben.button('Hold to finish')).toBeVisible();
    await expect(ben.sharingSwitch()).toBeChecked();
    await expect(ben.text('Visible to everyone')).toBeVisible();
    await expect(ann.marker('Ben')).toBeVisible();

    await ben.world('setOffline', true);
    await expect(ben.text('Offline: position not updating')).toBeVisible();
    await ben.sharingSwitch().click();
    await expect(ben.text('Visible for up to 2 more minutes')).toBeVisible();
    await expect(ann.marker(/^Ben/)).toBeVisible();

    await ben.world('setOffline', false);
    await expect(ben.text('Nobody can see where you are')).toBeVisible();
    await expect(ann.marker(/^Ben/)).toBeHidden();
  });

  test('"This ride only" ends with the ride, and signing out takes the position down', async ({
    newRider,
  }) => {
    const ben = await newRider('Ben');
    await ben.sharingSwitch().click();
    await expect(ben.choice('Everyone')).toBeChecked();
    await ben.toggle('This ride only').click();
    await ben.closeSheet();
    await expect(ben.sharingSwitch()).not.toBeChecked();

    await ben.shareForFirstTime('Show me here');
    await ben.recordAndSave(0.5);
    await ben.tab('Map').click();
    await expect(ben.sharingSwitch()).not.toBeChecked();

    await ben.startRide();
    await ben.sharingSwitch().click();
    await expect(ben.text('Visible to everyone')).toBeVisible();
    await ben.button('Minimise the recorder').click();
    await ben.signOut();
    expect(await storedFor(ben, 'livePositions')).toEqual([]);
  });
});
