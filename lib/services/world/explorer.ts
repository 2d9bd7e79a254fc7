import type { SessionParts } from '../riderSession';
import { type RideSensors, startRideSensors } from '../recorder/rideSensors';

export interface Explorer {
  readonly sensors: RideSensors;
}

export async function openExplorer({ recorder, device }: SessionParts): Promise<Explorer> {
  return { sensors: startRideSensors(recorder, device) };
}
