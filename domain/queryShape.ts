import type { CollectionName } from './collections';

type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

export interface QueryShape {
  readonly collection: CollectionName;
  /** For messages: those under the conversation that `conversationId` names, or under all. */
  readonly scope?: 'conversation' | 'everywhere';
  readonly where: Readonly<Record<string, Operator>>;
  readonly orderBy: Readonly<Record<string, 'asc' | 'desc'>>;
}

export type QueryShapes = Record<string, QueryShape>;

export const NEWEST_FIRST = { createdAt: 'desc', __name__: 'desc' } as const;
export const OLDEST_FIRST = { createdAt: 'asc', __name__: 'asc' } as const;
export const BY_NAME = { __name__: 'asc' } as const;

export function pathOf({ collection, scope }: QueryShape, values: Record<string, unknown>): string {
  return scope === 'conversation'
    ? `conversations/${values.conversationId}/${collection}`
    : collection;
}

export function cursorAt(
  { orderBy }: QueryShape,
  last: { readonly id: string; get(field: string): string | number } | undefined,
): (string | number)[] | null {
  return last
    ? Object.keys(orderBy).map((field) => (field === '__name__' ? last.id : last.get(field)))
    : null;
}
