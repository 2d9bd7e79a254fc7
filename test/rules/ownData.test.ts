import { deleteDoc, doc, getDocFromServer, setDoc, updateDoc } from 'firebase/firestore';

import { AREA_LIMITS } from '@/domain/privacy/limits';

import { access, area, preferences, profile, without } from './documents';
import { isAllowed, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();
const asAnn = (path: string) => doc(clientOf('ann'), path);

beforeAll(() =>
  seed({
    'access/ann': access('ann', { blocking: ['pest'] }),
    'preferences/ann': preferences(),
    'users/ann': profile(),
    'users/pest': profile(),
    'users/hidden': profile({ status: 'hidden' }),
    'users/deleted': profile({ status: 'deleted' }),
  }),
);

describe('profiles', () => {
  test.each(['pest', 'hidden', 'deleted', 'nobody'])(
    'a blocked, hidden, deleted or missing one is denied alike: %s',
    async (uid) => {
      expect(await isAllowed(getDocFromServer(asAnn(`users/${uid}`)))).toBe(false);
    },
  );

  test.each([{ totalKm: 5000 }, { rankLevel: 4 }, { isSubscriber: true }])(
    'the owner cannot write %j',
    async (change) => {
      expect(await isAllowed(updateDoc(asAnn('users/ann'), change))).toBe(false);
    },
  );
});

describe('before onboarding', () => {
  const asNewcomer = (path: string) => doc(clientOf('newcomer'), path);

  test('a rider finds that they have no preferences', async () => {
    expect((await getDocFromServer(asNewcomer('preferences/newcomer'))).exists()).toBe(false);
  });

  test('a rider can read no other profile and store nothing', async () => {
    expect(await isAllowed(getDocFromServer(asNewcomer('users/ann')))).toBe(false);
    expect(
      await isAllowed(setDoc(asNewcomer('privateAreas/newcomer_home'), area('newcomer'))),
    ).toBe(false);
  });
});

describe('preferences', () => {
  test.each([
    [{ lang: 'ar' }, true],
    [{ units: 'mi' }, true],
    [{ shareLive: true, sharingExplained: true }, true],
    [{ worldSharing: 'friends' }, true],
    [{ audience: { kind: 'friends', id: null }, sharedRides: 'next' }, true],
    [{ audience: { kind: 'meetup', id: 'lakefront' } }, true],
    [{ audience: 'friends' }, false],
    [{ audience: { kind: 'followers', id: null } }, false],
    [{ audience: { kind: 'clan', id: null } }, false],
    [{ audience: { kind: 'friends', id: 'volts' } }, false],
    [{ audience: { kind: 'friends', id: null, note: 'hello' } }, false],
    [{ sharedRides: 'not an id' }, false],
    [{ lang: 'xx' }, false],
    [{ units: 'furlongs' }, false],
    [{ shareLive: 'yes' }, false],
    [{ sharingExplained: 1 }, false],
    [{ worldSharing: null }, false],
    [{ isSubscriber: true }, false],
  ])('changing %j is allowed: %s', async (change, allowed) => {
    expect(await isAllowed(updateDoc(asAnn('preferences/ann'), change))).toBe(allowed);
  });

  test.each(Object.keys(preferences()))('%s cannot be removed', async (field) => {
    expect(await isAllowed(setDoc(asAnn('preferences/ann'), without(preferences(), field)))).toBe(
      false,
    );
  });
});

describe('private areas', () => {
  const { longestName, longestOutline } = AREA_LIMITS;
  const store = (data: object, name = 'ann_home') =>
    isAllowed(setDoc(asAnn(`privateAreas/${name}`), data));

  test.each([
    ['the longest name, in UTF-16 units', { name: '🛴'.repeat(longestName / 2) }],
    ['the longest outline', { outline: '?'.repeat(longestOutline) }],
  ])('take %s', async (_case, change) => {
    expect(await store({ ...area('ann'), ...change })).toBe(true);
  });

  test.each([
    ['an empty name', { name: '' }],
    ['a name one unit too long', { name: `${'🛴'.repeat(longestName / 2)}a` }],
    ['a name that is no text', { name: ['Home'] }],
    ['an empty outline', { outline: '' }],
    ['too long an outline', { outline: '?'.repeat(longestOutline + 1) }],
    ['an outline that is no polyline', { outline: '41.88, -87.63' }],
    ["another rider's userId", { userId: 'bob' }],
    ["an id that is not the document's", { id: 'work' }],
    ['an extra field', { colour: 'red' }],
  ])('refuse %s', async (_case, change) => {
    expect(await store({ ...area('ann'), ...change })).toBe(false);
  });

  test.each(Object.keys(area('ann')))('need %s', async (field) => {
    expect(await store(without(area('ann'), field))).toBe(false);
  });

  test("cannot be filed under another rider's name or a malformed id", async () => {
    expect(await store(area('ann'), 'bob_home')).toBe(false);
    expect(await store({ ...area('ann'), id: 'a_b' }, 'ann_a_b')).toBe(false);
  });

  test("a missing one can be deleted if it would be the caller's", async () => {
    expect(await isAllowed(deleteDoc(asAnn('privateAreas/ann_never-sent')))).toBe(true);
    expect(await isAllowed(deleteDoc(asAnn('privateAreas/joann_never-sent')))).toBe(false);
  });
});
