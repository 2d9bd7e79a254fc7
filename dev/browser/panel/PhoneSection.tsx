import { useStore } from 'zustand';

import type { LocationAccess } from '@/lib/ports/LocationSource';

import { Menu, Segments } from './Choice';
import type { Controls } from './controls';

const SIGNALS = { good: 'Good', weak: 'Weak', lost: 'Lost' };
const NETWORK = { online: 'Online', offline: 'Offline' };
const ALERT_ACCESS = { unasked: 'Not asked yet', allowed: 'Allowed', denied: 'Denied' };
const LOCATION_ACCESS: Record<LocationAccess, string> = {
  unasked: 'Not asked yet',
  precise: 'Precise',
  approximate: 'Approximate',
  denied: 'Denied',
  switched_off: 'Switched off',
};

export function PhoneSection({ phone, simulator }: Controls) {
  const { gps, offline, access, alertAccess } = useStore(phone);
  return (
    <section aria-label="Phone">
      <Segments label="GPS signal" options={SIGNALS} value={gps} onChange={simulator.setGps} />
      <Segments
        label="Network"
        options={NETWORK}
        value={offline ? 'offline' : 'online'}
        onChange={(network) => simulator.setOffline(network === 'offline')}
      />
      <Menu
        label="Location access"
        options={LOCATION_ACCESS}
        value={access}
        onChange={simulator.setLocationAccess}
      />
      <Menu
        label="Notifications"
        options={ALERT_ACCESS}
        value={alertAccess}
        onChange={simulator.setAlertAccess}
      />
    </section>
  );
}
