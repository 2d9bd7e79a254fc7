import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLng } from '@/domain/geo/point';
import type { CameraAccess } from '@/lib/ports/CameraGate';
import type { Alert } from '@/lib/ports/DeviceAlerts';
import type { LocationAccess } from '@/lib/ports/LocationSource';

import { DEFAULT_PLACE } from '../../city/chicago';
import type { AlertAccess, BatteryUse, GpsSignal, StoreView } from './Simulator';

export type Activity = 'standing' | 'waiting' | 'riding';

/** What a phone keeps when its app is killed, which here is a reload. */
interface Lasting {
  readonly place: LatLng;
  readonly access: LocationAccess;
  readonly always: boolean;
  readonly alertAccess: AlertAccess;
  readonly cameraAccess: CameraAccess;
  readonly battery: BatteryUse;
  readonly offline: boolean;
  readonly mobileData: boolean;
  readonly clockOffsetMs: number;
  readonly recording: boolean;
  /** When the last recording ended, on the simulated clock. */
  readonly recordedUntil: number;
}

interface Passing {
  readonly gps: GpsSignal;
  readonly speed: number;
  /** The speed fell to ×1 because the clock was as far ahead as it may go. */
  readonly slowedDown: boolean;
  readonly activity: Activity;
  /** The share of the ride or wait that has been played. */
  readonly progress: number;
  readonly alerts: readonly { readonly id: string; readonly notice: Alert }[];
  /** A new object for each tap on a notification. */
  readonly tapped: Pick<Alert, 'link'>;
  readonly settingsOpened: number;
  /** The app opened Settings, and no permission has been changed since. */
  readonly isInSettings: boolean;
  readonly storeView: StoreView | null;
}

type PhoneState = Lasting & Passing;
export type PhoneStore = StoreApi<PhoneState>;

const NEW_PHONE: Lasting = {
  place: DEFAULT_PLACE,
  access: 'unasked',
  always: false,
  alertAccess: 'unasked',
  cameraAccess: 'unasked',
  battery: 'unrestricted',
  offline: false,
  mobileData: false,
  clockOffsetMs: 0,
  recording: false,
  recordedUntil: 0,
};

const AT_LAUNCH: Passing = {
  gps: 'good',
  speed: 1,
  slowedDown: false,
  activity: 'standing',
  progress: 0,
  alerts: [],
  tapped: {},
  settingsOpened: 0,
  isInSettings: false,
  storeView: null,
};

export function tapAlert(phone: PhoneStore, alert: PhoneState['alerts'][number]): void {
  const alerts = phone.getState().alerts.filter(({ id }) => id !== alert.id);
  phone.setState({ alerts, tapped: { link: alert.notice.link } });
}

export function openSettings(phone: PhoneStore): void {
  phone.setState({ settingsOpened: phone.getState().settingsOpened + 1, isInSettings: true });
}

export function createPhoneStore(storage: StateStorage): PhoneStore {
  return createStore<PhoneState>()(
    persist(() => ({ ...NEW_PHONE, ...AT_LAUNCH }), {
      name: 'simulated-phone',
      storage: createJSONStorage(() => storage),
      partialize: (state) =>
        Object.fromEntries(Object.entries(state).filter(([key]) => key in NEW_PHONE)),
    }),
  );
}
