import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { reportError } from '@/lib/utils/reportError';

import type { RiderStorage } from '../storage/riderStorage';
import type { ArrivalListeners, Outbox } from './outbox';
import { type Content, ofKind, type ParcelKind } from './parcel';

interface Mirrored<Value> {
  readonly value: Value;
  /** The server has been read since the app started, so nothing from another phone is missing. */
  readonly fresh: boolean;
  readonly refreshFailed: boolean;
}

/** The phone's lasting copy of something on the server, with the rider's unsent changes on top. */
export interface Mirror<Value> {
  readonly state: StoreApi<Mirrored<Value>>;
  /** The phone had a copy when the app started. */
  readonly wasStored: boolean;
  /** Never rejects; the state tells how it went. */
  refresh(): Promise<void>;
  /** Takes a value that the server has just returned by another way. */
  adopt(value: Value): Promise<void>;
}

interface MirrorPlan<Value, Kind extends ParcelKind> {
  readonly kind: Kind;
  readonly empty: Value;
  fetch(): Promise<Value>;
  /** Applying a change twice must equal applying it once. */
  apply(value: Value, change: Content<Kind>): Value;
  /** Unless this says so, a change that the server refused still holds on this phone. */
  isVoidIfRefused?(change: Content<Kind>): boolean;
}

export async function openMirror<Value, Kind extends ParcelKind>(
  storage: RiderStorage,
  outbox: Outbox,
  { kind, empty, fetch, apply, isVoidIfRefused }: MirrorPlan<Value, Kind>,
): Promise<Mirror<Value>> {
  const name = `mirrors/${kind}`;
  const stored = await storage.read<Value>(name);
  let confirmed = stored ?? empty;
  let sinceFetchBegan: ((value: Value) => Value)[] = [];
  let refreshing: Promise<void> | null = null;

  const withUnsent = (): Value =>
    ofKind(outbox.parcels.getState(), kind)
      .filter(({ content, failure }) => !(failure && isVoidIfRefused?.(content)))
      .map((parcel) => parcel.content)
      .reduce(apply, confirmed);
  const state = createStore<Mirrored<Value>>(() => ({
    value: withUnsent(),
    fresh: false,
    refreshFailed: false,
  }));

  async function adopt(value: Value): Promise<void> {
    sinceFetchBegan = [() => value];
    confirmed = value;
    state.setState({ value: withUnsent(), fresh: true, refreshFailed: false });
    await storage.write(name, value).catch(reportError);
  }

  async function fetchAndAdopt(): Promise<void> {
    sinceFetchBegan = [];
    try {
      // The answer may predate an adopted value, or a change that has left the outbox since.
      const fetched = await fetch();
      await adopt(sinceFetchBegan.reduce<Value>((value, update) => update(value), fetched));
    } catch {
      if (!state.getState().refreshFailed) state.setState({ refreshFailed: true });
    }
  }

  const arrivals: ArrivalListeners = {
    [kind]: (change: Content<Kind>) => {
      sinceFetchBegan.push((value) => apply(value, change));
      confirmed = apply(confirmed, change);
      // A full phone must not hold up the outbox. The next refresh brings the change back.
      return storage.write(name, confirmed).catch(reportError);
    },
  };
  outbox.onArrival(arrivals);
  outbox.parcels.subscribe((parcels, before) => {
    if (!shallow(ofKind(parcels, kind), ofKind(before, kind)))
      state.setState({ value: withUnsent() });
  });

  return {
    state,
    wasStored: Boolean(stored),
    adopt,
    refresh: () => (refreshing ??= fetchAndAdopt().finally(() => (refreshing = null))),
  };
}
