import type { LatLng } from '@/domain/geo/point';
import type { Language } from '@/domain/rider/preferences';
import type { CameraAccess } from '@/lib/ports/CameraGate';
import type { Alert } from '@/lib/ports/DeviceAlerts';
import type { LocationAccess } from '@/lib/ports/LocationSource';

export type GpsSignal = 'good' | 'weak' | 'lost';
export type AlertAccess = 'unasked' | 'allowed' | 'denied';
export type BatteryUse = 'unrestricted' | 'optimised' | 'saver';
export type StoreView = 'review sheet' | 'store page';

/**
 * Drives the rider and their phone; the panel and the browser tests share it.
 *
 * A ride, replay or wait ends the one before it. Its promise resolves once the app has handled
 * its last fix, or when it is ended early.
 */
export interface Simulator {
  moveTo(place: LatLng): void;
  /** From 1 to 600. Above 1 and outside a recording, it also winds the clock back. */
  setSpeed(times: number): void;
  rideStreets(ride: { km: number; kmh: number }): Promise<void>;
  rideStraight(ride: { km: number; kmh: number; bearing: number }): Promise<void>;
  /** `here`, the default, moves the track so that it starts at the rider's place. */
  replay(csvText: string, options?: { here?: boolean }): Promise<void>;
  /** Stands still for simulated time. */
  wait(seconds: number): Promise<void>;
  /** Jumps the clock, with no fixes. Throws if that would put it too far ahead of the server's. */
  skip(seconds: number): void;
  stop(): void;

  setGps(signal: GpsSignal): void;
  setOffline(offline: boolean): void;
  setMobileData(onMobileData: boolean): void;
  setLocationAccess(access: LocationAccess): void;
  setAlertAccess(access: AlertAccess): void;
  setCameraAccess(access: CameraAccess): void;
  setBattery(use: BatteryUse): void;

  /** Changes the app's language in place, and leaves the rider's setting alone. */
  speak(language: Language): Promise<void>;
  /** The notifications now showing, oldest first. */
  alerts(): Alert[];
  /** Taps the newest notification with this title. Throws if none is showing. */
  openAlert(title: string): void;
  /** How often the app has asked to open the system's Settings since the page loaded. */
  settingsOpened(): number;
  /** What the app has opened of its store, until the panel's notice of that is tapped. */
  storeView(): StoreView | null;
  place(): LatLng;
}

declare global {
  interface Window {
    simulator: Simulator;
  }
}
