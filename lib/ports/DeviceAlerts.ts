import type { Notice } from './LocationSource';

/** Android lets a rider silence each of these on its own. */
export type AlertChannel = 'rides' | 'activity';

export interface Alert extends Notice {
  /** `rides`, unless given. */
  readonly channel?: AlertChannel;
  /** The path that a tap opens. */
  readonly link?: string;
}

/** Notifications that the phone raises by itself. */
export interface DeviceAlerts {
  /** The names are what Android's settings call the channels. */
  ask(channelNames: Readonly<Record<AlertChannel, string>>): Promise<void>;
  /** Replaces any alert with the same id. */
  show(id: string, alert: Alert): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Also reports a tap that launched the app. */
  onOpen(listener: (link: string) => void): () => void;
}
