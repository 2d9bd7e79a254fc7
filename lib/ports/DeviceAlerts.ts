import type { Notice } from './LocationSource';

/** Notifications that the phone raises by itself. */
export interface DeviceAlerts {
  /** `channelName` is what Android's settings call these notifications. */
  ask(channelName: string): Promise<void>;
  /** Replaces any notice with the same id. */
  show(id: string, notice: Notice): Promise<void>;
  dismiss(id: string): Promise<void>;
}
