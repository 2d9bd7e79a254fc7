import type { QueryShape } from '@/domain/queryShape';

interface IndexKind {
  readonly order?: string;
  readonly arrayConfig?: string;
}

export interface IndexFile {
  readonly indexes: readonly {
    collectionGroup: string;
    queryScope: string;
    fields: readonly (IndexKind & { fieldPath: string })[];
  }[];
  readonly fieldOverrides: readonly {
    collectionGroup: string;
    fieldPath: string;
    indexes: readonly (IndexKind & { queryScope?: string })[];
  }[];
}

type Column = readonly [field: string, kind: string | undefined];

const DIRECTIONS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const kindOf = ({ order, arrayConfig }: IndexKind) => order ?? arrayConfig;

/** Every index and every query ends with the document's name, by default in the last direction. */
function endedByName(columns: readonly Column[]): readonly Column[] {
  const [field, kind] = columns.at(-1) ?? [];
  if (field === '__name__') return columns;
  return [...columns, ['__name__', kind === 'DESCENDING' ? kind : 'ASCENDING']];
}

/** The fields that a query pins to one value, and those that it then walks through in order. */
function needsOf({ where, orderBy }: QueryShape) {
  const pinned: Column[] = [];
  const walked = Object.entries(orderBy).map(([field, way]): Column => [field, DIRECTIONS[way]]);
  for (const [field, operator] of Object.entries(where).sort()) {
    if (operator === '==' || operator === 'in') pinned.push([field, 'ASCENDING']);
    else if (operator.startsWith('array-contains')) pinned.push([field, 'CONTAINS']);
    else if (!(field in orderBy)) walked.push([field, walked.at(-1)?.[1] ?? 'ASCENDING']);
  }
  return { pinned, walked: endedByName(walked) };
}

export function hasSingleFieldIndex(
  file: IndexFile,
  collection: string,
  [field, kind]: Column,
  scope = 'COLLECTION',
): boolean {
  const overrideFor = (name: string) =>
    file.fieldOverrides.find((one) => one.collectionGroup === collection && one.fieldPath === name);
  // A field in a map inherits the map's exemption.
  const override = overrideFor(field) ?? overrideFor(field.replace(/\..*/, '')) ?? overrideFor('*');
  if (!override) return scope === 'COLLECTION';
  return override.indexes.some((one) => kindOf(one) === kind && one.queryScope === scope);
}

/** Whether Firestore could run the query. Errs toward no: it never merges composite indexes. */
export function isIndexed(shape: QueryShape, file: IndexFile): boolean {
  const { pinned, walked } = needsOf(shape);
  const scope = shape.scope === 'everywhere' ? 'COLLECTION_GROUP' : 'COLLECTION';
  const hasSingle = (column: Column) => hasSingleFieldIndex(file, shape.collection, column, scope);

  function fits(index: readonly Column[]): boolean {
    const columns = endedByName(index);
    // Pinned fields may come in any order and direction.
    const head = columns
      .slice(0, pinned.length)
      .map(([field, kind]) => [field, kind === 'CONTAINS' ? kind : 'ASCENDING']);
    return (
      String([...head.sort(), ...columns.slice(pinned.length)]) === String([...pinned, ...walked])
    );
  }

  const singles = [...pinned, ...walked]
    .filter((column) => column[0] !== '__name__' && hasSingle(column))
    .map((column) => [column]);
  const composites = file.indexes
    .filter((one) => one.collectionGroup === shape.collection && one.queryScope === scope)
    .map(({ fields }) => fields.map((field): Column => [field.fieldPath, kindOf(field)]));
  const isUnordered = String(walked) === String(endedByName([]));

  return (isUnordered && pinned.every(hasSingle)) || [...singles, ...composites].some(fits);
}
