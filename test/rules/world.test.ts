import { OVERVIEW } from '@/domain/world/overview';

import { CAST } from './access/row';
import { preferences } from './documents';
import { mayList, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();
const CALLERS = ['friend', 'stranger', 'blocked', 'hidden', null];

async function readersOf(name: 'worldTiles' | 'sharedTiles') {
  const allowed = await Promise.all(
    CALLERS.map((caller) => mayList(clientOf(caller), name, { userId: 'ann', tile: OVERVIEW })),
  );
  return CALLERS.filter((_, index) => allowed[index]);
}

test.each([
  ['everyone', ['friend', 'stranger']],
  ['friends', ['friend']],
  ['off', []],
])(
  'a world whose sharing is %s opens its shared tiles to %j, and no others',
  async (worldSharing, readers) => {
    await seed({ ...CAST, 'preferences/ann': { ...preferences(), worldSharing } });
    expect(await readersOf('sharedTiles')).toEqual(readers);
    expect(await readersOf('worldTiles')).toEqual([]);
  },
);
