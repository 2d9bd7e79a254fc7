import type { SessionParts } from '../riderSession';

export interface GroupRide {
  /** Follows each batch of fixes, once the position is published. */
  sync(): Promise<void>;
  stop(): void;
}

export async function openGroupRide(_parts: SessionParts): Promise<GroupRide> {
  return { sync: async () => undefined, stop: () => undefined };
}
