import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The phone build exports this, but the package's default typings describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
