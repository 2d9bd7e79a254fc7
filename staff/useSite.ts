import { createContext, use, useSyncExternalStore } from 'react';

import type { AuthApi } from '@/lib/api/auth';
import type { Backend } from '@/lib/api/backend';
import type { Connection } from '@/lib/api/connection';

interface Site {
  readonly backend: Backend;
  readonly auth: AuthApi;
  readonly call: Connection['call'];
}

export interface Visitor {
  readonly uid: string;
  readonly email: string | null;
}

export const SiteContext = createContext<Site | null>(null);

export function useSite(): Site {
  const site = use(SiteContext);
  if (!site) throw new Error('This hook was used outside its provider.');
  return site;
}

export function useVisitor(): Visitor | null {
  const { auth, backend } = useSite();
  return useSyncExternalStore(auth.watchRider, () => backend.auth.currentUser);
}
