import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { ReportTarget } from '@/domain/social/report';

import { messageRef } from '../chat/conversations';

const HOMES = {
  rider: 'users',
  post: 'posts',
  comment: 'comments',
  route: 'sharedRoutes',
  meetup: 'meetups',
  clan: 'clans',
  listing: 'listings',
} as const;

export function targetRef(
  db: Firestore,
  { targetType, targetId }: ReportTarget,
): DocumentReference {
  if (targetType !== 'message') return db.collection(HOMES[targetType]).doc(targetId);
  const [conversationId = targetId, messageId = targetId] = targetId.split('.');
  return messageRef(db, conversationId, messageId);
}
