import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Backend } from '@/lib/api/backend';
import type { NetworkMonitor } from '@/lib/ports/NetworkMonitor';

import type { Ports } from '../../ports';

/**
 * A page cannot switch its own network off. Sign-in, callables and single reads and writes all go
 * through `fetch`, so it fails for the emulators' ports, as it does for requests under way.
 */
export function cutBackendWhileOffline(
  backend: Backend,
  ports: Ports,
  network: NetworkMonitor,
): void {
  const backendPorts = [ports.auth, ports.firestore, ports.functions].map(String);
  const realFetch = window.fetch.bind(window);
  let connection = new AbortController();

  window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    const { port } = new URL(input instanceof Request ? input.url : input, window.location.href);
    if (!backendPorts.includes(port)) return realFetch(input, init);
    const signals = init?.signal ? [connection.signal, init.signal] : [connection.signal];
    return realFetch(input, { ...init, signal: AbortSignal.any(signals) });
  };

  network.watch((online) => {
    if (!online) {
      connection.abort(new TypeError('Failed to fetch'));
      void disableNetwork(backend.listenDb);
    } else if (connection.signal.aborted) {
      connection = new AbortController();
      void enableNetwork(backend.listenDb);
    }
  });
}
