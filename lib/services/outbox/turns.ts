import { areaFailureIn, type Couriers, ofKind, type Parcel, type ParcelKind } from './parcel';

/** Parcels without a thread go one at a time too, but one that keeps failing lets the others pass. */
const LOOSE = 'loose';

export interface Setback {
  readonly count: number;
  /** Set while the parcel waits for its next try. */
  readonly timer?: ReturnType<typeof setTimeout>;
}

function threadOf<Kind extends ParcelKind>(couriers: Couriers, parcel: Parcel<Kind>): string {
  return couriers[parcel.kind].thread?.(parcel.content) ?? LOOSE;
}

function needsOf<Kind extends ParcelKind>(couriers: Couriers, parcel: Parcel<Kind>) {
  return couriers[parcel.kind].needs?.(parcel.content) ?? [];
}

export function sharesLine<Kind extends ParcelKind>(
  couriers: Couriers,
  parcel: Parcel<Kind>,
): boolean {
  return couriers[parcel.kind].sharesLine?.(parcel.content) ?? false;
}

const deletesArea = (parcel: Parcel): boolean => ofKind([parcel], 'area')[0]?.content.area === null;

/** Without those that wait for the rider or for a line, which hold up nothing behind them. */
function sendable(parcels: readonly Parcel[], couriers: Couriers): Parcel[] {
  const holdsLines = areaFailureIn(parcels) !== null;
  const free = parcels.filter(
    (parcel) => !parcel.failure && !(holdsLines && sharesLine(couriers, parcel)),
  );
  // An area that cut a line's preview must still be there to cut the line.
  const firstLine = free.find((parcel) => sharesLine(couriers, parcel))?.sequence ?? Infinity;
  return free.filter((parcel) => parcel.sequence < firstLine || !deletesArea(parcel));
}

const shutsOut = ({ content: { change } }: Parcel<'tie'>): boolean =>
  change === 'block' || change === 'unfollow';

/** For each thread, the parcel that may go now. */
export function dueByThread(
  parcels: readonly Parcel[],
  couriers: Couriers,
  setbacks: ReadonlyMap<Parcel, Setback>,
): Map<string, Parcel> {
  const waiting = sendable(parcels, couriers);
  const audienceShrinks = ofKind(waiting, 'tie').some(shutsOut);
  const subjects = new Set(waiting.map(({ subject }) => subject));
  const first = waiting.filter(({ kind }) => couriers[kind].first);
  const failedTries = (parcel: Parcel): number => setbacks.get(parcel)?.count ?? 0;

  const due = new Map<string, Parcel>();
  const begun = new Set<string>();
  for (const parcel of first.length > 0 ? first : waiting) {
    const thread = threadOf(couriers, parcel);
    if (begun.has(thread)) continue;
    if (thread !== LOOSE) begun.add(thread);

    const isHeld =
      setbacks.get(parcel)?.timer ||
      (audienceShrinks && couriers[parcel.kind].hasAudience) ||
      needsOf(couriers, parcel).some((one) => subjects.has(one));
    const rival = due.get(thread);
    if (!isHeld && (!rival || failedTries(parcel) < failedTries(rival))) due.set(thread, parcel);
  }
  return due;
}
