import { CLAN_INPUTS } from '@/domain/clans/callables';
import { type Clan, CLAN_LIMITS, type ClanRequest } from '@/domain/clans/clan';
import type { Cursor, Page } from '@/domain/page';

import { type Calls, callsTo, type Connection } from './connection';
import { readOne, readPage, type Unwatch, type Watcher, watchOne, watchRows } from './reading';

/** The newest requests and invitations. Older ones move up as these are answered. */
interface Proposals {
  read(): Promise<readonly ClanRequest[]>;
  watch(watcher: Watcher<readonly ClanRequest[]>): Unwatch;
}

export interface ClansApi extends Calls<keyof typeof CLAN_INPUTS> {
  get(id: string): Promise<Clan | null>;
  watch(id: string, watcher: Watcher<Clan>): Unwatch;
  ofRider(riderId: string): Promise<Clan | null>;
  byPrefix(prefix: string, after: Cursor | null): Promise<Page<Clan>>;
  ofWeek(week: string, after: Cursor | null): Promise<Page<Clan>>;
  readonly ownProposals: Proposals;
  proposalsOf(clanId: string): Proposals;
}

export function createClansApi(connection: Connection): ClansApi {
  const hidden = false;
  const size = CLAN_LIMITS.mostMembers;

  function proposals(values: { clanId: string } | { userId: string }): Proposals {
    const name = 'clanId' in values ? 'requestsToClan' : 'requestsOfRider';
    return {
      read: async () =>
        (await readPage<ClanRequest, typeof name>(connection, name, values, null, size)).rows,
      watch: (watcher) =>
        watchRows<ClanRequest, typeof name>(connection, name, values, size, watcher),
    };
  }

  return {
    ...callsTo(connection, CLAN_INPUTS),
    get: (id) => readOne(connection, 'clans', id),
    watch: (id, watcher) => watchOne(connection, 'clans', id, watcher),
    async ofRider(riderId) {
      const values = { memberIds: riderId, hidden };
      const page: Page<Clan> = await readPage(connection, 'clanOfRider', values, null, 1);
      return page.rows[0] ?? null;
    },
    byPrefix: (prefixes, after) =>
      readPage(connection, 'clansByPrefix', { prefixes, hidden }, after),
    ofWeek: (week, after) => readPage(connection, 'clansOfWeek', { week, hidden }, after),
    ownProposals: proposals({ userId: connection.riderId }),
    proposalsOf: (clanId) => proposals({ clanId }),
  };
}
