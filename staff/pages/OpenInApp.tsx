import type { ReactElement } from 'react';

import { destinationOf, pathTo } from '@/domain/links';

import { Gate } from '../ui/Gate';

/** The app's page in each store, by the store's name. */
export type Stores = Readonly<Record<string, string | undefined>>;

/** Where a shared link leads on a phone without the app, or inside another app's browser. */
export function OpenInApp({ stores }: { readonly stores: Stores }): ReactElement {
  const shared = destinationOf(location.pathname);
  return (
    <Gate title="See it in the app">
      <p className="second">
        Voltflock is where scooter riders find each other, record rides and meet up. If you don’t
        have it yet, install it and then open this link again.
      </p>
      <a
        className="button filled"
        href={`voltflock://${shared ? pathTo(shared.section, shared.id) : ''}`}
      >
        Open Voltflock
      </a>
      {Object.entries(stores).map(
        ([name, page]) =>
          page && (
            <a key={name} className="button" href={page}>
              Get it from {name}
            </a>
          ),
      )}
    </Gate>
  );
}
