import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { hash } from 'node:crypto';

import type { ReportTarget } from '@/domain/social/report';

import { messageRef } from '../chat/conversations';
import { collection, type Documents } from '../core/documents';

export const HOMES = {
  rider: 'users',
  post: 'posts',
  comment: 'comments',
  message: 'messages',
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

/** A hash, since a target's id may hold a rider's, and a document cannot be renamed when they leave. */
const nameOf = ({ targetType, targetId }: ReportTarget) =>
  hash('sha256', `${targetType}/${targetId}`);

export const caseRef = (
  db: Firestore,
  target: ReportTarget,
): DocumentReference<Documents['cases']> => collection(db, 'cases').doc(nameOf(target));

export const withheldRef = (
  db: Firestore,
  target: ReportTarget,
): DocumentReference<Documents['withheld']> => collection(db, 'withheld').doc(nameOf(target));
