import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  type DocumentData,
  type Firestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '@/dev/ports';
import { LOOPBACK } from '@/dev/stack/addresses';
import { ROOT } from '@/dev/stack/folders';

import { ports, uniqueName } from '../support/backend';

export const RULES = readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8');

/** Gives a test file a database of its own, which no job sweeps, under the project's rules. */
export function setUpRules() {
  let environment: RulesTestEnvironment;
  const clients = new Map<string | null, Firestore>();

  beforeAll(async () => {
    // The SDK logs every denial.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `${PROJECT_ID}-${uniqueName()}`,
      firestore: { host: LOOPBACK, port: ports.firestore, rules: RULES },
    });
  });
  afterAll(() => environment.cleanup());

  return {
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
    seed: (documents: Record<string, DocumentData | null>): Promise<void> =>
      environment.withSecurityRulesDisabled(async (context) => {
        const db = context.firestore() as unknown as Firestore;
        const batch = writeBatch(db);
        for (const [name, data] of Object.entries(documents)) {
          if (data) batch.set(doc(db, name), data);
          else batch.delete(doc(db, name));
        }
        await batch.commit();
      }),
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
