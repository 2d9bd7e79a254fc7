import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { type Backend, connectBackend } from '@/lib/api/backend';

import { type Ports, PROJECT_ID } from './ports';

/** The SDK wants a key, and the emulators take any. */
export const EMULATOR_API_KEY = 'emulator';

/** The app's own connection, pointed at the emulators. Works in a browser, on a phone and in Node. */
export function connectEmulatedBackend(
  host: string,
  ports: Ports,
  persistence: Persistence,
  name?: string,
): Backend {
  const options = { projectId: PROJECT_ID, apiKey: EMULATOR_API_KEY };
  const backend = connectBackend(options, persistence, name);
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  lite.connectFirestoreEmulator(backend.db, host, ports.firestore);
  full.connectFirestoreEmulator(backend.listenDb, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
