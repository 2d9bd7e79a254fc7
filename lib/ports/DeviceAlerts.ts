import type { Notice } from './LocationSource';

/** Android lets a rider silence each of these on its own. */
type AlertChannel = 'rides' | 'activity';

export type AlertAccess = 'allowed' | 'unasked' | 'denied';

export interface Alert extends Notice {
  /** `rides`, unless given. */
  readonly channel?: AlertChannel;
  /** The path that a tap opens. */
  readonly link?: string;
}

/** Notifications that the phone raises by itself. */
export interface DeviceAlerts {
  readAccess(): Promise<AlertAccess>;
  /** Fires whenever access may have changed, as after a prompt. */
  onAccessStale(listener: () => void): () => void;
  /** The names are what Android's settings call the channels. */
  ask(channelNames: Readonly<Record<AlertChannel, string>>): Promise<void>;
  /** Replaces any alert with the same id. */
  show(id: string, alert: Alert): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** The system shows it at that time, even with the app closed. Replaces one with the same id. */
  schedule(id: string, alert: Alert, at: number): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports a tap that launched the app. */
  onOpen(listener: (link: string) => void): () => void;
}
