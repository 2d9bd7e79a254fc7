import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../../time';
import { capacityOf, meetupFormSchema } from '../form';
import { nextStepAfter, statusAt } from '../meetup';

const meetup = { status: 'scheduled', startsAt: Date.UTC(2030, 2, 31, 0, 30) } as const;
const moments = fc
  .tuple(fc.integer({ min: -3, max: 8 }), fc.integer({ min: -1, max: 1 }))
  .map(([hours, ms]) => meetup.startsAt + hours * HOUR_MS + ms);

test('the status holds until the next step, and only a finished meetup has none', () => {
  fc.assert(
    fc.property(moments, (now) => {
      const next = nextStepAfter(meetup, now);
      expect(next === null).toBe(statusAt(meetup, now) === 'finished');
      expect(statusAt(meetup, (next ?? now + DAY_MS) - 1)).toBe(statusAt(meetup, now));
      expect(statusAt({ ...meetup, status: 'cancelled' }, now)).toBe('cancelled');
    }),
    { seed: 7 },
  );
});

const capacityFrom = (typed: string) =>
  meetupFormSchema.shape.capacity.transform(capacityOf).safeParse(typed).data;

test.each([
  ['2', 2],
  [' 200 ', 200],
  ['٢٥', 25],
  ['۱۹', 19],
  ['१२', 12],
])('a capacity of "%s" is %d', (typed, seats) => {
  expect(capacityFrom(typed)).toBe(seats);
});

test.each(['', '1', '201', '2.5', '-3', 'ten'])('"%s" is no capacity', (typed) => {
  expect(capacityFrom(typed)).toBeUndefined();
});
