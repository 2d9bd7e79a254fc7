import { Mutex } from 'async-mutex';

import { isFromFuture } from '@/domain/recording/fixClock';
import type { Fix } from '@/domain/ride/fix';
import { roundFix, unpackFixes } from '@/domain/ride/packedFixes';
import type { RideUpload } from '@/domain/ride/upload';
import {
  earnsCells,
  EXPLORING,
  isOver,
  isUsable,
  NO_OUTING,
  type Outing,
  uploadOf,
  withStep,
} from '@/domain/world/outing';
import type { Clock } from '@/lib/ports/Clock';

import type { Outbox } from '../outbox/outbox';
import { ofKind } from '../outbox/parcel';
import type { RiderStorage } from '../storage/riderStorage';

const OUTING_NAME = 'outing';

/** Gathers fixes into outings, and hands each to the outbox when it is over. Never rejects. */
interface Outings {
  /** With no fixes, this only lets time pass. */
  receive(fixes: readonly Fix[]): Promise<void>;
  /** Ends the outing, and turns away any fix from before now that is still to come. */
  cut(): Promise<void>;
}

export async function openOutings(
  storage: RiderStorage,
  outbox: Outbox,
  clock: Clock,
  onRoom: (isFull: boolean) => void,
): Promise<Outings> {
  const kept = await storage.read<RideUpload>(OUTING_NAME);
  const turn = new Mutex();
  /** Those that the phone has had no room for yet. */
  const finished: RideUpload[] = [];
  let outing: Outing = kept ? { legs: kept.legs, fixes: unpackFixes(kept.fixes) } : NO_OUTING;
  let stored = outing;
  let last = outing.fixes.at(-1);
  let cutAt = 0;
  /** How late the fixes come. A dozing phone holds them back for minutes, which is no stop. */
  let lagMs = 0;

  function isBacklogFull(): boolean {
    const unsent = ofKind(outbox.parcels.getState(), 'exploration').map(({ content }) => content);
    return JSON.stringify([unsent, finished]).length > EXPLORING.mostUnsentChars;
  }

  function finish(): void {
    if (earnsCells(outing) && !isBacklogFull()) finished.push(uploadOf(outing));
    outing = NO_OUTING;
  }

  function cut(): void {
    finish();
    last = undefined;
    cutAt = clock.now();
  }

  function add(fix: Fix): void {
    if (fix.at < (last ? last.at + EXPLORING.closestFixesMs : cutAt)) return;
    if (isOver(outing, fix.at)) finish();
    if (last) outing = withStep(outing, last, fix);
    last = fix;
    lagMs = clock.now() - fix.at;
  }

  /** A finished outing is in the outbox before the next takes its place, so a kill loses neither. */
  async function store(): Promise<void> {
    for (const upload of [...finished]) {
      await outbox.post(`exploration/${upload.id}`, 'exploration', upload);
      finished.shift();
    }
    if (outing === stored) return;
    if (outing === NO_OUTING) await storage.remove([OUTING_NAME]);
    else await storage.write(OUTING_NAME, uploadOf(outing));
    stored = outing;
  }

  const step = (act: () => void): Promise<void> =>
    turn.runExclusive(() => {
      act();
      return store().then(
        () => onRoom(isBacklogFull()),
        () => onRoom(true),
      );
    });

  return {
    cut: () => step(cut),
    receive: (fixes) =>
      step(() => {
        const now = clock.now();
        // The phone's clock has been set back.
        if (isFromFuture(last?.at ?? cutAt, now)) cut();
        const usable = fixes.filter((fix) => isUsable(fix) && !isFromFuture(fix.at, now));
        usable.sort((a, b) => a.at - b.at).forEach((fix) => add(roundFix(fix)));
        if (isOver(outing, now - lagMs)) finish();
      }),
  };
}
