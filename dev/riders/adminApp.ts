import { type App, getApps, initializeApp } from 'firebase-admin/app';

import { type Ports, PROJECT_ID } from '../ports';
import { LOOPBACK } from '../stack/addresses';

const NAME = 'sample-riders';

export function adminApp(ports: Ports): App {
  // With these the Admin SDK finds the emulators, makes unsigned tokens, and needs no credentials.
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return (
    getApps().find(({ name }) => name === NAME) ?? initializeApp({ projectId: PROJECT_ID }, NAME)
  );
}
