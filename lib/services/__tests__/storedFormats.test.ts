import { MINUTE_MS } from '@/domain/time';

import format1 from './storedFormat1.json';
import format1Feed from './storedFormat1Feed.json';
import { current, open, parcels, phone, sent, sleep, wait } from './story';

// The file is what a released app stored. It never changes; a new format adds a file and a migration.
test('what a phone stored in format 1 opens whole, and its outbox arrives', async () => {
  for (const [key, value] of Object.entries(format1)) await phone.storage.setItem(key, value);
  sleep(10 * MINUTE_MS);
  phone.setOnline(false);
  await open();

  const { preferences, areas, ties, mapLook, startGuard } = phone.session;
  expect(preferences.state.getState().value).toMatchObject({ units: 'mi', shareLive: true });
  expect(areas.state.getState().value.map(({ name }) => name)).toEqual(['home', 'work']);
  expect(ties.state.getState().value).toMatchObject({ following: ['bo'], blocking: ['cy'] });
  expect(mapLook.getState().style).toBe('dark');
  expect(startGuard.state.getState().exposed).toHaveLength(2);
  expect(current()).toMatchObject({
    status: 'paused',
    progress: { distanceM: expect.closeTo(250, 0) },
  });

  phone.setOnline(true);
  await wait();
  expect(parcels()).toEqual([]);
  expect(phone.server().totals().totalKm).toBeCloseTo(0.3);
  expect(['saveArea', 'changeTie', 'deleteRide', 'closeLive'].map(sent)).toEqual([1, 1, 1, 1]);
});

test('drafts, hidden ends and the parcels of the feed in format 1 open whole, and arrive', async () => {
  for (const [key, value] of Object.entries(format1Feed)) await phone.storage.setItem(key, value);
  for (const name of ['full', 'card', 'face'])
    phone.files.documents.set(`unsent/ann/${name}.jpg`, Buffer.from(name));
  phone.server().files.set('https://bucket.test/full', Buffer.from('full'));
  phone.setOnline(false);
  await open();

  const { composer, typed, guide, hiddenEnds, playback } = phone.session;
  expect(composer.draft.getState()).toMatchObject({
    text: 'Half a thought',
    audience: 'friends',
    attached: { routeName: 'Loop' },
  });
  expect(typed.getState()).toEqual({ 'posts/theirs': 'Meet at' });
  expect(guide.getState().line).toHaveLength(1);
  expect(hiddenEnds.state.getState().value).toHaveLength(2);
  expect(playback.getState().autoplay).toBe('never');

  phone.setOnline(true);
  await wait();
  expect(parcels()).toEqual([]);
  expect(phone.server().posts.get('new')).toMatchObject({
    track: { kind: 'route', id: 'loop' },
    media: [{ url: 'https://bucket.test/full', cardUrl: 'https://bucket.test/card' }],
  });
  expect(sent('signUpload')).toBe(2);
  const calls =
    'hideEnds editPost deletePost setLike addComment deleteComment saveRoute deleteRoute updateProfile';
  expect(calls.split(' ').filter((name) => sent(name) !== 1)).toEqual([]);
});
