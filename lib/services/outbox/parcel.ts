import type { CallableInput, CallableName, CallableOutputs } from '@/domain/callables';
import type { Media } from '@/domain/media/media';
import type { PrivateArea } from '@/domain/privacy/privateArea';
import type { Leg } from '@/domain/ride/fix';
import type { Ride } from '@/domain/ride/ride';
import type { Preferences } from '@/domain/rider/preferences';
import type { TieChange } from '@/domain/social/ties';
import type { Failure } from '@/lib/api/errors';

import type { ChatKinds } from '../chat/parcels';
import type { FeedKinds } from '../feed/parcels';
import type { WorldKinds } from '../world/parcels';

export interface Carrying<Name extends CallableName> {
  content: CallableInput<Name>;
  reply: CallableOutputs[Name];
}

/** Everything that the outbox carries, and what the server answers to each. */
interface Kinds extends FeedKinds, ChatKinds, WorldKinds {
  area: { content: { id: string; area: PrivateArea | null }; reply: void };
  hiddenEnds: Carrying<'hideEnds'>;
  preferences: { content: Partial<Preferences>; reply: void };
  profile: Carrying<'updateProfile'>;
  /** The fixes stay in the ride's journal until it has arrived. */
  ride: {
    content: { ride: Ride; legs: readonly Leg[]; scooterId?: string };
    reply: CallableOutputs['submitRide'];
  };
  rideRemoval: { content: { id: string }; reply: CallableOutputs['deleteRide'] };
  tie: { content: TieChange; reply: unknown };
}

export type ParcelKind = keyof Kinds;
export type Content<Kind extends ParcelKind> = Kinds[Kind]['content'];
export type Reply<Kind extends ParcelKind> = Kinds[Kind]['reply'];

export interface Parcel<Kind extends ParcelKind = ParcelKind> {
  /** What the parcel is about. A newer parcel on the same subject replaces it. */
  readonly subject: string;
  readonly kind: Kind;
  readonly content: Content<Kind>;
  readonly sequence: number;
  /** Set when trying again would not help; the parcel then waits for the rider. */
  readonly failure: Failure | 'unreadable' | null;
}

export interface Sending {
  /** Aborts when the parcel is replaced or discarded, or the rider signs out. */
  readonly signal: AbortSignal;
  onProgress(share: number): void;
}

interface Courier<Kind extends ParcelKind> {
  /** May hide the rider, so it holds and is sent even when the phone is too full to store it. */
  readonly urgent?: boolean;
  /** Cuts lines, so the server must have it before anything else. */
  readonly first?: boolean;
  /** Others will read it, so it waits for unsent blocks and unfollows. */
  readonly hasAudience?: boolean;
  /** It waits while a private area is refused, which cut its preview but would not cut the line. */
  sharesLine?(content: Content<Kind>): boolean;
  /** The parcels of one thread arrive in the order of their posting, while other threads go on. */
  thread?(content: Content<Kind>): string;
  /** The subjects that must have left the outbox before this parcel goes. */
  needs?(content: Content<Kind>): readonly string[];
  /** The phone keeps these files for as long as the parcel is in the outbox. */
  media?(content: Content<Kind>): readonly Media[];
  /** Must be safe to repeat: a reply can be lost. */
  send(content: Content<Kind>, sending: Sending): Promise<Reply<Kind>>;
  /** Frees what the parcel held on to, once it has left the outbox for any reason. */
  release?(content: Content<Kind>): Promise<void>;
}

export type Couriers = { [Kind in ParcelKind]: Courier<Kind> };

export function ofKind<Kind extends ParcelKind>(
  parcels: readonly Parcel[],
  kind: Kind,
): Parcel<Kind>[] {
  return parcels.filter((parcel): parcel is Parcel<Kind> => parcel.kind === kind);
}

const about = (thing: string) => (id: string) => `${thing}/${id}`;

/** Subjects that more than one kind of parcel shares or waits for. */
export const SUBJECT = {
  ride: about('ride'),
  route: about('route'),
  post: about('post'),
  like: about('like'),
  comment: about('comment'),
  follow: about('follow'),
  block: about('block'),
  preference: about('preferences'),
} as const;

/** An unsent change gives way to its opposite, but a follow must not replace an unblock. */
export const tieSubject = ({ change, riderId }: TieChange): string =>
  SUBJECT[change === 'follow' || change === 'unfollow' ? 'follow' : 'block'](riderId);

/** Why the server lacks a private area that this phone has, if it refused one. */
export const areaFailureIn = (parcels: readonly Parcel[]): Parcel['failure'] =>
  ofKind(parcels, 'area').find(({ content, failure }) => content.area && failure)?.failure ?? null;
