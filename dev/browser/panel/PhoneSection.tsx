import { useStore } from 'zustand';

import type { LocationAccess } from '@/lib/ports/LocationSource';

import { Menu, Segments } from './Choice';
import type { Controls } from './controls';

const SIGNALS = { good: 'Good', weak: 'Weak', lost: 'Lost' };
const NETWORK = { wifi: 'Wi-Fi', mobile: 'Mobile', offline: 'Offline' };
const ACCESS = { unasked: 'Not asked yet', allowed: 'Allowed', denied: 'Denied' };
const BATTERY = { unrestricted: 'Unrestricted', optimised: 'Optimised', saver: 'Power saving' };
const LOCATION_ACCESS: Record<LocationAccess, string> = {
  unasked: 'Not asked yet',
  precise: 'Precise',
  approximate: 'Approximate',
  denied: 'Denied',
  switched_off: 'Switched off',
};

export function PhoneSection({ phone, simulator }: Controls) {
  const { gps, offline, mobileData, access, alertAccess, cameraAccess, battery } = useStore(phone);
  const connection = mobileData ? 'mobile' : 'wifi';
  return (
    <section aria-label="Phone">
      <Segments label="GPS signal" options={SIGNALS} value={gps} onChange={simulator.setGps} />
      <Segments
        label="Network"
        options={NETWORK}
        value={offline ? 'offline' : connection}
        onChange={(network) => {
          simulator.setMobileData(network === 'mobile');
          simulator.setOffline(network === 'offline');
        }}
      />
      <Menu
        label="Location access"
        options={LOCATION_ACCESS}
        value={access}
        onChange={simulator.setLocationAccess}
      />
      <Menu
        label="Notifications"
        options={ACCESS}
        value={alertAccess}
        onChange={simulator.setAlertAccess}
      />
      <Menu
        label="Camera access"
        options={ACCESS}
        value={cameraAccess}
        onChange={simulator.setCameraAccess}
      />
      <Menu label="Battery" options={BATTERY} value={battery} onChange={simulator.setBattery} />
    </section>
  );
}
