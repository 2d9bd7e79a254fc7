import { z } from 'zod';

export const PAGE_SIZE = 20;

/** The values, in a query's order, of the row that a page follows. */
export type Cursor = readonly (string | number)[];

/** A time and a document's name. */
export const cursorSchema: z.ZodType<Cursor | null, Cursor | null> = z
  .tuple([z.number(), z.string().regex(/^[a-z0-9-][\w-]{0,200}$/i)])
  .nullable();

export interface Page<Row> {
  readonly rows: readonly Row[];
  /** Null on the last page. */
  readonly next: Cursor | null;
}

/** The most that a listener for changes holds. If it may have missed some, the list is read afresh. */
export const MOST_CHANGES = 50;
