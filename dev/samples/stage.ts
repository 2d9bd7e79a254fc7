import type { Firestore } from 'firebase-admin/firestore';

import type { Ports } from '../ports';
import type { RestAccount } from '../riders/RestAccount';
import type { Running } from '../stack/running';
import type { Handle } from './looks';

export interface Stage {
  /** A sample rider, who acts through the real callables. */
  as(handle: Handle): RestAccount;
  /** Only for what no rider can do, such as moving a date back. */
  readonly db: Firestore;
  readonly ports: Ports;
  readonly stopping: AbortSignal;
}

/** Made once for a stack's data. One that was cut short is made again, so it must bear repeating. */
export interface Sample {
  readonly id: string;
  make(stage: Stage): Promise<unknown>;
}

/** What the sample riders keep doing while the stack runs. */
export type Habit = (stage: Stage) => Running;
