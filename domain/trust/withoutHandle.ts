import { findHandles } from '../feed/mentions';

/** It reads the same in every language, and can never be anyone's handle. */
const NOBODY = '@…';

/** The text with every mention of a deleted rider blanked. It never grows. */
export function withoutHandle(text: string, handle: string): string {
  return findHandles(text)
    .filter((written) => written.handle === handle)
    .reduceRight((rest, { start, end }) => rest.slice(0, start) + NOBODY + rest.slice(end), text);
}
