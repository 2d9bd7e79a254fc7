import type { PhoneStore } from '../simulator/phoneStore';
import type { Simulator } from '../simulator/Simulator';

/** What each part of the panel shows and drives. */
export interface Controls {
  readonly phone: PhoneStore;
  readonly simulator: Simulator;
}
