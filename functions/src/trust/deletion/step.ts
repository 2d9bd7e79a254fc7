import type { DocumentData, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import { QUERIES, type QueryName, type QueryValues } from '@/domain/queries';

import { buildQuery, type RowOf } from '../../core/buildQuery';
import { PATIENT } from '../../core/documents';
import { deletePage } from '../../core/pages';
import type { Server } from '../../core/services';
import type { Tasks } from '../../errands/errand';

export const PURGED_AT_ONCE = 25;

export type Leaver = Pick<Tasks['purgeRider'], 'riderId' | 'handle' | 'eraseWords'>;

/** Does a part of a purge, and says whether it must be called again. Repeating it does no harm. */
export type Step = (server: Server, leaver: Leaver) => Promise<boolean | void>;

type Finder<Data> = (server: Server, leaver: Leaver) => Query<Data> | Promise<Query<Data>>;

/** For a query with a single filter, whose value is the rider's id unless `valueOf` is given. */
export function traces<Name extends QueryName>(
  name: Name,
  valueOf: (leaver: Leaver) => unknown = ({ riderId }) => riderId,
): Finder<RowOf<Name>> {
  const [field = ''] = Object.keys(QUERIES[name].where);
  return ({ db }, leaver) =>
    buildQuery(db, name, { [field]: valueOf(leaver) } as QueryValues<Name>);
}

export function deleteEach<Data extends DocumentData>(find: Finder<Data>): Step {
  return async (server, leaver) => deletePage(await find(server, leaver));
}

export interface Found<Data> {
  readonly server: Server;
  readonly leaver: Leaver;
  readonly transaction: Transaction;
  readonly ref: DocumentReference<Data>;
  readonly stored: Data;
}

/** Gives each document to `change` in a transaction of its own, which must take it out of the query. */
export function changeEach<Data extends DocumentData>(
  find: Finder<Data>,
  change: (found: Found<Data>) => unknown,
  atOnce: number = PURGED_AT_ONCE,
): Step {
  return async (server, leaver) => {
    const { docs } = await (await find(server, leaver)).limit(atOnce).get();
    await Promise.all(
      docs.map(({ ref }) =>
        server.db.runTransaction(async (transaction) => {
          const stored = (await transaction.get(ref)).data();
          if (stored) await change({ server, leaver, transaction, ref, stored });
        }, PATIENT),
      ),
    );
    return docs.length === atOnce;
  };
}

export function updateEach<Data extends DocumentData>(
  find: Finder<Data>,
  fields: Partial<NoInfer<Data>>,
): Step {
  return changeEach(find, ({ transaction, ref, stored }) =>
    transaction.set(ref, { ...stored, ...fields }),
  );
}
