import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { type CollectionName, COLLECTIONS } from '@/domain/collections';

import { ACCESS_TABLE } from './access';
import { CAST, EVERY_ROLE, type Operation, OPERATIONS, ROLES } from './access/row';
import { isAllowed, RULES, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();

function pathTo(name: CollectionName, owner: string): string {
  return [ACCESS_TABLE[name].under?.(owner) ?? [], name].flat().join('/');
}

const pin = (field: string, value: unknown) =>
  Array.isArray(value) ? where(field, 'array-contains', value[0]) : where(field, '==', value);

async function allowedOperations(db: Firestore, name: CollectionName, owner: string) {
  const row = ACCESS_TABLE[name];
  const target = doc(db, pathTo(name, owner), row.id(owner));
  const data = () => row.data(owner);
  const pinned = row.listedBy ?? ['userId'].filter((field) => field in data());
  const filters = pinned.map((field) => pin(field, data()[field]));

  await seed({ ...CAST, ...row.needs?.(owner), [target.path]: null });
  const create = await isAllowed(setDoc(target, data()));
  await seed({ [target.path]: { ...data(), ...row.earlier?.() }, ...CAST });
  const outcomes: Record<Operation, boolean> = {
    create,
    get: await isAllowed(getDocFromServer(target)),
    list: await isAllowed(getDocsFromServer(query(target.parent, ...filters))),
    update: await isAllowed(updateDoc(target, data())),
    delete: await isAllowed(deleteDoc(target)),
  };
  return OPERATIONS.filter((operation) => outcomes[operation]);
}

test('the table has a row for every collection in the rules and in COLLECTIONS', () => {
  const inRules = [...RULES.matchAll(/match\s+(\/\S+)/g)]
    .map(([, pattern = '']) => pattern.replace(/\/\{\w+\}/g, '').slice(1))
    .filter((name) => name !== 'databases/documents');

  expect(inRules.sort()).toEqual(Object.keys(ACCESS_TABLE).sort());
  expect([...COLLECTIONS].sort()).toEqual(Object.keys(ACCESS_TABLE).sort());
});

describe.each(COLLECTIONS)('%s', (name) => {
  test.each(EVERY_ROLE)('as %s', async (role) => {
    const { caller, owner } = ROLES[role];
    const db = clientOf(caller, role === 'moderator' ? { moderator: true } : {});
    const expected = OPERATIONS.filter((operation) =>
      ACCESS_TABLE[name].allowed[operation]?.includes(role),
    );

    expect(await allowedOperations(db, name, owner)).toEqual(expected);
  });

  test('can be listed whole only if its row says so', async () => {
    await seed(CAST);
    const whole = collection(clientOf('ann'), pathTo(name, 'stranger'));
    const listed = await isAllowed(getDocsFromServer(whole));
    expect(listed).toBe(ACCESS_TABLE[name].listsWhole ?? false);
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
