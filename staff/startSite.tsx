import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { browserSessionPersistence, type Persistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';

import { type Palette, PALETTES } from '@/constants/colors';
import { LINKS_FOLDER } from '@/domain/links';
import { createAuthApi } from '@/lib/api/auth';
import type { Backend } from '@/lib/api/backend';
import { callFunction, type Connection } from '@/lib/api/connection';
import { request } from '@/lib/api/errors';

import { Console } from './pages/Console';
import { DeleteAccount } from './pages/DeleteAccount';
import { OpenInApp, type Stores } from './pages/OpenInApp';
import { SiteContext } from './useSite';

/** Gives the style sheets each of the app's colours, as `--secondText` and the like. */
function shareColors(): void {
  const { light, dark } = PALETTES.glass;
  for (const name of Object.keys(light) as (keyof Palette)[]) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${light[name]}, ${dark[name]})`,
    );
  }
}

/** A sign-in lasts until its tab is closed. */
export function startSite(
  connect: (persistence: Persistence) => Backend,
  stores: Stores = {},
): void {
  shareColors();
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  if (location.pathname.startsWith(LINKS_FOLDER)) return root.render(<OpenInApp stores={stores} />);

  const backend = connect(browserSessionPersistence);
  const auth = createAuthApi(backend);
  const call: Connection['call'] = (name, input) =>
    request(() => callFunction(backend, name, input));
  const inSight = { networkMode: 'always', retry: false } as const;
  const client = new QueryClient({ defaultOptions: { queries: inSight, mutations: inSight } });
  auth.watchRider((uid) => uid === null && client.clear());

  void backend.auth.authStateReady().then(() =>
    root.render(
      <SiteContext value={{ backend, auth, call }}>
        <QueryClientProvider client={client}>
          {location.pathname.startsWith('/delete-account') ? <DeleteAccount /> : <Console />}
        </QueryClientProvider>
      </SiteContext>,
    ),
  );
}
