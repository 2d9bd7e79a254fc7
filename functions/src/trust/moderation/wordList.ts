import { hash } from 'node:crypto';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import type { Comment } from '@/domain/feed/comment';
import type { Post } from '@/domain/feed/post';

import { collection, PATIENT, type Writer } from '../../core/documents';
import type { Server } from '../../core/services';
import { queue, type Runner } from '../../errands/errand';
import { evidenceIn } from './evidence';
import { fileReport } from './fileReport';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** As the list spells them, however the text disguises them. */
function listedWordsIn(text: string): string[] {
  const words = matcher
    .getAllMatches(text, true)
    .flatMap((match) => englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata ?? [])
    .map(({ originalWord }) => originalWord);
  return [...new Set(words)];
}

/** A match only raises a report, since innocent words match too. */
export function screenWords(
  server: Server,
  writer: Writer,
  targetType: 'post' | 'comment',
  written: Post | Comment,
): void {
  const evidence = evidenceIn({ targetType, targetId: written.id }, written);
  if (!evidence) return;

  const { title, text, media } = evidence.exhibit;
  const words = listedWordsIn([title, text, ...media.map(({ alt }) => alt)].join('\n'));
  if (words.length > 0) queue(server, writer, 'reportWords', { evidence, words });
}

/** The report is named after the text, so that a repeat cannot reopen a decided case. */
export const reportWords: Runner<'reportWords'> = (server, { evidence, words }) =>
  server.db.runTransaction(async (transaction) => {
    const { targetType, targetId, exhibit } = evidence;
    const name = hash('sha256', JSON.stringify([targetType, targetId, exhibit.text, words]));
    const ref = collection(server.db, 'reports').doc(name);
    if ((await transaction.get(ref)).exists) return;

    const said = { reporterId: null, reason: 'word_list', note: words.join(', ') } as const;
    await fileReport(server, transaction, ref, { ...evidence, ...said });
  }, PATIENT);
