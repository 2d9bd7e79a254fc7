import type { RiderApi } from '@/lib/api';
import type { Backend } from '@/lib/api/backend';
import type { Billing } from '@/lib/ports/Billing';
import type { CameraGate } from '@/lib/ports/CameraGate';
import type { Clock } from '@/lib/ports/Clock';
import type { Darkroom } from '@/lib/ports/Darkroom';
import type { DateField } from '@/lib/ports/DateField';
import type { DeviceAlerts } from '@/lib/ports/DeviceAlerts';
import type { FileShare } from '@/lib/ports/FileShare';
import type { KeptFiles } from '@/lib/ports/KeptFiles';
import type { KeyValueStore } from '@/lib/ports/KeyValueStore';
import type { LocationSource } from '@/lib/ports/LocationSource';
import type { MapSurface } from '@/lib/ports/MapSurface';
import type { MediaPicker } from '@/lib/ports/MediaPicker';
import type { MediaStore } from '@/lib/ports/MediaStore';
import type { MotionSensor } from '@/lib/ports/MotionSensor';
import type { NetworkMonitor } from '@/lib/ports/NetworkMonitor';
import type { Passkeys } from '@/lib/ports/Passkeys';
import type { PowerState } from '@/lib/ports/PowerState';
import type { PushService } from '@/lib/ports/PushService';
import type { Randomness } from '@/lib/ports/Randomness';
import type { ShareSheet } from '@/lib/ports/ShareSheet';
import type { StoreReview } from '@/lib/ports/StoreReview';
import type { VoiceTransport } from '@/lib/ports/VoiceTransport';

export interface Device {
  readonly storage: KeyValueStore;
  readonly clock: Clock;
  readonly random: Randomness;
  readonly location: LocationSource;
  readonly motion: MotionSensor;
  readonly network: NetworkMonitor;
  readonly alerts: DeviceAlerts;
  /** Without one, notifications reach a rider only while the app runs. */
  readonly push?: PushService;
  /** Without one, there are no calls. */
  readonly voice?: VoiceTransport;
  readonly files: KeptFiles;
  readonly picker: MediaPicker;
  readonly camera: CameraGate;
  readonly darkroom: Darkroom;
  /** Empties the app's cache of pictures, videos and exported files, where it has one. */
  readonly clearCaches?: () => Promise<unknown>;
  mediaStore(api: RiderApi['media'], riderId: string): MediaStore;
}

/** The addresses of whoever runs the service. */
export interface Operator {
  /** What a shared link begins with. */
  readonly linkBase: string;
  readonly privacyUrl: string;
  readonly childSafetyUrl: string;
  readonly email: string;
}

/** All that an entry hands to `startApp`. */
export interface Services extends Device {
  readonly backend: Backend;
  readonly operator: Operator;
  readonly MapSurface: MapSurface;
  readonly DateField: DateField;
  readonly shareSheet: ShareSheet;
  readonly fileShare: FileShare;
  readonly passkeys: Passkeys;
  readonly storeReview: StoreReview;
  readonly power: PowerState;
  /** Without one, subscriptions are not on sale. */
  readonly billing?: Billing;
}
