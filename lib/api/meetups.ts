import { MEETUP_INPUTS } from '@/domain/meetups/callables';
import type { Meetup } from '@/domain/meetups/meetup';

import { type Calls, callsTo, type Connection } from './connection';
import { readOne, type Unwatch, type Watcher, watchOne } from './reading';

export interface MeetupsApi extends Calls<keyof typeof MEETUP_INPUTS> {
  get(id: string): Promise<Meetup | null>;
  /** For its attendees only. */
  watch(id: string, watcher: Watcher<Meetup>): Unwatch;
}

export function createMeetupsApi(connection: Connection): MeetupsApi {
  const calls = callsTo(connection, MEETUP_INPUTS);
  return {
    ...calls,
    get: async (id) =>
      (await readOne(connection, 'meetups', id)) ?? (await calls.readMeetup({ id })).meetup,
    watch: (id, watcher) => watchOne(connection, 'meetups', id, watcher),
  };
}
