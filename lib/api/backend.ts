import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export interface Backend {
  readonly auth: Auth;
  /**
   * For single reads and all writes. Offline it fails at once, where the full SDK would answer
   * from an empty cache or replay an old position later.
   */
  readonly db: lite.Firestore;
  /** For listeners only. */
  readonly listenDb: full.Firestore;
  readonly functions: Functions;
}

/** `name` tells apart several connections in one process. */
export function connectBackend(
  options: FirebaseOptions,
  persistence: Persistence,
  name?: string,
): Backend {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    db: lite.getFirestore(app),
    listenDb: full.getFirestore(app),
    functions: getFunctions(app),
  };
}
