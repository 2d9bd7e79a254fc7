import { DAY_MS } from '@/domain/time';
import type { Alert, DeviceAlerts } from '@/lib/ports/DeviceAlerts';

import type { PhoneStore } from '../simulator/phoneStore';

export function simulatedAlerts(phone: PhoneStore): DeviceAlerts {
  const isAllowed = (): boolean => phone.getState().alertAccess === 'allowed';
  const allBut = (id: string) => phone.getState().alerts.filter((alert) => alert.id !== id);
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  async function show(id: string, notice: Alert): Promise<void> {
    if (isAllowed()) phone.setState({ alerts: [...allBut(id), { id, notice }] });
  }
  return {
    readAccess: async () => phone.getState().alertAccess,
    onAccessStale: (listener) =>
      phone.subscribe((now, before) => now.alertAccess !== before.alertAccess && listener()),
    async ask() {
      if (phone.getState().alertAccess === 'unasked') phone.setState({ alertAccess: 'allowed' });
    },
    show,
    cancel: async (id) => clearTimeout(timers.get(id)),
    async schedule(id, notice, at) {
      clearTimeout(timers.get(id));
      const waitMs = at - Date.now();
      // A timer of more than 24 days would fire at once.
      if (waitMs < 24 * DAY_MS)
        timers.set(
          id,
          setTimeout(() => void show(id, notice), waitMs),
        );
    },
    onOpen: (listener) =>
      phone.subscribe(({ tapped }, before) => {
        if (tapped !== before.tapped && tapped.link) listener(tapped.link);
      }),
    async dismiss(id) {
      phone.setState({ alerts: allBut(id) });
    },
  };
}
