import { searchCities } from '@/domain/cities/cityList';
import { cityTimeline } from '@/domain/feed/timeline';
import { filesOf } from '@/domain/media/media';

import { answerTo, type Onboarded, photoOf, setUpServer } from './harness';
import { feedOf, publish } from './posting';

const { read, onboard, removed, runErrands } = setUpServer();

let ann: Onboarded;
beforeEach(async () => {
  ann = await onboard();
});

test('a change touches only the fields that it names', async () => {
  const before = await read(`users/${ann.uid}`);
  await ann.call('updateProfile', { bio: ' Rides at dawn ' });
  const { rider } = await ann.call('updateProfile', { displayName: 'Ann  B' });

  const changes = { bio: 'Rides at dawn', displayName: 'Ann B' };
  expect(rider).toMatchObject({ id: ann.uid, ...changes });
  expect(await read(`users/${ann.uid}`)).toEqual({ ...before, ...changes });
});

test('after a move, posts go to the new city, which must be on the list', async () => {
  const { id } = searchCities('Lisbon')[0]!;
  expect(await answerTo(ann.call('updateProfile', { homeCityId: 1 }))).toBe('invalid_input');
  await ann.call('updateProfile', { homeCityId: id });
  const post = await publish(ann);
  expect(await feedOf(ann, cityTimeline(id))).toEqual([post.id]);
});

test("an avatar is the rider's own upload, whose files go when it does", async () => {
  const [first, second] = [photoOf(ann.uid), photoOf(ann.uid)];
  expect(await answerTo(ann.call('updateProfile', { avatar: photoOf('bob') }))).toBe(
    'foreign_media',
  );

  for (const [change, gone] of [
    [{ avatar: first }, []],
    [{ avatar: first }, []],
    [{ bio: 'Hello' }, []],
    [{ avatar: second }, [first]],
    [{ avatar: null }, [first, second]],
  ] as const) {
    await ann.call('updateProfile', change);
    await runErrands();
    expect(removed.sort()).toEqual(filesOf(gone).sort());
  }
});
