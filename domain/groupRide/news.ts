import type { GroupRider, SignalKind, Summary } from './summary';

export type Change = 'dropped' | 'back' | 'offRoute' | 'onRoute';

/** What a phone has raised an alert for, so that it raises each once. */
export interface Told {
  readonly dropped: readonly string[];
  readonly offRoute: readonly string[];
  readonly signals: readonly string[];
}

export const NOTHING_TOLD: Told = { dropped: [], offRoute: [], signals: [] };

export interface News {
  /** The viewer's own, and for the organiser everyone's. */
  readonly changes: Readonly<Record<Change, readonly string[]>>;
  readonly signals: readonly { readonly riderId: string; readonly kind: SignalKind }[];
  readonly told: Told;
}

const markOf = ({ riderId, signal }: GroupRider): string => `${riderId}/${signal?.at}`;

export function newsIn({ riders, organiserId }: Summary, viewerId: string, told: Told): News {
  const minded = riders.filter(({ riderId }) => viewerId === organiserId || riderId === viewerId);
  const idsOf = (holds: (rider: GroupRider) => boolean): string[] =>
    minded.filter(holds).map(({ riderId }) => riderId);
  const wasDropped = ({ riderId }: GroupRider): boolean => told.dropped.includes(riderId);
  const wasOff = ({ riderId }: GroupRider): boolean => told.offRoute.includes(riderId);
  const signalling = riders.filter(({ riderId, signal }) => signal && riderId !== viewerId);

  return {
    changes: {
      dropped: idsOf((rider) => rider.standing === 'dropped' && !wasDropped(rider)),
      back: idsOf((rider) => rider.standing === 'with' && wasDropped(rider)),
      offRoute: idsOf((rider) => rider.isOffRoute && !wasOff(rider)),
      onRoute: idsOf((rider) => !rider.isOffRoute && wasOff(rider)),
    },
    signals: signalling
      .filter((rider) => !told.signals.includes(markOf(rider)))
      .flatMap(({ riderId, signal }) => (signal ? { riderId, kind: signal.kind } : [])),
    told: {
      dropped: idsOf(
        (rider) =>
          rider.standing === 'dropped' || (rider.standing === 'arriving' && wasDropped(rider)),
      ),
      offRoute: idsOf(({ isOffRoute }) => isOffRoute),
      signals: signalling.map(markOf),
    },
  };
}
