import type { DeviceAlerts } from '@/lib/ports/DeviceAlerts';

import type { PhoneStore } from '../simulator/phoneStore';

export function simulatedAlerts(phone: PhoneStore): DeviceAlerts {
  const isAllowed = (): boolean => phone.getState().alertAccess === 'allowed';
  const allBut = (id: string) => phone.getState().alerts.filter((alert) => alert.id !== id);
  return {
    async ask() {
      if (phone.getState().alertAccess === 'unasked') phone.setState({ alertAccess: 'allowed' });
    },
    async show(id, notice) {
      if (isAllowed()) phone.setState({ alerts: [...allBut(id), { id, notice }] });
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
