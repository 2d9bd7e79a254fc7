import { find } from 'linkifyjs';

import { findHandles, type Mention } from '@/domain/feed/mentions';

export interface Span {
  readonly text: string;
  readonly url?: string;
  readonly riderId?: string;
}

const WEB = /^https?:\/\//i;
/** Many endings of files and words are domains too, as in "clip.mov". A scheme has a slash. */
const MEANT_AS_LINK = /^www\.|\//i;
/** What follows this is the rest of an e-mail address, however much it looks like a site. */
const IN_ADDRESS = /\w@[\w.-]*$/;

/** Splits a rider's text into plain words, web links, and the handles that the server has found. */
export function spansOf(text: string, mentions: readonly Mention[]): Span[] {
  const links = find(text, 'url', { defaultProtocol: 'https' })
    .filter(({ value }) => MEANT_AS_LINK.test(value))
    .filter(({ href, start }) => WEB.test(href) && !IN_ADDRESS.test(text.slice(0, start)))
    .map(({ start, end, href }) => ({
      start,
      end,
      url: href.replace(WEB, (scheme) => scheme.toLowerCase()),
    }));
  const handles = findHandles(text).flatMap(({ start, end, handle }) => {
    const riderId = mentions.find((mention) => mention.handle === handle)?.riderId;
    return riderId ? { start, end, riderId } : [];
  });

  const spans: Span[] = [];
  let reached = 0;
  for (const { start, end, ...target } of [...links, ...handles].sort(
    (a, b) => a.start - b.start,
  )) {
    if (start < reached) continue;
    spans.push({ text: text.slice(reached, start) }, { text: text.slice(start, end), ...target });
    reached = end;
  }
  return [...spans, { text: text.slice(reached) }].filter((span) => span.text !== '');
}
