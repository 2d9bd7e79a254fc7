import type { Backend } from '@/lib/api/backend';
import type { Clock } from '@/lib/ports/Clock';
import type { DeviceAlerts } from '@/lib/ports/DeviceAlerts';
import type { KeyValueStore } from '@/lib/ports/KeyValueStore';
import type { LocationSource } from '@/lib/ports/LocationSource';
import type { MapSurface } from '@/lib/ports/MapSurface';
import type { MotionSensor } from '@/lib/ports/MotionSensor';
import type { NetworkMonitor } from '@/lib/ports/NetworkMonitor';
import type { Randomness } from '@/lib/ports/Randomness';
import type { ShareSheet } from '@/lib/ports/ShareSheet';

export interface Device {
  readonly storage: KeyValueStore;
  readonly clock: Clock;
  readonly random: Randomness;
  readonly location: LocationSource;
  readonly motion: MotionSensor;
  readonly network: NetworkMonitor;
  readonly alerts: DeviceAlerts;
}

/** All that an entry hands to `startApp`. */
export interface Services extends Device {
  readonly backend: Backend;
  readonly MapSurface: MapSurface;
  readonly shareSheet: ShareSheet;
}
