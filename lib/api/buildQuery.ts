import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { QUERIES, type QueryName, type QueryValues } from '@/domain/queries';
import { pathOf, type QueryShape } from '@/domain/queryShape';

import type { Backend } from './backend';

interface Clauses<Clause> {
  where(field: string, operator: QueryShape['where'][string], value: unknown): Clause;
  orderBy(field: string, direction: QueryShape['orderBy'][string]): Clause;
}

function clausesOf<Clause>(
  sdk: Clauses<Clause>,
  shape: QueryShape,
  values: Record<string, unknown>,
): Clause[] {
  return [
    ...Object.entries(shape.where).map(([field, op]) => sdk.where(field, op, values[field])),
    ...Object.entries(shape.orderBy).map(([field, direction]) => sdk.orderBy(field, direction)),
  ];
}

export function queryToRead<Name extends QueryName>(
  { db }: Backend,
  name: Name,
  values: QueryValues<Name>,
  ...bounds: (lite.QueryStartAtConstraint | lite.QueryLimitConstraint)[]
): lite.Query {
  const clauses = clausesOf<lite.QueryConstraint>(lite, QUERIES[name], values);
  return lite.query(lite.collection(db, pathOf(QUERIES[name], values)), ...clauses, ...bounds);
}

export function queryToWatch<Name extends QueryName>(
  { listenDb }: Backend,
  name: Name,
  values: QueryValues<Name>,
  ...bounds: (full.QueryStartAtConstraint | full.QueryEndAtConstraint | full.QueryLimitConstraint)[]
): full.Query {
  const clauses = clausesOf<full.QueryConstraint>(full, QUERIES[name], values);
  return full.query(
    full.collection(listenDb, pathOf(QUERIES[name], values)),
    ...clauses,
    ...bounds,
  );
}
