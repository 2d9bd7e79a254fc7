import { onSnapshot } from 'firebase/firestore';

import { MINUTE_MS } from '@/domain/time';

import type { Connection } from '../connection';
import { watchOne } from '../reading';

jest.mock('firebase/firestore', () => ({ doc: jest.fn(), onSnapshot: jest.fn(() => jest.fn()) }));
jest.useFakeTimers();

const listeners = () => (onSnapshot as jest.Mock).mock.calls.map((call) => call[2]);

test("a document's listener outlasts a failure in silence, and ends with a denial", () => {
  const heard: unknown[] = [];
  watchOne({ backend: {} } as Connection, 'ties', 'ann', (ties) => heard.push(ties));

  listeners()[0].error({ code: 'resource-exhausted' });
  jest.advanceTimersByTime(MINUTE_MS);
  listeners()[1].next({ metadata: { fromCache: false }, data: () => 'ties' });
  listeners()[1].error({ code: 'permission-denied' });
  jest.advanceTimersByTime(MINUTE_MS);

  expect([heard, listeners().length]).toEqual([['ties', null], 2]);
});
