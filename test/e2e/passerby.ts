import { RestAccount } from '@/dev/riders/RestAccount';
import { geohashOf } from '@/domain/geo/geohash';
import type { LatLng } from '@/domain/geo/point';
import { toGrid } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import type { LivePosition } from '@/domain/live/position';

import { createTestRider, ports, type TestRider } from '../support/backend';

/** A rider without a browser, who publishes one position each time the test says so. */
export async function passerby(
  displayName: string,
  first: LatLng,
  details: Partial<LivePosition> = {},
) {
  const account = await createTestRider({ displayName });
  const client = new RestAccount(ports, account.uid);
  const { liveId: id } = await client.call('openLive', { appearanceId: 'only' });

  async function appearAt(place: LatLng) {
    const usual = { heading: 90, speedKmh: 18, audience: 'everyone', audienceId: null };
    const position = {
      ...usual,
      ...details,
      ...toGrid(place),
      userId: account.uid,
      fixAt: new Date(),
    };
    await client.commit([
      { collection: 'livePositions', id, data: position },
      {
        collection: 'beacons',
        id,
        data: { geohash: geohashOf(place, LIVE_LIMITS.beaconGeohashLength) },
      },
    ]);
  }

  await appearAt(first);
  return { account, appearAt };
}

export async function befriend(one: { account: TestRider }, other: { account: TestRider }) {
  await one.account.call('changeTie', { riderId: other.account.uid, change: 'follow' });
  await other.account.call('changeTie', { riderId: one.account.uid, change: 'follow' });
}
