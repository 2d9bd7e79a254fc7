import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationPermissions, LocationSource } from '@/lib/ports/LocationSource';
import { reportError } from '@/lib/utils/reportError';

/** Null until the system has answered for the first time. */
export interface PermissionsStore extends StoreApi<LocationPermissions | null> {
  reread(): Promise<LocationPermissions>;
}

export function createPermissionsStore(location: LocationSource): PermissionsStore {
  const store = createStore<LocationPermissions | null>(() => null);
  async function reread(): Promise<LocationPermissions> {
    const permissions = await location.readPermissions();
    store.setState(permissions, true);
    return permissions;
  }
  const rereadQuietly = (): void => void reread().catch(reportError);
  rereadQuietly();
  location.onPermissionsStale(rereadQuietly);
  return { ...store, reread };
}
