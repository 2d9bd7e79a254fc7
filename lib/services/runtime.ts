import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '@/lib/api';
import type { AuthApi } from '@/lib/api/auth';
import { createPermissionsStore, type PermissionsStore } from '@/lib/stores/locationPermissions';
import { createOnlineStore, type OnlineStore } from '@/lib/stores/online';
import { reportError } from '@/lib/utils/reportError';

import { openRiderSession, type RiderSession } from './riderSession';
import type { Device } from './Services';
import { noteSignedIn, readSignedIn } from './storage/riderStorage';

export type Account =
  | { readonly phase: 'starting' | 'signed_out' | 'unreadable' }
  | { readonly phase: 'open'; readonly session: RiderSession };

/** The app without its screens. A wake in the background runs this alone. */
export interface Runtime {
  readonly account: StoreApi<Account>;
  readonly online: OnlineStore;
  readonly permissions: PermissionsStore;
  readonly auth: Omit<AuthApi, 'signOut' | 'watchRider'>;
  signOut(): Promise<void>;
  /** Tries again after the phone's storage could not be read. */
  reopen(): Promise<void>;
}

export function startRuntime(api: Api, device: Device): Runtime {
  const { storage, location } = device;
  const account = createStore<Account>(() => ({ phase: 'starting' }));
  const online = createOnlineStore(device.network);
  const switching = new Mutex();
  /** Firebase's latest word on who is signed in. */
  let confirmed: string | null | undefined;

  function session(): RiderSession | null {
    const current = account.getState();
    return current.phase === 'open' ? current.session : null;
  }

  async function become(riderId: string | null): Promise<void> {
    if (riderId === session()?.riderId) return;
    await session()?.close();
    if (riderId === null) {
      account.setState({ phase: 'signed_out' }, true);
      await Promise.all([noteSignedIn(storage, null), location.stopRecording()]).catch(reportError);
      return;
    }
    await noteSignedIn(storage, riderId).catch(reportError);
    const opened = await openRiderSession(riderId, api.asRider(riderId), device, online);
    account.setState({ phase: 'open', session: opened }, true);
  }

  function switchAccount(change: () => Promise<void>): Promise<void> {
    return switching.runExclusive(change).catch((error: unknown) => {
      reportError(error);
      account.setState({ phase: 'unreadable' }, true);
    });
  }

  // On a poor connection Firebase takes up to a minute to confirm who is signed in. The last
  // rider's own data is on the phone, so neither they nor their fixes wait for that.
  const reopen = (): Promise<void> =>
    switchAccount(async () => {
      if (confirmed !== undefined) return become(confirmed);
      const lastRider = await readSignedIn(storage);
      if (lastRider || account.getState().phase === 'unreadable') await become(lastRider);
    });

  void reopen();
  api.auth.watchRider((riderId) => {
    confirmed = riderId;
    void reopen();
  });
  location.deliverTo(async (fixes) => {
    await switching.waitForUnlock();
    if (account.getState().phase === 'unreadable') await reopen();
    await session()?.receive(fixes);
  });

  return {
    account,
    online,
    permissions: createPermissionsStore(location),
    auth: api.auth,
    reopen,
    // The session closes first, while it may still take the live position down.
    signOut: () =>
      switchAccount(async () => {
        await become(null);
        await api.auth.signOut();
        confirmed = null;
      }),
  };
}
