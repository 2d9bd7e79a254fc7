import { FirebaseAuthError } from 'firebase-admin/auth';

/** For a request about an Auth user. Null if there is no such user. */
export function unlessUnknown<Result>(request: Promise<Result>): Promise<Result | null> {
  return request.catch((error: unknown) =>
    error instanceof FirebaseAuthError && error.hasCode('user-not-found')
      ? null
      : Promise.reject(error),
  );
}
