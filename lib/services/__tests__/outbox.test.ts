import { START } from '@/domain/ride/__tests__/route';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { ApiError } from '@/lib/api/errors';
import { clearLine } from '@/test/support/phone';
import { postHomeArea } from '@/test/support/phoneArea';

import { SUBJECT } from '../outbox/parcel';
import {
  delayReplies,
  failing,
  losingReplies,
  open,
  parcels,
  phone,
  rideKeys,
  saveRideOf,
  sent,
  wait,
} from './story';

const deleteRide = (id: string) =>
  phone.session.outbox.post(SUBJECT.ride(id), 'rideRemoval', { id });
const hideHome = () => postHomeArea(phone.session, START);
const totalKm = () => phone.server().totals().totalKm;

function reconnect(line = clearLine) {
  phone.line = line;
  phone.setOnline(false);
  phone.setOnline(true);
  return wait();
}

beforeEach(async () => {
  await open();
  phone.setOnline(false);
});

test('backs off up to a minute, and tries at once when the connection returns', async () => {
  await saveRideOf(300);
  await reconnect(failing('submitRide', 'unreachable'));
  for (const [tries, seconds] of [1, 2, 4, 8, 16, 32, 60, 60].entries()) {
    await wait(seconds * SECOND_MS - 1);
    expect(sent('submitRide')).toBe(tries + 1);
    await wait(1);
    expect(sent('submitRide')).toBe(tries + 2);
  }
  await reconnect();
  expect([totalKm(), rideKeys()]).toEqual([0.3, []]);
});

test('sends a ride again when the reply is lost, under the same id', async () => {
  await saveRideOf(300);
  await reconnect(losingReplies);
  expect(parcels()).toHaveLength(1);
  phone.line = clearLine;
  await open();
  expect([sent('submitRide'), totalKm(), rideKeys()]).toEqual([2, 0.3, []]);
});

test('uploads that keep timing out leave others a turn', async () => {
  await saveRideOf(300);
  await saveRideOf(300);
  await phone.session.preferences.set('units', 'mi');
  await reconnect(async (name, serve) => {
    if (name !== 'submitRide') return serve();
    await new Promise((resolve) => setTimeout(resolve, 70 * SECOND_MS));
    throw new ApiError('unreachable');
  });
  await wait(3 * MINUTE_MS);
  expect(phone.server().preferences?.units).toBe('mi');
});

describe('a refused ride', () => {
  beforeEach(async () => {
    await saveRideOf(300);
    await reconnect(failing('submitRide', 'ride_in_future'));
    phone.line = clearLine;
  });

  test('waits for the rider, across restarts, and holds up no other', async () => {
    await open();
    await saveRideOf(500);
    await wait(HOUR_MS);
    expect(parcels()).toMatchObject([{ failure: 'ride_in_future' }]);
    expect(totalKm()).toBe(0.5);
  });

  test.each([
    ['retry', 0.3],
    ['discard', 0],
  ] as const)('leaves the phone on %s', async (choice, km) => {
    await phone.session.outbox[choice](parcels()[0]!);
    await wait();
    expect([totalKm(), parcels(), rideKeys()]).toEqual([km, [], []]);
  });
});

describe('a private area', () => {
  beforeEach(() => saveRideOf(300).then(hideHome));

  test('goes before what was posted earlier', async () => {
    await reconnect();
    const writes = phone.requests.filter((name) => /saveArea|submitRide/.test(name));
    expect(writes).toEqual(['saveArea', 'submitRide']);
  });

  test('is not overtaken while it waits for another try', async () => {
    await reconnect(failing('saveArea', 'unreachable'));
    expect(sent('submitRide')).toBe(0);
    phone.line = clearLine;
    await wait(SECOND_MS);
    expect([phone.server().areas.size, totalKm()]).toEqual([1, 0.3]);
  });

  test('that is refused holds up nothing, and still applies on the phone', async () => {
    await reconnect(failing('saveArea', 'denied'));
    expect(totalKm()).toBe(0.3);
    expect(phone.session.areas.state.getState().value).toHaveLength(1);
  });
});

describe('deleting a ride', () => {
  test('that is unsent frees its fixes and never uploads it', async () => {
    await deleteRide((await saveRideOf(300)).id);
    expect(phone.storage.keys('/fixes/')).toEqual([]);
    await reconnect();
    expect([sent('submitRide'), rideKeys()]).toEqual([0, []]);
  });

  test('whose reply was lost takes its km back', async () => {
    const { id } = await saveRideOf(300);
    await reconnect(losingReplies);
    expect(totalKm()).toBe(0.3);
    phone.line = clearLine;
    await deleteRide(id);
    await wait();
    expect([totalKm(), rideKeys()]).toEqual([0, []]);
  });

  test('during its upload takes its km back', async () => {
    const reply = delayReplies('submitRide');
    phone.setOnline(true);
    await deleteRide((await saveRideOf(300)).id);
    await reply();
    expect([sent('submitRide'), totalKm(), rideKeys()]).toEqual([1, 0, []]);
  });
});
