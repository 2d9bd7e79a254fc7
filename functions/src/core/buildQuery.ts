import type { Firestore, Query } from 'firebase-admin/firestore';

import { QUERIES, type QueryName, type QueryShape, type QueryValues } from '@/domain/queries';

import type { Documents } from './documents';

type QueryOf<Name extends QueryName> = Query<Documents[(typeof QUERIES)[Name]['collection']]>;

/** The server's only source of filters and orders. Callers add limits and cursors. */
export function buildQuery<Name extends QueryName>(
  db: Firestore,
  name: Name,
  values: QueryValues<Name>,
): QueryOf<Name> {
  const shape: QueryShape = QUERIES[name];
  let query: Query = db.collection(shape.collection);
  for (const [field, operator] of Object.entries(shape.where)) {
    query = query.where(field, operator, values[field as keyof QueryValues<Name>]);
  }
  for (const [field, direction] of Object.entries(shape.orderBy)) {
    query = query.orderBy(field, direction);
  }
  return query as QueryOf<Name>;
}
