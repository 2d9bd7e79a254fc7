import type { Firestore, Query } from 'firebase-admin/firestore';

import { QUERIES, type QueryName, type QueryValues } from '@/domain/queries';
import { pathOf, type QueryShape } from '@/domain/queryShape';

import type { Documents } from './documents';

export type RowOf<Name extends QueryName> = Documents[(typeof QUERIES)[Name]['collection']];

/** The server's only source of filters and orders. Callers add limits and cursors. */
export function buildQuery<Name extends QueryName>(
  db: Firestore,
  name: Name,
  values: QueryValues<Name>,
): Query<RowOf<Name>> {
  const shape: QueryShape = QUERIES[name];
  let query: Query =
    shape.scope === 'everywhere'
      ? db.collectionGroup(shape.collection)
      : db.collection(pathOf(shape, values));
  for (const [field, operator] of Object.entries(shape.where)) {
    query = query.where(field, operator, values[field as keyof QueryValues<Name>]);
  }
  for (const [field, direction] of Object.entries(shape.orderBy)) {
    query = query.orderBy(field, direction);
  }
  return query as Query<RowOf<Name>>;
}
