import type { Firestore } from 'firebase-admin/firestore';

import { type Mention, mentionedHandles } from '@/domain/feed/mentions';

import { findViewer, type Viewer } from '../core/viewer';
import { claimOn } from '../riders/onboarding';
import { hasNoBlockWith } from '../social/blockers';

/** The handles of missing, hidden and blocked riders alike stay plain words, so no block shows. */
export async function findMentions(
  db: Firestore,
  author: Viewer,
  text: string,
): Promise<Mention[]> {
  const found = await Promise.all(
    mentionedHandles(text).map(async (handle) => {
      const riderId = (await claimOn(db, handle).get()).data()?.userId;
      if (!riderId || !(await findViewer(db, riderId))) return [];
      return (await hasNoBlockWith(db, author, riderId)) ? [{ handle, riderId }] : [];
    }),
  );
  return found.flat();
}

export const idsOf = (mentions: readonly Mention[]): string[] =>
  mentions.map(({ riderId }) => riderId);
