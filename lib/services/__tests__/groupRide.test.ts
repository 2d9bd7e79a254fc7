import { travel } from '@/domain/geo/point';
import type { GroupRider } from '@/domain/groupRide/summary';
import { START } from '@/domain/ride/__tests__/route';
import { NO_TIES } from '@/domain/social/ties';
import { ApiError } from '@/lib/api/errors';

import { failing, finishAndSave, open, phone, ride, stand, startAndRide, wait } from './story';

let audiences: string[];
let titles: string[];
let riders: GroupRider[] | ApiError;
let asked: number;

const rider = (riderId: string, state: Partial<GroupRider> = {}): GroupRider => ({
  riderId,
  standing: 'with',
  isOffRoute: false,
  sighting: null,
  alongM: null,
  signal: null,
  ...state,
});
const visibility = () => phone.session.publisher.visibility.getState();

async function openWithGroup(organiserId = 'olga') {
  await open();
  const { api } = phone.session;
  Object.assign(api.riders, { get: async (id: string) => ({ displayName: id }) });
  const groupRide = {
    async readGroupRide() {
      asked++;
      if (riders instanceof ApiError) throw riders;
      return { organiserId, place: START, routeId: null, hasStarted: true, riders };
    },
  };
  Object.assign(api, { groupRide });
}

/** Ann usually shares with everyone, and is already riding. */
async function join(organiserId?: string) {
  await openWithGroup(organiserId);
  await phone.session.preferences.set('shareLive', true);
  await phone.session.ties.adopt({ ...NO_TIES, meetupIds: ['owls'] });
  await startAndRide(100);
  phone.session.groupRide.join('owls');
  await wait();
}

async function audiencesOver(metres: number) {
  audiences = [];
  await ride(metres);
  return [...new Set(audiences)];
}

beforeEach(() => {
  [audiences, titles, riders, asked] = [[], [], [], 0];
  phone.server().onPublish = ({ audience }) => audiences.push(audience);
  jest.spyOn(phone.notices, 'set').mockImplementation((_, { title }) => {
    titles.push(title);
    return phone.notices;
  });
});

test('sharing goes to the meetup once accepted, outlasts a kill, and is as usual on the next ride', async () => {
  await join();
  expect(await audiencesOver(100)).toEqual([]);
  expect(phone.server().isLive).toBe(false);
  phone.session.rideSharing.setState({ answer: 'on' });
  expect(await audiencesOver(100)).toEqual(['meetup']);
  await openWithGroup();
  expect(await audiencesOver(200)).toEqual(['meetup']);

  await finishAndSave();
  asked = 0;
  await startAndRide(50);
  expect(await audiencesOver(100)).toEqual(['everyone']);
  expect(asked).toBe(0);
});

test('with timers stopped, fixes bring a summary every 15 s and each alert once, across a kill too', async () => {
  await join();
  asked = 0;
  riders = [
    rider('ann', { standing: 'dropped' }),
    rider('ben', { standing: 'dropped', signal: { kind: 'help', at: 1 } }),
  ];
  await ride(300);
  expect(asked).toBe(4);
  await openWithGroup();
  await ride(150);
  riders = [rider('ann'), rider('ben')];
  await ride(150);
  expect(titles).toEqual(["You've lost the group", 'Help needed', "You're back with the group"]);
});

test('the organiser hears of several riders in one alert, and nothing of one just blocked', async () => {
  await join('ann');
  await phone.session.ties.change({ riderId: 'di', change: 'block' });
  riders = [
    rider('ben', { standing: 'dropped' }),
    rider('cy', { standing: 'dropped' }),
    rider('di', { isOffRoute: true }),
  ];
  await ride(200);
  expect(jest.mocked(phone.notices.set).mock.calls).toEqual([
    ['group-gap-ben', { title: 'Dropped from the group', body: 'ben and 1 other' }],
  ]);
});

test('a removed rider is hidden for the rest of the ride, whatever their usual setting', async () => {
  await join();
  phone.session.rideSharing.setState({ answer: 'on' });
  await ride(100);
  riders = new ApiError('gone');
  await ride(100);
  await openWithGroup();
  expect(await audiencesOver(200)).toEqual([]);
  expect([visibility(), phone.server().isLive]).toEqual(['off', false]);
  expect(titles).toEqual(['The group ride has ended for you']);
});

test('a rider who loses their clan in the background is hidden, and the indicator says why', async () => {
  await open();
  const { preferences, ties } = phone.session;
  await ties.adopt({ ...NO_TIES, clanId: 'owls' });
  await preferences.set('audience', { kind: 'clan', id: 'owls' });
  await preferences.set('shareLive', true);
  await startAndRide(100);
  expect(visibility()).toBe('visible');

  jest.spyOn(ties, 'refresh').mockImplementation(() => ties.adopt(NO_TIES));
  phone.line = failing('publish', 'denied');
  await ride(100);
  expect([visibility(), phone.server().isLive]).toEqual(['no_audience', false]);
});

describe('standing still', () => {
  async function stopAfter(metres: number) {
    await join();
    phone.session.rideSharing.setState({ answer: 'on' });
    await ride(metres);
    await stand(310);
  }
  function seenAt(riderId: string, metres: number, alongM: number | null = null) {
    const at = travel(START, 0, metres);
    return rider(riderId, {
      alongM,
      sighting: { riderId, at, heading: 0, speedKmh: 0, seenAt: 0 },
    });
  }
  const bunchAt = (metres: number) => [seenAt('olga', metres), seenAt('pia', metres)];

  test('in a bunch keeps a rider in sight, for 30 minutes', async () => {
    riders = [seenAt('ann', 1100), ...bunchAt(1000)];
    await stopAfter(1000);
    await stand(24 * 60);
    expect(visibility()).toBe('visible');
    await stand(60);
    expect([visibility(), phone.server().isLive]).toEqual(['idle', false]);
  });

  test.each([
    ['at the meeting point', 'visible', 20, [seenAt('ann', 120)]],
    [
      'with one other on the route',
      'visible',
      1000,
      [seenAt('ann', 1100, 1100), seenAt('pia', 1100)],
    ],
    ['with one other elsewhere', 'idle', 1000, [seenAt('ann', 1100), seenAt('pia', 1100)]],
    ['far from the bunch', 'idle', 1000, [seenAt('ann', 1100, 1100), ...bunchAt(2000)]],
    ['already hidden, as the bunch comes by', 'idle', 1000, [rider('ann'), ...bunchAt(1100)]],
    ['alone with a signal', 'visible', 1000, [rider('ann', { signal: { kind: 'help', at: 0 } })]],
  ])('%s, a rider is %s after five minutes', async (_case, expected, metres, group) => {
    riders = group;
    await stopAfter(metres);
    expect([visibility(), phone.server().isLive]).toEqual([expected, expected === 'visible']);
  });
});
