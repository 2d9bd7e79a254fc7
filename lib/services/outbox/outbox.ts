import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { failureOf, mayPass } from '@/lib/api/errors';
import type { OnlineStore } from '@/lib/stores/online';
import { backoffMs } from '@/lib/utils/backoff';
import { reportError } from '@/lib/utils/reportError';

import type { RiderStorage } from '../storage/riderStorage';
import {
  type Content,
  type Couriers,
  ofKind,
  type Parcel,
  type ParcelKind,
  type Reply,
} from './parcel';

const FOLDER = 'outbox/';

export type ArrivalListeners = {
  [Kind in ParcelKind]?: (content: Content<Kind>, reply: Reply<Kind>) => void | Promise<void>;
};

/** Writes that must arrive. They outlast restarts and sign-outs; a refused one holds up no other. */
export interface Outbox {
  readonly parcels: StoreApi<readonly Parcel[]>;
  /** Resolves once the parcel is safely on the phone. */
  post<Kind extends ParcelKind>(subject: string, kind: Kind, content: Content<Kind>): Promise<void>;
  retry(parcel: Parcel): Promise<void>;
  discard(parcel: Parcel): Promise<void>;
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
  const setbacks = new Map<Parcel, { count: number; timer?: ReturnType<typeof setTimeout> }>();
  const listeners = new Set<ArrivalListeners>();
  const editing = new Mutex();
  const sending = new Mutex();
  let sequence = parcels.getState().reduce((last, parcel) => Math.max(last, parcel.sequence), 0);
  let running = false;

  async function release<Kind extends ParcelKind>({ kind, content }: Parcel<Kind>): Promise<void> {
    await couriers[kind].release?.(content);
  }

  function swap(current: Parcel | undefined, next: Parcel | null): void {
    const others = parcels.getState().filter((parcel) => parcel !== current);
    parcels.setState(next ? [...others, next].sort(inPostingOrder) : others, true);
    if (current) forgetSetback(current);
    if (next) drain();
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

  const failedTries = (parcel: Parcel): number => setbacks.get(parcel)?.count ?? 0;

  function postpone(parcel: Parcel): void {
    const count = failedTries(parcel) + 1;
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

  async function deliver<Kind extends ParcelKind>(parcel: Parcel<Kind>): Promise<void> {
    let reply: Reply<Kind>;
    try {
      reply = await couriers[parcel.kind].send(parcel.content);
    } catch (error) {
      if (!running) return;
      if (mayPass(error)) return postpone(parcel);
      const failure = failureOf(error) ?? 'unreadable';
      return replace(parcel.subject, { ...parcel, failure }, parcel);
    }
    if (!running) return;
    for (const listener of listeners) await listener[parcel.kind]?.(parcel.content, reply);
    await replace(parcel.subject, null, parcel);
  }

  function nextDue(): Parcel | undefined {
    if (!running || !online.getState()) return undefined;
    const waiting = parcels.getState().filter((parcel) => !parcel.failure);
    // The server must know the private areas before anything that they cut.
    const areas = ofKind(waiting, 'area');
    const due = (areas.length > 0 ? areas : waiting).filter(
      (parcel) => !setbacks.get(parcel)?.timer,
    );
    // Two uploads that keep timing out would otherwise take every turn between them.
    return due.sort((a, b) => failedTries(a) - failedTries(b) || inPostingOrder(a, b))[0];
  }

  function drain(): void {
    void sending.runExclusive(async () => {
      for (let parcel = nextDue(); parcel; parcel = nextDue()) {
        try {
          await deliver(parcel);
        } catch (error) {
          reportError(error);
          postpone(parcel);
        }
      }
    });
  }

  return {
    parcels,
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
      };
    },
  };
}
