import { lineUpOf, wayFor } from '../lineUp';
import { at, lineOf, outing } from './outing';

function setOff(line?: string[]) {
  const group = outing(line);
  group.see({ ann: 0, ben: 0, cy: 0 });
  return group;
}

describe.each([
  ['on a route', undefined],
  ['without a route', []],
])('%s', (_, line) => {
  test('a break of over 500 m drops a rider after 30 s, until it closes to 300 m', () => {
    const group = setOff(line);
    group.see({ ann: 550, ben: 490, cy: 0 }, 5);
    group.see({ ann: 600, ben: 520, cy: 0 }, 2);
    expect(group.dropped()).toEqual([]);
    group.see({ ann: 600, ben: 520, cy: 0 });
    expect(group.dropped()).toEqual(['cy']);
    group.see({ ann: 600, ben: 520, cy: 200 }, 3);
    expect(group.dropped()).toEqual(['cy']);
    group.see({ ann: 600, ben: 520, cy: 240 });
    expect(group.dropped()).toEqual([]);
  });

  test('nobody is dropped before first reaching the group', () => {
    const group = setOff(line);
    const others = { ann: 2000, ben: 2000, cy: 2000 };
    group.see({ ...others, di: 0 }, 5);
    expect(group.rider('di')).toMatchObject({ standing: 'arriving', alongM: null });
    group.see({ ...others, di: 1750 });
    group.see({ ...others, di: 1400 }, 3);
    expect(group.dropped()).toEqual(['di']);
  });

  test('a break that could hold a rider who is not visible raises nothing', () => {
    const group = setOff(line);
    group.see({ ann: 800, ben: 400, cy: 0 });
    group.see({ ann: 800, cy: 0 }, 5);
    expect(group.rider('ben')).toMatchObject({ sighting: null, alongM: null });
    expect(group.dropped()).toEqual([]);
    group.see({ ann: 3000, cy: 0 }, 3);
    expect(group.dropped()).toEqual(['cy']);
  });

  test('a dropped rider is not back because the others go out of sight', () => {
    const group = setOff(line);
    group.see({ ann: 900, ben: 900, cy: 0 }, 3);
    group.see({ cy: 0 }, 3);
    expect(group.dropped()).toEqual(['cy']);
  });

  test('the line-up runs from front to tail', () => {
    const group = setOff(line);
    group.see({ ann: 150, ben: 250, cy: 50 });
    const { order, spreadM } = lineUpOf(group.summary());
    expect(order.map(({ riderId }) => riderId)).toEqual(['ben', 'ann', 'cy']);
    expect(spreadM).toBeCloseTo(200, -1);
  });
});

test('a rider who sprints ahead of the largest bunch drops nobody', () => {
  const group = setOff();
  group.see({ ann: 900, ben: 0, cy: 0 }, 5);
  expect(group.dropped()).toEqual([]);
});

test('a rider is off the route from 200 m until back within 100 m', () => {
  const group = setOff();
  const verdicts = [190, 220, 150, 80].map((northM) => {
    group.see({ ann: 3000, ben: 3000, cy: [3000, northM] });
    return group.rider('cy')!.isOffRoute;
  });
  expect(verdicts).toEqual([false, true, true, false]);
});

test('nobody is off the route on a detour by the group, or in a part that is cut from the line', () => {
  const group = setOff([lineOf([0, 0], [4000, 0]), lineOf([5000, 0], [9000, 0])]);
  group.see({ ann: [2000, 300], ben: [2000, 300], cy: 2000 });
  expect(group.rider('ann')!.isOffRoute).toBe(false);
  group.see({ ann: [4300, 350], ben: 4000, cy: 4000 });
  expect(group.rider('ann')!.isOffRoute).toBe(false);
});

test('a group that is first seen under way forms where most are together', () => {
  const group = outing();
  group.see({ ann: 3000, ben: 2900, cy: 0 }, 4);
  expect(group.summary().riders.map(({ standing }) => standing)).toEqual([
    'with',
    'with',
    'arriving',
  ]);
});

test('nobody hears that they were dropped by riders whom they may not see', () => {
  const group = setOff();
  group.see({ ann: 900, ben: 900, cy: 0 }, 3);
  expect(group.summary(['ann', 'ben']).riders).toMatchObject([{ standing: 'arriving' }]);
});

test('the way leads to the meeting point until the group leaves it', () => {
  const group = outing(undefined, Infinity);
  const way = () => wayFor(group.summary(), 'di', at(-2000));
  group.see({ ann: 0, ben: 0 });
  expect(way()).toEqual({ to: 'meetingPoint', metres: expect.closeTo(2000, 0), minutes: 10 });
  group.see({ ann: 1100, ben: 1000 });
  expect(way()).toEqual({ to: 'group', metres: expect.closeTo(3000, 0), minutes: 14 });
});
