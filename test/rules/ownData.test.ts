import { deleteDoc, doc, getDocFromServer, setDoc, updateDoc } from 'firebase/firestore';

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
  test("a missing one can be deleted if it would be the caller's", async () => {
    expect(await isAllowed(deleteDoc(asAnn('privateAreas/ann_never-sent')))).toBe(true);
    expect(await isAllowed(deleteDoc(asAnn('privateAreas/joann_never-sent')))).toBe(false);
  });
});
