import { NAME_LIMITS } from '../rider/names';
import { FEED_LIMITS } from './limits';

export interface Mention {
  readonly handle: string;
  readonly riderId: string;
}

interface WrittenHandle {
  readonly handle: string;
  readonly start: number;
  readonly end: number;
}

const { shortestHandle, longestHandle } = NAME_LIMITS;
// What touches it tells a handle from an e-mail address, a part of a link or a name such as José.
const JOINED = '\\w@\\u00c0-\\u024f';
const HANDLE = new RegExp(
  `(^|[^${JOINED}/])([@＠](\\w{${shortestHandle},${longestHandle}}))(?![${JOINED}])`,
  'g',
);

export function findHandles(text: string): WrittenHandle[] {
  return [...text.matchAll(HANDLE)].map(
    ({ index, 1: before = '', 2: written = '', 3: name = '' }) => {
      const start = index + before.length;
      return { handle: name.toLowerCase(), start, end: start + written.length };
    },
  );
}

export function mentionedHandles(text: string): string[] {
  const handles = new Set(findHandles(text).map(({ handle }) => handle));
  return [...handles].slice(0, FEED_LIMITS.mostMentions);
}
