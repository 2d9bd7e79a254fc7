import type { Preferences } from '@/domain/rider/preferences';
import type { PreferencesApi } from '@/lib/api/preferences';

import { type Mirror, openMirror } from './outbox/mirror';
import type { Outbox } from './outbox/outbox';
import { SUBJECT } from './outbox/parcel';
import type { RiderStorage } from './storage/riderStorage';

/** The value is null until this phone knows that the rider has a profile. */
export interface OwnPreferences extends Mirror<Preferences | null> {
  set<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): Promise<void>;
}

export async function openOwnPreferences(
  storage: RiderStorage,
  outbox: Outbox,
  api: PreferencesApi,
): Promise<OwnPreferences> {
  const mirror = await openMirror<Preferences | null, 'preferences'>(storage, outbox, {
    kind: 'preferences',
    empty: null,
    fetch: api.get,
    apply: (preferences, change) => preferences && { ...preferences, ...change },
  });
  return {
    ...mirror,
    set: (name, value) => outbox.post(SUBJECT.preference(name), 'preferences', { [name]: value }),
  };
}
