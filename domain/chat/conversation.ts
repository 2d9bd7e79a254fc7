import { z } from 'zod';

import type { Media } from '../media/media';

export const CHAT_LIMITS = { longestMessage: 2000 } as const;

export type GroupKind = 'meetup' | 'clan';

export const conversationIdSchema = z
  .string()
  .regex(/^(direct_[A-Za-z0-9-]{1,64}|meetup|clan)_[A-Za-z0-9-]{1,64}$/);

export const directId = (one: string, other: string): string =>
  ['direct', ...[one, other].sort()].join('_');
export const groupId = (kind: GroupKind, id: string): string => `${kind}_${id}`;

export interface Group {
  readonly kind: GroupKind;
  readonly id: string;
}

/** The meetup or clan whose conversation this is. */
export function groupOf(conversationId: string): Group | null {
  const [kind, id] = conversationId.split('_');
  return id && (kind === 'meetup' || kind === 'clan') ? { kind, id } : null;
}

/** The other rider, if this is one of the rider's direct conversations. */
export function partnerIn(conversationId: string, riderId: string): string | null {
  const [, ...ids] = conversationId.split('_');
  return ids.find((id) => id !== riderId && directId(id, riderId) === conversationId) ?? null;
}

export type MessageSort = 'text' | 'photo' | 'route' | 'listing';

/** `conversations/{conversationId}/messages/{id}`. */
export interface Message {
  readonly id: string;
  readonly conversationId: string;
  /** Null once it is removed. */
  readonly senderId: string | null;
  readonly text: string;
  readonly photo: Media | null;
  /** A shared route's. */
  readonly routeId: string | null;
  readonly listingId: string | null;
  readonly removed: boolean;
  readonly createdAt: number;
  readonly changedAt: number;
}

export function sortOf({
  photo,
  routeId,
  listingId,
}: Record<'photo' | 'routeId' | 'listingId', unknown>): MessageSort {
  if (photo) return 'photo';
  if (routeId) return 'route';
  return listingId ? 'listing' : 'text';
}

/** `conversations/{id}`. A direct one is made by its first message. */
export interface Conversation {
  readonly id: string;
  readonly kind: 'direct' | GroupKind;
  readonly memberIds: readonly string[];
  /** Riders whom the organiser has removed from the meetup. */
  readonly barredIds: readonly string[];
  /** Empty for a direct one. */
  readonly title: string;
  readonly last:
    | (Pick<Message, 'id' | 'senderId'> & { readonly excerpt: string; readonly sort: MessageSort })
    | null;
  /** Never falls. Less what a rider has seen of it, this is their unread count. */
  readonly messageCount: number;
  readonly lastMessageAt: number;
}

/** `readMarks/{uid}`: by conversation, its `messageCount` when the rider last read it. */
export type ReadMarks = Readonly<Record<string, number>>;
