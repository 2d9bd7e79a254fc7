import type { Firestore } from 'firebase-admin/firestore';

import { type Cursor, type Page, PAGE_SIZE } from '@/domain/page';
import { QUERIES, type QueryName, type QueryValues } from '@/domain/queries';
import { cursorAt } from '@/domain/queryShape';

import { buildQuery, type RowOf } from './buildQuery';

/** A page that is mostly left out comes out short rather than cost without end. */
const MOST_REFILLS = 4;

export type PageReader<Row> = (after: Cursor | null, size: number) => Promise<Page<Row>>;

export function readerOf<Name extends QueryName>(
  db: Firestore,
  name: Name,
  values: QueryValues<Name>,
): PageReader<RowOf<Name>> {
  const query = buildQuery(db, name, values);
  return async (after, size) => {
    const { docs } = await (after ? query.startAfter(...after) : query).limit(size).get();
    return {
      rows: docs.map((found) => found.data()),
      next: cursorAt(QUERIES[name], docs[size - 1]),
    };
  };
}

/** A page of the rows that pass a test which no query can make, such as for a block. */
export async function filledPage<Row>(
  read: PageReader<Row>,
  after: Cursor | null,
  passes: (row: Row) => Promise<boolean>,
): Promise<Page<Row>> {
  const rows: Row[] = [];
  let next = after;
  for (let refill = 0; refill <= MOST_REFILLS && rows.length < PAGE_SIZE; refill++) {
    const page = await read(next, PAGE_SIZE - rows.length);
    for (const row of page.rows) if (await passes(row)) rows.push(row);
    next = page.next;
    if (!next) break;
  }
  return { rows, next };
}
