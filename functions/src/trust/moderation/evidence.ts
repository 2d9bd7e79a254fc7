import type { DocumentData, Firestore, Transaction } from 'firebase-admin/firestore';

import { partnerIn } from '@/domain/chat/conversation';
import { mediaIn } from '@/domain/media/media';
import type { ReportTarget } from '@/domain/social/report';
import type { Exhibit } from '@/domain/trust/moderation';

import type { Documents } from '../../core/documents';
import { idsOf } from '../../feed/mentions';
import { uploaderOf } from '../../media/storedFiles';
import { type HOMES, targetRef, withheldRef } from '../../social/targets';
import type { Evidence } from '../documents';

type TargetType = ReportTarget['targetType'];

interface Finding extends Partial<Exhibit>, Pick<Evidence, 'ownerId'> {
  readonly named?: readonly (string | null | undefined)[];
}

const BLANK: Exhibit = { title: '', text: '', media: [], track: null, price: null };
/** Each is false for a tombstone. */
const FINDINGS: {
  [Type in TargetType]: (stored: Documents[(typeof HOMES)[Type]], id: string) => Finding | false;
} = {
  rider: ({ status, displayName, handle, bio = '', avatar }, ownerId) =>
    status !== 'deleted' && {
      ownerId,
      title: `${displayName} (@${handle})`,
      text: bio,
      media: mediaIn(avatar),
    },
  post: ({ deleted, authorId, routeName, text, media, track, mentions }) =>
    !deleted && {
      ownerId: authorId,
      title: routeName ?? '',
      text,
      media,
      track,
      named: [...idsOf(mentions), track?.cutFor],
    },
  comment: ({ removed, authorId, text, mentions }) =>
    !removed && { ownerId: authorId, text, named: idsOf(mentions) },
  message: ({ senderId, conversationId, text, photo }) =>
    senderId !== null && {
      ownerId: senderId,
      text,
      media: mediaIn(photo),
      named: [partnerIn(conversationId, senderId)],
    },
  route: ({ userId, name, track }) => ({
    ownerId: userId,
    title: name,
    track,
    named: [track.cutFor],
  }),
  meetup: ({ organiserId, title, description }) =>
    organiserId !== '' && { ownerId: organiserId, title, text: description },
  clan: ({ name, tag, emblem }) => ({
    ownerId: null,
    title: `${name} [${tag}]`,
    media: mediaIn(emblem),
    named: [emblem && uploaderOf(emblem.url)],
  }),
  listing: ({ sellerId, title, description, photos, priceMinor, currency }) => ({
    ownerId: sellerId,
    title,
    text: description,
    media: photos,
    price: { priceMinor, currency },
  }),
};

/** Null if the target has been deleted. */
export function evidenceIn(
  { targetType, targetId }: ReportTarget,
  stored: DocumentData | undefined,
): Evidence | null {
  const finding = stored && FINDINGS[targetType](stored as never, targetId);
  if (!finding) return null;

  const { ownerId, named = [], ...shown } = finding;
  const namedIds = named.flatMap((id) => (id && id !== ownerId ? id : []));
  return { targetType, targetId, ownerId, namedIds, exhibit: { ...BLANK, ...shown } };
}

/** The target as it is now, hidden or not. */
export async function readEvidence(
  db: Firestore,
  reader: Firestore | Transaction,
  target: ReportTarget,
): Promise<Evidence | null> {
  const [stored, withheld] = await reader.getAll(targetRef(db, target), withheldRef(db, target));
  return evidenceIn(target, stored?.exists ? (withheld?.data() ?? stored.data()) : undefined);
}
