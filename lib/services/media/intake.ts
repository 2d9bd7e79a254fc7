import type { MediaKind } from '@/domain/media/media';
import type { MediaPicker, PickedFile } from '@/lib/ports/MediaPicker';
import { reportError } from '@/lib/utils/reportError';

import type { RiderStorage } from '../storage/riderStorage';

const PICKING_FOR = 'pickingFor';

type Receiver = (files: readonly PickedFile[]) => void;

/** Brings files to the control that asked for them. A `slot` names it, also after a relaunch. */
export interface Intake {
  pick(slot: string, kind: MediaKind, most: number): Promise<void>;
  hand(slot: string, files: readonly PickedFile[]): void;
  /** Also delivers what was picked for this slot while Android had the app closed. */
  receive(slot: string, receiver: Receiver): () => void;
}

export function createIntake(storage: RiderStorage, picker: MediaPicker): Intake {
  const receivers = new Map<string, Receiver>();

  function hand(slot: string, files: readonly PickedFile[]): void {
    if (files.length > 0) receivers.get(slot)?.(files);
  }

  async function collect(slot: string, choice: Promise<PickedFile[]>): Promise<void> {
    try {
      hand(slot, await choice);
    } finally {
      await storage.remove([PICKING_FOR]).catch(reportError);
    }
  }

  async function recover(slot: string): Promise<void> {
    if ((await storage.read(PICKING_FOR)) === slot) await collect(slot, picker.recover());
  }

  return {
    hand,
    async pick(slot, kind, most) {
      await storage.write(PICKING_FOR, slot).catch(reportError);
      await collect(slot, picker.pick(kind, most));
    },
    receive(slot, receiver) {
      receivers.set(slot, receiver);
      recover(slot).catch(reportError);
      return () => void (receivers.get(slot) === receiver && receivers.delete(slot));
    },
  };
}
