import type { Page } from '../page';
import type { Conversation, ReadMarks } from './conversation';

type Listed = Pick<Conversation, 'id' | 'lastMessageAt'>;

/** Puts a fresh first page in front of the pages read so far, so that no chat is lost or doubled. */
export function withLatest<Row extends Listed>(
  pages: readonly Page<Row>[],
  latest: Page<Row>,
): Page<Row>[] {
  const last = latest.rows.at(-1);
  if (pages.length <= 1 || !latest.next || !last) return [latest];

  const isFurtherDown = ({ id, lastMessageAt }: Row): boolean =>
    lastMessageAt <= last.lastMessageAt && !latest.rows.some((row) => row.id === id);
  return pages.map(({ rows, next }, index) => ({
    rows: [...(index === 0 ? latest.rows : []), ...rows.filter(isFurtherDown)],
    next,
  }));
}

/** A mark only ever moves forward. */
export function withMark(
  marks: ReadMarks,
  { conversationId, messageCount }: { conversationId: string; messageCount: number },
): ReadMarks {
  return { ...marks, [conversationId]: Math.max(messageCount, marks[conversationId] ?? 0) };
}

export const unreadIn = (
  { id, messageCount }: Pick<Conversation, 'id' | 'messageCount'>,
  marks: ReadMarks,
): number => Math.max(0, messageCount - (marks[id] ?? 0));
