import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  type DocumentData,
  type Firestore,
  getDocsFromServer,
  getFirestore,
  orderBy,
  query,
  setLogLevel,
  where,
  writeBatch,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '@/dev/ports';
import { LOOPBACK } from '@/dev/stack/addresses';
import { ROOT } from '@/dev/stack/folders';
import { QUERIES, type QueryName, type QueryValues } from '@/domain/queries';
import { pathOf, type QueryShape } from '@/domain/queryShape';

import { ports, uniqueName } from '../support/backend';

export const RULES = readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8');

/** Gives a test file a database of its own, which no job sweeps, under the project's rules. */
export function setUpRules() {
  let environment: RulesTestEnvironment;
  const clients = new Map<string | null, Firestore>();
  const projectId = `${PROJECT_ID}-${uniqueName()}`;
  const pastRules = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(pastRules, LOOPBACK, ports.firestore, { mockUserToken: 'owner' });

  beforeAll(async () => {
    // The SDK logs every denial.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK, port: ports.firestore, rules: RULES },
    });
  });
  afterAll(() => Promise.all([environment.cleanup(), deleteApp(pastRules.app)]));

  return {
    projectId,

    /** A client signed in as `uid`, or signed out. */
    clientOf(uid: string | null, claims: Record<string, unknown> = {}): Firestore {
      const context = uid
        ? environment.authenticatedContext(uid, claims)
        : environment.unauthenticatedContext();
      const client = clients.get(uid) ?? (context.firestore() as unknown as Firestore);
      clients.set(uid, client);
      return client;
    },

    /** Writes documents by path, past the rules. Null deletes. */
    seed(documents: Record<string, DocumentData | null>): Promise<void> {
      const batch = writeBatch(pastRules);
      for (const [name, data] of Object.entries(documents)) {
        if (data) batch.set(doc(pastRules, name), data);
        else batch.delete(doc(pastRules, name));
      }
      return batch.commit();
    },
  };
}

/** False for a denial by the rules alone; any other failure fails the test. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error: { code?: string }) =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
}

/** Whether the rules let a client run one of `QUERIES`. */
export function mayList<Name extends QueryName>(
  db: Firestore,
  name: Name,
  values: QueryValues<Name>,
): Promise<boolean> {
  const shape: QueryShape = QUERIES[name];
  const filters = Object.entries(shape.where).map(([field, operator]) =>
    where(field, operator, values[field as keyof QueryValues<Name>]),
  );
  const orders = Object.entries(shape.orderBy).map((order) => orderBy(...order));
  return isAllowed(
    getDocsFromServer(query(collection(db, pathOf(shape, values)), ...filters, ...orders)),
  );
}
