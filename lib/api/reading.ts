import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import type { CollectionName } from '@/domain/collections';
import { type Cursor, type Page, PAGE_SIZE } from '@/domain/page';
import { QUERIES, type QueryName, type QueryValues } from '@/domain/queries';
import { cursorAt } from '@/domain/queryShape';
import { keepWatching } from '@/lib/utils/keepWatching';

import { queryToRead, queryToWatch } from './buildQuery';
import type { Connection } from './connection';
import { whenDenied } from './errors';

/** Gets only what the server has confirmed. Null means gone or out of reach, and nothing follows a denial. */
export type Watcher<Value> = (value: Value | null) => void;
export type Unwatch = () => void;

// Without this, a listener that starts from the cache stays silent when the server agrees.
export const WITH_METADATA = { includeMetadataChanges: true };

/** Null for a document that is missing, or that the rider may not read. */
export function readOne<Row>(
  { request, document }: Connection,
  collection: CollectionName,
  id: string,
): Promise<Row | null> {
  return request(() => lite.getDoc(document(collection, id))).then(
    (found) => (found.data() as Row | undefined) ?? null,
    whenDenied(null),
  );
}

export async function readPage<Row, Name extends QueryName>(
  { backend, request }: Connection,
  name: Name,
  values: QueryValues<Name>,
  after: Cursor | null,
  size: number = PAGE_SIZE,
): Promise<Page<Row>> {
  const bounds = [...(after ? [lite.startAfter(...after)] : []), lite.limit(size)];
  const { docs } = await request(() => lite.getDocs(queryToRead(backend, name, values, ...bounds)));
  return {
    rows: docs.map((found) => found.data() as Row),
    next: cursorAt(QUERIES[name], docs[size - 1]),
  };
}

/** It starts again by itself after any failure but a denial. */
export function watchOne<Row>(
  { backend }: Connection,
  collection: CollectionName,
  id: string,
  watcher: Watcher<Row>,
): Unwatch {
  const target = full.doc(backend.listenDb, collection, id);
  return keepWatching<{ row?: Row }>(
    (hear) =>
      full.onSnapshot(target, WITH_METADATA, {
        next: (found) => found.metadata.fromCache || hear({ row: found.data() as Row | undefined }),
        error: ({ code }) => hear(code === 'permission-denied' ? {} : null),
      }),
    (heard) => heard && watcher(heard.row ?? null),
  );
}

export function watchRows<Row, Name extends QueryName>(
  { backend }: Connection,
  name: Name,
  values: QueryValues<Name>,
  size: number,
  watcher: Watcher<Row[]>,
): Unwatch {
  return full.onSnapshot(queryToWatch(backend, name, values, full.limit(size)), WITH_METADATA, {
    next: ({ docs, metadata }) =>
      metadata.fromCache || watcher(docs.map((found) => found.data() as Row)),
    error: () => watcher(null),
  });
}
