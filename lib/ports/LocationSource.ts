import type { LatLng } from '@/domain/geo/point';
import type { Fix } from '@/domain/ride/fix';

/** Only `precise` can record a ride. */
export type LocationAccess = 'precise' | 'approximate' | 'unasked' | 'denied' | 'switched_off';

export interface LocationPermissions {
  readonly access: LocationAccess;
  readonly always: boolean;
}

export interface Notice {
  readonly title: string;
  readonly body: string;
}

/** Exploring goes on all day, so it makes do with fewer fixes, and with none while still. */
export type RecordingPurpose = 'ride' | 'exploring';

export interface LocationSource {
  readPermissions(): Promise<LocationPermissions>;
  askWhileUsing(): Promise<void>;
  askAlways(): Promise<void>;
  /** Fires whenever permissions may have changed behind the app's back. */
  onPermissionsStale(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;

  /** One cheap fix, for which approximate access is enough. Null if the phone finds none. */
  findRoughly(): Promise<LatLng | null>;
  /** The rider's place while a map is on screen. Returns the way to stop. */
  watch(listener: (fix: Fix) => void): () => void;

  /**
   * Sets the one receiver of recorded fixes. They come in batches, perhaps late, repeated or out
   * of order. In the background the app runs only until the returned promise settles.
   */
  deliverTo(receiver: (fixes: readonly Fix[]) => Promise<void>): void;
  /**
   * Goes on with the screen locked. Android shows `notice` meanwhile. Calling it again changes the
   * notice and the purpose, if the app is in front.
   */
  startRecording(notice: Notice, purpose?: RecordingPurpose): Promise<void>;
  stopRecording(): Promise<void>;
}
