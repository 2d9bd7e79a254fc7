import { getDoc, updateDoc } from 'firebase/firestore/lite';

import type { Preferences } from '@/domain/rider/preferences';

import type { Connection } from './connection';

export interface PreferencesApi {
  /** Null until the rider has a profile. */
  get(): Promise<Preferences | null>;
  update(change: Partial<Preferences>): Promise<void>;
}

export function createPreferencesApi({ riderId, document, request }: Connection): PreferencesApi {
  const own = document('preferences', riderId);
  return {
    get: () => request(async () => ((await getDoc(own)).data() as Preferences | undefined) ?? null),
    update: (change) => request(() => updateDoc(own, change)),
  };
}
