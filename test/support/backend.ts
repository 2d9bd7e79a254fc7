import { type App, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type DocumentData, getFirestore } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';

import { CHICAGO_GEONAMES_ID } from '@/dev/city/chicago';
import { FIRST_PORTS, PROJECT_ID } from '@/dev/ports';
import { choosePorts, functionUrl, localUrl, LOOPBACK } from '@/dev/stack/addresses';
import {
  type CallableInput,
  type CallableName,
  type CallableOutputs,
  functionFor,
} from '@/domain/callables';
import type { Refusal } from '@/domain/refusals';
import type { Rider } from '@/domain/rider/rider';

/** The test stack's, unless VOLTFLOCK_PORT names another by the time this file is loaded. */
export const ports = choosePorts(FIRST_PORTS.test);

// The Admin SDK finds the emulators through these alone.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

export const adminApp = (projectId: string): App => initializeApp({ projectId }, projectId);

const app = adminApp(PROJECT_ID);
export const adminDb = getFirestore(app);
export const adminAuth = getAuth(app);

/** Fit for a handle, an id or a mailbox. Tests share one database, and stay apart by their names. */
export const uniqueName = (): string => `r${randomBytes(6).toString('hex')}`;
export const uniqueEmail = (): string => `${uniqueName()}@example.com`;

class CallableError extends Error {
  constructor(
    message: string,
    readonly status: string,
    readonly details?: { reason: Refusal },
  ) {
    super(message);
  }
}

function post(url: string, body: unknown, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Calls a callable over HTTP, signed out unless the headers say otherwise. */
export async function call<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  headers?: Record<string, string>,
): Promise<CallableOutputs[Name]> {
  const url = functionUrl(ports, functionFor(name));
  const { result, error } = await (await post(url, { data: { name, input } }, headers)).json();
  if (error) throw new CallableError(`${name}: ${error.message}`, error.status, error.details);
  return result;
}

export interface TestAccount {
  readonly uid: string;
  readonly email: string;
  readonly idToken: string;
  call<Name extends CallableName>(
    name: Name,
    data: CallableInput<Name>,
  ): Promise<CallableOutputs[Name]>;
}

export async function signInWithToken(token: string): Promise<TestAccount> {
  const path = '/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator';
  const response = await post(localUrl(ports.auth, path), { token, returnSecureToken: true });
  const { idToken } = await response.json();
  const { uid, email = '' } = await adminAuth.verifyIdToken(idToken);
  const headers = { Authorization: `Bearer ${idToken}` };
  return { uid, email, idToken, call: (name, data) => call(name, data, headers) };
}

/** Signed in, with onboarding still to do. Uses no code, so it counts toward no rate limit. */
export async function createAccount(email = uniqueEmail()): Promise<TestAccount> {
  const { uid } = await adminAuth.createUser({ email, emailVerified: true });
  return signInWithToken(await adminAuth.createCustomToken(uid));
}

type RiderForm = CallableInput<'createRider'>;

export const riderForm = (changes: Partial<RiderForm> = {}): RiderForm => ({
  handle: uniqueName(),
  displayName: 'Test Rider',
  homeCityId: CHICAGO_GEONAMES_ID,
  lang: 'en',
  units: 'km',
  acceptsTerms: true,
  ...changes,
});

export interface TestRider extends TestAccount {
  readonly rider: Rider;
}

/** Signed in and onboarded. A browser can become the same rider by signing in with `email`. */
export async function createTestRider({
  email,
  ...changes
}: Partial<RiderForm> & { email?: string } = {}): Promise<TestRider> {
  const account = await createAccount(email);
  const { rider } = await account.call('createRider', riderForm(changes));
  return { ...account, rider };
}

/** Waits for a trigger to bring a document into some state. */
export function untilStored(
  path: string,
  isReady: (data: DocumentData | undefined) => boolean = Boolean,
): Promise<DocumentData | undefined> {
  return new Promise((resolve, reject) => {
    const stop = adminDb.doc(path).onSnapshot((found) => {
      if (!isReady(found.data())) return;
      stop();
      resolve(found.data());
    }, reject);
  });
}
