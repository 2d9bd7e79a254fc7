import { type Context, createContext, use } from 'react';

import type { RiderSession } from '@/lib/services/riderSession';
import type { Runtime } from '@/lib/services/runtime';
import type { Services } from '@/lib/services/Services';

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);
export const SessionContext = createContext<RiderSession | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This hook was used outside its provider.');
  return value;
}

export const useServices = (): Services => useProvided(ServicesContext);
export const useRuntime = (): Runtime => useProvided(RuntimeContext);
export const useSession = (): RiderSession => useProvided(SessionContext);
