import { START } from '@/domain/ride/__tests__/route';
import { postHomeArea } from '@/test/support/phoneArea';

import { delayReplies, failing, open, parcels, phone, sent, wait } from './story';

const preferences = () => phone.session.preferences;
const units = () => preferences().state.getState().value?.units;

beforeEach(open);

test('a change applies at once, outlasts a restart offline, and only its last value is sent', async () => {
  phone.setOnline(false);
  for (const choice of ['mi', 'km', 'mi'] as const) await preferences().set('units', choice);
  await open();
  expect(preferences().state.getState()).toMatchObject({ value: { units: 'mi' }, fresh: false });

  const seen = new Set();
  preferences().state.subscribe(() => seen.add(units()));
  phone.setOnline(true);
  await wait();
  expect([...seen, sent('updatePreferences')]).toEqual(['mi', 1]);
  expect(preferences().state.getState()).toMatchObject({ fresh: true, refreshFailed: false });
});

test('a stale answer does not undo a change that has arrived since', async () => {
  const { areas } = phone.session;
  const reply = delayReplies('listAreas');
  void areas.refresh();
  await postHomeArea(phone.session, START);
  await wait();
  expect(parcels()).toEqual([]);
  await reply();
  expect(areas.state.getState().value).toMatchObject([{ name: 'Home' }]);
});

test('a stale "no profile" does not undo the profile made since', async () => {
  const made = phone.server().preferences;
  phone.server().preferences = null;
  const reply = delayReplies('getPreferences');
  void preferences().refresh();
  await preferences().adopt(made);
  await reply();
  expect(preferences().state.getState().value).toEqual(made);
});

test('a later change from another phone wins', async () => {
  const { preferences: before } = phone.server();
  await preferences().set('units', 'mi');
  await wait();
  phone.server().preferences = before;
  await preferences().refresh();
  expect(units()).toBe('km');
});

test("discarding a refused change brings the server's value back", async () => {
  phone.line = failing('updatePreferences', 'denied');
  await preferences().set('units', 'mi');
  await wait();
  expect(units()).toBe('mi');
  await phone.session.outbox.discard(parcels()[0]!);
  expect(units()).toBe('km');
});
