import type { Group } from '@/domain/groupRide/group';
import type { Signal } from '@/domain/groupRide/summary';

/** It names nobody: riders go by keys, which only the meetup's attendee list turns back into ids. */
export interface GroupRideDocument {
  /** The route that `group` was measured on. */
  readonly routeId?: string | null;
  readonly group?: Group;
  readonly signals?: Readonly<Record<string, Signal>>;
}

export interface GroupRideDocuments {
  groupRides: GroupRideDocument;
}
