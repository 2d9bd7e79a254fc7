import type { PutFile } from '@/lib/adapters/media/bucketStore';
import type { NetworkMonitor } from '@/lib/ports/NetworkMonitor';

import { blobAt } from './browserFiles';

/** `fetch` tells nothing of an upload's progress. Going offline cuts an upload under way. */
export function browserPut(network: NetworkMonitor): PutFile {
  return async ({ uri, uploadUrl, headers, signal, onSent }) => {
    const blob = await blobAt(uri);
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const ended = new Promise((resolve) => (request.onloadend = resolve));
    request.upload.onprogress = ({ loaded }) => onSent(loaded);
    request.open('PUT', uploadUrl);
    for (const [name, value] of Object.entries(headers)) {
      // A browser insists on stating the length itself.
      if (name.toLowerCase() !== 'content-length') request.setRequestHeader(name, value);
    }
    request.send(blob);

    signal.addEventListener('abort', () => request.abort());
    const unwatch = network.watch((online) => online || request.abort());
    await ended;
    unwatch();
    if (request.status === 0) throw new TypeError('The upload was cut off');
    return request.status;
  };
}
