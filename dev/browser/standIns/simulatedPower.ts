import type { PowerState } from '@/lib/ports/PowerState';

import { openSettings, type PhoneStore } from '../simulator/phoneStore';

export const simulatedPower = (phone: PhoneStore): PowerState => ({
  async read() {
    const { battery } = phone.getState();
    return { saver: battery === 'saver', optimised: battery === 'optimised' };
  },
  onStale: (listener) =>
    phone.subscribe((now, before) => now.battery !== before.battery && listener()),
  openSettings: async () => openSettings(phone),
});
