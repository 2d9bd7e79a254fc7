import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

export const ERRAND_PAGE_SIZE = 500;
const DUE_AT_ONCE = 50;

interface Page<Data extends DocumentData> {
  readonly docs: QueryDocumentSnapshot<Data>[];
  /** The id that the next page follows. Null on the last page. */
  readonly next: string | null;
}

/** For a query that is ordered by name. */
export async function pageOf<Data extends DocumentData>(
  query: Query<Data>,
  after: string | null,
  size: number = ERRAND_PAGE_SIZE,
): Promise<Page<Data>> {
  const { docs } = await (after === null ? query : query.startAfter(after)).limit(size).get();
  return { docs, next: docs[size - 1]?.id ?? null };
}

/** Says whether there may be more. */
export async function deletePage(query: Query): Promise<boolean> {
  const { docs } = await query.select().limit(ERRAND_PAGE_SIZE).get();
  if (docs.length === 0) return false;
  await docs.reduce((batch, { ref }) => batch.delete(ref), query.firestore.batch()).commit();
  return docs.length === ERRAND_PAGE_SIZE;
}

/** If it is cut short, running it again finishes the work. */
export async function deleteAll(query: Query): Promise<void> {
  if (await deletePage(query)) await deleteAll(query);
}

/** For a query that each document leaves once it is dealt with. One failure holds up no other. */
export async function forEachDue<Data extends DocumentData>(
  query: Query<Data>,
  act: (found: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  const { docs } = await query.limit(DUE_AT_ONCE).get();
  await Promise.all(
    docs.map((found) => act(found).catch((error: unknown) => logger.error(found.ref.path, error))),
  );
  if (docs.length === DUE_AT_ONCE) await forEachDue(query.startAfter(docs.at(-1)), act);
}
