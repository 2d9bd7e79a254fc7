import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { RiderSession } from '@/lib/services/riderSession';

import { SessionContext, useServices } from './contexts';
import { CACHE_LIFE_MS, createPersister, createQueryClient } from './queryCache';

interface Props {
  readonly session: RiderSession;
  readonly children: ReactNode;
}

/** Give it the rider's id as its key: each rider has a query cache of their own. */
export function SessionProvider({ session, children }: Props): ReactElement {
  const { storage } = useServices();
  const [client] = useState(createQueryClient);
  const [persister] = useState(() => createPersister(storage, session.riderId));
  useEffect(() => () => client.clear(), [client]);

  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider
        client={client}
        persistOptions={{
          persister,
          maxAge: CACHE_LIFE_MS,
          buster: Constants.expoConfig?.version,
          // The default drops a query whose refresh failed, just when its old data is needed.
          dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
        }}
      >
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
