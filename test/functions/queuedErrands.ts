import { COLLECTIONS } from '@/domain/collections';
import { collection } from '@/functions/src/core/documents';
import type { Server } from '@/functions/src/core/services';
import type { Errand } from '@/functions/src/errands/errand';
import { runErrand } from '@/functions/src/errands/runErrand';

/** Runs every queued errand, and those that they queue, and returns them. One that fails throws. */
export async function runErrands(server: Server): Promise<Errand[]> {
  const { docs } = await collection(server.db, 'errands').orderBy('retryAt').get();
  if (docs.length === 0) return [];
  for (const errand of docs) {
    await runErrand(server, errand.ref);
    if ((await errand.ref.get()).exists) throw new Error(`${errand.data().kind} failed`);
  }
  return [...docs.map((errand) => errand.data()), ...(await runErrands(server))];
}

async function everythingIn({ db }: Server) {
  const found = await Promise.all(COLLECTIONS.map((name) => db.collection(name).get()));
  return Object.fromEntries(
    found.flatMap(({ docs }) => docs.map((one) => [one.ref.path, one.data()])),
  );
}

/** Then runs each again, later and in the opposite order, and expects no document to change. */
export async function runErrandsTwice(server: Server): Promise<Errand[]> {
  const errands = await runErrands(server);
  expect(errands).not.toEqual([]);
  const afterOnce = await everythingIn(server);

  const later = { ...server, clock: { now: () => server.clock.now() + 1 } };
  for (const errand of [...errands].reverse()) {
    await collection(server.db, 'errands').add(errand);
    await runErrands(later);
  }
  expect(await everythingIn(server)).toEqual(afterOnce);
  return errands;
}
