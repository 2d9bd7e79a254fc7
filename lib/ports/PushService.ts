import type { Notification } from '@/domain/inbox/notification';

/** Carries the server's notifications to an app that is not running. */
export interface PushService {
  /** This phone's token, which stays the same from one launch to the next. */
  register(): Promise<string>;
  onReceive(listener: (notification: Notification) => void): () => void;
}
