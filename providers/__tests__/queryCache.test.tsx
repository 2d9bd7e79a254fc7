import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import * as fc from 'fast-check';

import { noteSignedIn } from '@/lib/services/storage/riderStorage';
import { PhoneStorage } from '@/test/support/phoneStorage';

import { createPersister, serializeWithinBudget } from '../queryCache';

/** Oldest first. Each query's key is its index. */
function cacheOf(...queries: { chars: number; own?: boolean }[]): PersistedClient {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queries.forEach(({ chars, own }, index) => {
    client.setQueryDefaults([index], { meta: { own } });
    client.setQueryData([index], 'x'.repeat(chars), { updatedAt: index + 1 });
  });
  return { timestamp: 0, buster: '', clientState: dehydrate(client) };
}

function keptOf(cache: PersistedClient) {
  const { clientState } = JSON.parse(serializeWithinBudget(cache)) as PersistedClient;
  return clientState.queries.flatMap(({ queryKey }) => queryKey);
}

test("keeps the rider's own first, then the newest, and skips what is too large", () => {
  const large = { chars: 250_000 };
  const cache = cacheOf({ chars: 10 }, { ...large, own: true }, large, large, { chars: 700_000 });
  expect(keptOf(cache)).toEqual([1, 3, 0]);
});

test('no cache outgrows its budget', () => {
  const anyQuery = fc.record({ chars: fc.nat(400_000), own: fc.boolean() });
  fc.assert(
    fc.property(fc.array(anyQuery), (queries) => {
      expect(serializeWithinBudget(cacheOf(...queries)).length).toBeLessThan(601_000);
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('the persister', () => {
  let phone: PhoneStorage;
  const persist = () => createPersister(phone, 'ann').persistClient(cacheOf({ chars: 10 }));
  const restore = (riderId: string) => createPersister(phone, riderId).restoreClient();

  beforeEach(() => noteSignedIn((phone = new PhoneStorage()), 'ann'));

  test('gives a cache back to its own rider alone', async () => {
    await persist();
    expect((await restore('ann'))?.clientState.queries).toHaveLength(1);
    expect(await restore('bo')).toBeUndefined();
  });

  test('writes nothing once its rider has signed out', async () => {
    await noteSignedIn(phone, null);
    await persist();
    expect(await phone.getAllKeys()).toEqual([]);
  });

  test('does without on a full phone', async () => {
    phone.capacity = phone.used;
    await persist();
    expect(await restore('ann')).toBeUndefined();
  });
});
