import { randomUUID } from 'node:crypto';

import { beaconCellOf, toGrid } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import type { LivePosition } from '@/domain/live/position';
import type { Preferences } from '@/domain/rider/preferences';

import { metresIn, type PathFollower } from '../city/pathFollower';
import type { RestAccount, Write } from './RestAccount';

/** A rider on the move, who publishes what the app would. */
export class LiveRide {
  private readonly appearanceId = randomUUID();
  private liveId: string | undefined;
  private beacon: { geohash: string; at: number } | undefined;
  private movedAt = Date.now();

  constructor(
    private readonly account: RestAccount,
    private readonly follower: PathFollower,
    private readonly audience: Preferences['audience'] = { kind: 'everyone', id: null },
  ) {}

  /** Rides on for the time since the last call, and publishes the new position. */
  async publish(kmh: number): Promise<void> {
    const { account, follower, appearanceId, beacon } = this;
    const id = this.liveId ?? (await account.call('openLive', { appearanceId })).liveId;
    const now = Date.now();
    const position: LivePosition = {
      ...toGrid(follower.advance(metresIn(now - this.movedAt, kmh))),
      userId: account.uid,
      heading: Math.round(follower.heading) % 360,
      speedKmh: Math.round(kmh),
      audience: this.audience.kind,
      audienceId: this.audience.id,
      fixAt: now,
    };
    this.movedAt = now;

    const geohash = beaconCellOf(position);
    const isBeaconDue = beacon?.geohash !== geohash || now - beacon.at >= LIVE_LIMITS.beaconEveryMs;
    const writes: Write[] = [
      { collection: 'livePositions', id, data: { ...position, fixAt: new Date(now) } },
    ];
    if (isBeaconDue) writes.push({ collection: 'beacons', id, data: { geohash } });

    // Kept only after a write that went through, so that a refused rider starts afresh.
    this.liveId = this.beacon = undefined;
    await account.commit(writes);
    this.liveId = id;
    this.beacon = isBeaconDue ? { geohash, at: now } : beacon;
  }
}
