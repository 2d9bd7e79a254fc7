import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Media } from '@/domain/media/media';
import { failureOf, mayPass } from '@/lib/api/errors';
import type { OnlineStore } from '@/lib/stores/online';
import { backoffMs } from '@/lib/utils/backoff';
import { reportError } from '@/lib/utils/reportError';

import type { RiderStorage } from '../storage/riderStorage';
import type { Content, Couriers, Parcel, ParcelKind, Reply } from './parcel';
import { dueByThread, type Setback, sharesLine } from './turns';

const FOLDER = 'outbox/';
/** Uploads would only slow each other down. Whatever has no media never waits for them. */
const MOST_UPLOADING = 2;
const MOST_UNDER_WAY = 6;

export type ArrivalListeners = {
  [Kind in ParcelKind]?: (content: Content<Kind>, reply: Reply<Kind>) => unknown;
};

/** Writes that must arrive. They outlast restarts and sign-outs. */
export interface Outbox {
  readonly parcels: StoreApi<readonly Parcel[]>;
  /** By subject, how much of its media each parcel under way has uploaded, from 0 to 1. */
  readonly progress: StoreApi<Readonly<Record<string, number | undefined>>>;
  /** Resolves once the parcel is safely on the phone. */
  post<Kind extends ParcelKind>(subject: string, kind: Kind, content: Content<Kind>): Promise<void>;
  retry(parcel: Parcel): Promise<void>;
  discard(parcel: Parcel): Promise<void>;
  mediaOf(parcel: Parcel): readonly Media[];
  hasUnsentLines(): boolean;
  /** Listeners finish before the parcel leaves the list, so what it carried never blinks out. */
  onArrival(listeners: ArrivalListeners): () => void;
  /** Begins sending, and returns the way to stop. */
  start(): () => void;
}

const inPostingOrder = (a: Parcel, b: Parcel): number => a.sequence - b.sequence;

export async function openOutbox(
  storage: RiderStorage,
  couriers: Couriers,
  online: OnlineStore,
): Promise<Outbox> {
  const names = await storage.namesUnder(FOLDER);
  const stored = await Promise.all(names.map((name) => storage.read<Parcel>(name)));
  const parcels = createStore<readonly Parcel[]>(() =>
    stored.filter((parcel) => parcel !== null).sort(inPostingOrder),
  );
  const progress: Outbox['progress'] = createStore(() => ({}));
  const setbacks = new Map<Parcel, Setback>();
  const underWay = new Map<string, { parcel: Parcel; stop: AbortController }>();
  const listeners = new Set<ArrivalListeners>();
  const editing = new Mutex();
  let sequence = parcels.getState().reduce((last, parcel) => Math.max(last, parcel.sequence), 0);
  let running = false;

  async function release<Kind extends ParcelKind>({ kind, content }: Parcel<Kind>): Promise<void> {
    await couriers[kind].release?.(content);
  }

  function mediaOf<Kind extends ParcelKind>({ kind, content }: Parcel<Kind>): readonly Media[] {
    return couriers[kind].media?.(content) ?? [];
  }

  function swap(current: Parcel | undefined, next: Parcel | null): void {
    const others = parcels.getState().filter((parcel) => parcel !== current);
    parcels.setState(next ? [...others, next].sort(inPostingOrder) : others, true);
    if (current) forgetSetback(current);
    underWay.forEach(({ parcel, stop }) => parcel === current && stop.abort());
    drain();
  }

  /** Does nothing if `expected` has been replaced meanwhile. */
  function replace(subject: string, next: Parcel | null, expected?: Parcel): Promise<void> {
    return editing.runExclusive(async () => {
      const current = parcels.getState().find((parcel) => parcel.subject === subject);
      if (expected && current !== expected) return;
      try {
        await (next ? storage.write(FOLDER + subject, next) : storage.remove([FOLDER + subject]));
      } catch (error) {
        if (next && couriers[next.kind].urgent) swap(current, next);
        throw error;
      }
      swap(current, next);
      if (current && current.kind !== next?.kind) await release(current).catch(reportError);
    });
  }

  function postpone(parcel: Parcel): void {
    if (!parcels.getState().includes(parcel)) return;
    const count = (setbacks.get(parcel)?.count ?? 0) + 1;
    const timer = setTimeout(() => {
      setbacks.set(parcel, { count });
      drain();
    }, backoffMs(count));
    setbacks.set(parcel, { count, timer });
  }

  function forgetSetback(parcel: Parcel): void {
    clearTimeout(setbacks.get(parcel)?.timer);
    setbacks.delete(parcel);
  }

  const forgetSetbacks = (): void => [...setbacks.keys()].forEach(forgetSetback);

  async function deliver<Kind extends ParcelKind>(parcel: Parcel<Kind>, signal: AbortSignal) {
    const onProgress = (share: number): void => progress.setState({ [parcel.subject]: share });
    let reply: Reply<Kind>;
    try {
      reply = await couriers[parcel.kind].send(parcel.content, { signal, onProgress });
    } catch (error) {
      if (!running || signal.aborted) return;
      if (mayPass(error)) return postpone(parcel);
      const failure = failureOf(error) ?? 'unreadable';
      return replace(parcel.subject, { ...parcel, failure }, parcel);
    }
    if (!running) return;
    for (const listener of listeners) await listener[parcel.kind]?.(parcel.content, reply);
    await replace(parcel.subject, null, parcel);
  }

  async function carry(thread: string, parcel: Parcel): Promise<void> {
    const stop = new AbortController();
    underWay.set(thread, { parcel, stop });
    await deliver(parcel, stop.signal).catch((error: unknown) => {
      reportError(error);
      postpone(parcel);
    });
    underWay.delete(thread);
    const { [parcel.subject]: share, ...others } = progress.getState();
    if (share !== undefined) progress.setState(others, true);
    drain();
  }

  function hasRoomFor(parcel: Parcel): boolean {
    const uploads = (one: Parcel): boolean => mediaOf(one).length > 0;
    const uploading = [...underWay.values()].filter((other) => uploads(other.parcel)).length;
    return uploads(parcel) ? uploading < MOST_UPLOADING : underWay.size < MOST_UNDER_WAY;
  }

  function drain(): void {
    if (!running || !online.getState()) return;
    for (const [thread, parcel] of dueByThread(parcels.getState(), couriers, setbacks)) {
      if (!underWay.has(thread) && hasRoomFor(parcel)) void carry(thread, parcel);
    }
  }

  return {
    parcels,
    progress,
    mediaOf,
    hasUnsentLines: () => parcels.getState().some((parcel) => sharesLine(couriers, parcel)),
    post: (subject, kind, content) =>
      replace(subject, { subject, kind, content, sequence: ++sequence, failure: null }),
    retry: (parcel) => replace(parcel.subject, { ...parcel, failure: null }, parcel),
    discard: (parcel) => replace(parcel.subject, null, parcel),
    onArrival(added) {
      listeners.add(added);
      return () => listeners.delete(added);
    },
    start() {
      running = true;
      drain();
      const unsubscribe = online.subscribe(() => {
        forgetSetbacks();
        drain();
      });
      return () => {
        running = false;
        unsubscribe();
        forgetSetbacks();
        underWay.forEach(({ stop }) => stop.abort());
      };
    },
  };
}
