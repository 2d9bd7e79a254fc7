import type { DocumentData } from 'firebase/firestore';

import type { CollectionName } from '@/domain/collections';

import { access } from '../documents';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

/** Who asks, and whose document they ask about. */
export const ROLES = {
  owner: { caller: 'ann', owner: 'ann' },
  friend: { caller: 'friend', owner: 'ann' },
  stranger: { caller: 'stranger', owner: 'ann' },
  blocked: { caller: 'blocked', owner: 'ann' },
  hidden: { caller: 'hidden', owner: 'ann' },
  hiddenOwner: { caller: 'hidden', owner: 'hidden' },
  moderator: { caller: 'moderator', owner: 'ann' },
  signedOut: { caller: null, owner: 'ann' },
};
export type Role = keyof typeof ROLES;

export const CAST = {
  'access/ann': access('ann', { friends: ['friend'], blocking: ['blocked'] }),
  'access/friend': access('friend', { friends: ['ann'] }),
  'access/stranger': access('stranger'),
  'access/blocked': access('blocked', { blockedBy: ['ann'] }),
  'access/hidden': access('hidden', { status: 'hidden' }),
  'access/moderator': access('moderator'),
};

export const EVERY_ROLE = Object.keys(ROLES) as Role[];
export const SIGNED_IN = EVERY_ROLE.filter((role) => role !== 'signedOut');
export const OWNERS: Role[] = ['owner', 'hiddenOwner'];
// A moderator's claim opens nothing that a stranger can't see.
export const ONLOOKERS: Role[] = ['friend', 'stranger', 'moderator'];

export interface Row {
  /** For a subcollection, the document that it lies under. */
  under?(owner: string): string;
  id(owner: string): string;
  data(owner: string): DocumentData;
  /** How the stored document differs from the one that is written over it. */
  earlier?(): DocumentData;
  /** The fields that the narrowest query for the owner's documents pins, if not `userId`. Of a list, it asks for the first item. */
  listedBy?: string[];
  /** Other documents that the rule looks up, by path. */
  needs?(owner: string): Record<string, DocumentData>;
  /** Whoever is not named is denied. */
  allowed: Partial<Record<Operation, Role[]>>;
  /** Whether a query with no filter is allowed. */
  listsWhole?: true;
}

export type Rows = Partial<Record<CollectionName, Row>>;
