import { metresBetween, travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { cornersOf } from '@/domain/privacy/circle';
import { circlesToAdd, knownCentres } from '@/domain/privacy/hiddenEnds';
import { START } from '@/domain/ride/__tests__/route';
import { sharedTrack, type Track, trackOf } from '@/domain/routes/track';
import { SECOND_MS } from '@/domain/time';
import { clearLine } from '@/test/support/phone';

import { delayReplies, failing, open, parcels, phone, saveRideOf, sent, wait } from './story';

const circles = () => phone.session.hiddenEnds.state.getState().value;
const cover = () => phone.session.hiddenEnds.cover(track);
const writes = () => phone.requests.filter((name) => /hideEnds|submitRide|publishPost/.test(name));

let id: string;
let track: Track;

beforeEach(async () => {
  await open();
  phone.setOnline(false);
  const ride = await saveRideOf(2000);
  [id, track] = [ride.id, trackOf(ride.verdict)];
  const attached = { source: { kind: 'ride', id }, track, routeName: null } as const;
  phone.session.composer.draft.setState({ attached });
});

test('a ride posted offline goes after its circles, and is cut as it was previewed', async () => {
  await cover();
  const preview = sharedTrack(track, 'ann', { areas: [], circles: circles() });
  expect(preview.distanceKm).toBeCloseTo(1, 1);
  await phone.session.composer.send();
  await open();
  phone.line = failing('hideEnds', 'unreachable');
  phone.setOnline(true);
  await wait();
  phone.line = clearLine;
  await wait(SECOND_MS);
  expect(writes()).toEqual(['hideEnds', 'hideEnds', 'submitRide', 'publishPost']);

  const stored = trackOf(phone.server().rides.get(id)!);
  const secrets = { areas: [], circles: [...phone.server().circles] };
  expect(circlesToAdd(stored.line, secrets, () => 0)).toEqual([]);
  expect(sharedTrack(stored, 'ann', secrets)).toEqual(preview);
});

test('circles that another phone has drawn since launch are reused', async () => {
  phone.setOnline(true);
  await wait();
  const theirs = circlesToAdd(track.line, { areas: [], circles: [] }, () => 0.1);
  theirs.forEach((circle) => phone.server().circles.add(circle));
  await cover();
  expect([circles(), sent('hideEnds')]).toEqual([theirs, 0]);
});

test('a connection that does not answer holds up the preview for three seconds at most', async () => {
  delayReplies('getHiddenEnds');
  phone.setOnline(true);
  void cover();
  await wait(3 * SECOND_MS);
  expect(circles()).toHaveLength(2);
});

test('double taps draw the circles once and send the post once', async () => {
  await Promise.all([cover(), cover()]);
  expect(parcels().map(({ kind }) => kind)).toEqual(['ride', 'hiddenEnds']);
  phone.setOnline(true);
  await wait();
  const { composer } = phone.session;
  await Promise.all([composer.send(), composer.send()]);
  await wait();
  expect([sent('publishPost'), parcels()]).toEqual([1, []]);
});

describe('an area that cut the preview of an unsent post', () => {
  const outlineAt = (metres: number) =>
    encodePath(cornersOf({ centre: travel(START, 0, metres), radiusM: 0 }));
  const [work, moved] = [outlineAt(1000), outlineAt(9000)];
  const save = (outline: string) => phone.session.areas.save({ id: 'work', name: 'Work', outline });
  const onServer = () => [...phone.server().areas.values()].map(({ outline }) => outline);

  test.each([
    ['deleted', () => phone.session.areas.remove('work'), []],
    ['moved', () => save(moved), [moved]],
  ])('still cuts the post when it is %s', async (_case, change, left) => {
    await save(work);
    await phone.session.composer.send();
    await change();
    await open();
    expect(phone.session.areas.state.getState().value.map(({ outline }) => outline)).toEqual(left);

    let whenPosted: string[] = [];
    phone.line = async (name, serve) => {
      if (name === 'publishPost') whenPosted = onServer();
      return serve();
    };
    phone.setOnline(true);
    await wait();
    expect([whenPosted, onServer(), parcels()]).toEqual([[work, ...left], left, []]);
  });
});

test('hiding a door twice at once, and posting from it, gives it one area and one centre', async () => {
  const { areas, hiddenEnds } = phone.session;
  await Promise.all([
    hiddenEnds.hideAround(START, 'A'),
    hiddenEnds.hideAround(START, 'B'),
    cover(),
  ]);
  const own = areas.state.getState().value;
  const [ofArea, ofStart] = knownCentres({ areas: own, circles: circles() });
  expect(own).toHaveLength(1);
  expect(metresBetween(ofArea!, ofStart!)).toBeLessThan(1);
});
