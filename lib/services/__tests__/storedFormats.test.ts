import { MINUTE_MS } from '@/domain/time';

import format1 from './storedFormat1.json';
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
