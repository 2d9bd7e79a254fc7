import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { type CollectionName, COLLECTIONS } from '@/domain/collections';
import { NO_TIES } from '@/domain/social/ties';

import {
  access,
  area,
  beacon,
  block,
  follow,
  liveIdOf,
  position,
  preferences,
  profile,
  ride,
} from './documents';
import { isAllowed, RULES, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

/** Who asks, and whose document they ask about. */
const ROLES = {
  owner: { caller: 'ann', owner: 'ann' },
  friend: { caller: 'friend', owner: 'ann' },
  stranger: { caller: 'stranger', owner: 'ann' },
  blocked: { caller: 'blocked', owner: 'ann' },
  hidden: { caller: 'hidden', owner: 'ann' },
  hiddenOwner: { caller: 'hidden', owner: 'hidden' },
  moderator: { caller: 'moderator', owner: 'ann' },
  signedOut: { caller: null, owner: 'ann' },
};
type Role = keyof typeof ROLES;
const EVERY_ROLE = Object.keys(ROLES) as Role[];
const SIGNED_IN = EVERY_ROLE.filter((role) => role !== 'signedOut');
const OWNERS: Role[] = ['owner', 'hiddenOwner'];
// A moderator's claim opens nothing that a stranger can't see.
const ONLOOKERS: Role[] = ['friend', 'stranger', 'moderator'];

interface Row {
  id(owner: string): string;
  data(owner: string): DocumentData;
  /** The field that names the owner, if it is not `userId`. */
  ownerField?: string;
  /** Whoever is not named is denied. */
  allowed: Partial<Record<Operation, Role[]>>;
}

const TABLE: Record<CollectionName, Row> = {
  users: {
    id: (owner) => owner,
    data: () => profile(),
    allowed: { get: [...OWNERS, ...ONLOOKERS] },
  },
  preferences: {
    id: (owner) => owner,
    data: preferences,
    allowed: { get: OWNERS, update: ['owner'] },
  },
  handles: { id: (owner) => `@${owner}`, data: (userId) => ({ userId }), allowed: {} },
  access: { id: (owner) => owner, data: access, allowed: {} },
  ties: { id: (owner) => owner, data: () => NO_TIES, allowed: { get: OWNERS } },
  follows: {
    id: (owner) => `${owner}_friend`,
    data: (owner) => follow(owner, 'friend'),
    ownerField: 'followerId',
    allowed: { get: [...OWNERS, 'friend'] },
  },
  blocks: {
    id: (owner) => `${owner}_blocked`,
    data: (owner) => block(owner, 'blocked'),
    ownerField: 'blockerId',
    allowed: { list: OWNERS },
  },
  reports: {
    id: (owner) => owner,
    data: (reporterId) => ({ reporterId, targetId: 'blocked', reason: 'spam', status: 'open' }),
    ownerField: 'reporterId',
    allowed: {},
  },
  rides: { id: (owner) => `${owner}_ride-1`, data: ride, allowed: { get: OWNERS, list: OWNERS } },
  privateAreas: {
    id: (owner) => `${owner}_home`,
    data: area,
    allowed: { get: OWNERS, list: OWNERS, create: ['owner'], update: ['owner'], delete: OWNERS },
  },
  beacons: {
    id: liveIdOf,
    data: beacon,
    allowed: { get: SIGNED_IN, list: SIGNED_IN, create: ['owner'], update: ['owner'] },
  },
  livePositions: {
    id: liveIdOf,
    data: position,
    allowed: { get: ['owner', ...ONLOOKERS], create: ['owner'], update: ['owner'] },
  },
  signInCodes: {
    id: (owner) => owner,
    data: () => ({ codeHash: 'abc', triesLeft: 5, expiresAt: new Date() }),
    allowed: {},
  },
  rateLimits: {
    id: (owner) => owner,
    data: () => ({ used: 1, expiresAt: new Date() }),
    allowed: {},
  },
};

const CAST = {
  'access/ann': access('ann', { friends: ['friend'], blocking: ['blocked'] }),
  'access/friend': access('friend', { friends: ['ann'] }),
  'access/stranger': access('stranger'),
  'access/blocked': access('blocked', { blockedBy: ['ann'] }),
  'access/hidden': access('hidden', { status: 'hidden' }),
  'access/moderator': access('moderator'),
};

async function allowedOperations(db: Firestore, name: CollectionName, owner: string) {
  const target = doc(db, name, TABLE[name].id(owner));
  const data = () => TABLE[name].data(owner);
  // The narrowest query that could list the owner's documents.
  const { ownerField = 'userId' } = TABLE[name];
  const filters = ownerField in data() ? [where(ownerField, '==', owner)] : [];

  await seed({ ...CAST, [target.path]: null });
  const create = await isAllowed(setDoc(target, data()));
  await seed({ [target.path]: data(), ...CAST });
  const outcomes: Record<Operation, boolean> = {
    create,
    get: await isAllowed(getDocFromServer(target)),
    list: await isAllowed(getDocsFromServer(query(collection(db, name), ...filters))),
    update: await isAllowed(updateDoc(target, data())),
    delete: await isAllowed(deleteDoc(target)),
  };
  return OPERATIONS.filter((operation) => outcomes[operation]);
}

test('the table has a row for every collection in the rules and in COLLECTIONS', () => {
  const inRules = [...RULES.matchAll(/match\s+(\/\S+)/g)]
    .map(([, pattern = '']) => pattern.replace(/\/\{\w+\}/g, '').slice(1))
    .filter((name) => name !== 'databases/documents');

  expect(inRules.sort()).toEqual(Object.keys(TABLE).sort());
  expect([...COLLECTIONS].sort()).toEqual(Object.keys(TABLE).sort());
});

describe.each(COLLECTIONS)('%s', (name) => {
  test.each(EVERY_ROLE)('as %s', async (role) => {
    const { caller, owner } = ROLES[role];
    const db = clientOf(caller, role === 'moderator' ? { moderator: true } : {});
    const expected = OPERATIONS.filter((operation) =>
      TABLE[name].allowed[operation]?.includes(role),
    );

    expect(await allowedOperations(db, name, owner)).toEqual(expected);
  });

  test('can be listed whole only if strangers may list it', async () => {
    await seed(CAST);
    const listed = await isAllowed(getDocsFromServer(collection(clientOf('ann'), name)));
    expect(listed).toBe(TABLE[name].allowed.list?.includes('stranger') ?? false);
  });
});

test.each(['unheardOf/ann', 'users/ann/notes/1', 'preferences/ann/more/1'])(
  '%s is closed',
  async (path) => {
    const target = doc(clientOf('ann'), path);
    expect(await isAllowed(getDocFromServer(target))).toBe(false);
    expect(await isAllowed(setDoc(target, { userId: 'ann' }))).toBe(false);
  },
);
