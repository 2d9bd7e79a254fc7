import type { PushGateway } from '@/functions/src/core/services';

import { relayUrl } from './relayAddress';

export function relayGateway(toolsUrl: () => string): PushGateway {
  return {
    async send(token, notification) {
      const { ok, status } = await fetch(relayUrl(toolsUrl(), token), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(notification),
      });
      if (status === 404) return 'unknown_token';
      if (!ok) throw new Error(`The push relay answered ${status}.`);
      return 'sent';
    },
  };
}
