import type { Meetup } from '@/domain/meetups/meetup';
import { NO_TIES } from '@/domain/social/ties';
import { HOUR_MS } from '@/domain/time';
import type { Watcher } from '@/lib/api/reading';

import { openMeetupReminders } from '../meetupReminders';
import { open, phone, sleep, wait } from './story';

const attend = (...meetupIds: string[]) => phone.session.ties.adopt({ ...NO_TIES, meetupIds });
const hoursAhead = () => [...phone.scheduled.values()].map((at) => (at - Date.now()) / HOUR_MS);

async function launch() {
  await open();
  const watchers = new Map<string, Watcher<Meetup>>();
  function watch(id: string, watcher: Watcher<Meetup>) {
    watchers.set(id, watcher);
    return () => void watchers.delete(id);
  }
  const { storage, ties } = phone.session;
  const reminders = await openMeetupReminders(storage, ties, { watch }, phone.device);
  reminders.follow();
  function startsIn(hours: number, id: string, status = 'scheduled') {
    watchers.get(id)?.({ id, status, startsAt: Date.now() + hours * HOUR_MS } as Meetup);
    return wait();
  }
  return { reminders, startsIn, watchers };
}

test('a reminder follows its meetup as that is joined, moved, cancelled or left', async () => {
  const { startsIn, watchers } = await launch();
  await attend('a', 'b', 'c');
  await Promise.all([startsIn(3, 'a'), startsIn(5, 'b'), startsIn(7, 'c')]);
  expect(hoursAhead()).toEqual([2, 4, 6]);
  await Promise.all([startsIn(9, 'a'), startsIn(5, 'b', 'cancelled'), startsIn(0.5, 'c')]);
  expect(hoursAhead()).toEqual([8]);
  await attend();
  expect([hoursAhead(), watchers.size]).toEqual([[], 0]);
});

test("one that has rung still covers the server's, and a late joiner has none", async () => {
  const { reminders, startsIn } = await launch();
  await attend('a', 'late');
  await startsIn(2, 'a');
  sleep(HOUR_MS);
  await Promise.all([startsIn(1, 'a'), startsIn(1, 'late')]);
  expect(reminders.covers({ id: 'meetupSoon-a' })).toBe(true);
  expect(reminders.covers({ id: 'meetupSoon-late' })).toBe(false);
});

test('reminders outlast a kill, and go with leaving or signing out afterwards', async () => {
  const { startsIn } = await launch();
  await attend('a', 'b');
  await Promise.all([startsIn(3, 'a'), startsIn(5, 'b')]);
  await launch();
  expect(hoursAhead()).toEqual([2, 4]);
  await attend('b');
  expect(hoursAhead()).toEqual([4]);
  await open();
  await phone.runtime.signOut();
  expect(hoursAhead()).toEqual([]);
});
