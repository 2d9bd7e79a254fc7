import type { Rider } from '../rider/rider';
import { DAY_MS } from '../time';

export const SPANS = ['week', 'month', 'all'] as const;
export const REACHES = ['city', 'world'] as const;
export const RANKING_LIMITS = { shown: 50, lastCountedPlace: 100_000 } as const;

const dateOf = (at: number): string => new Date(at).toISOString().slice(0, 'YYYY-MM-DD'.length);

/** The date of its Monday, in UTC. */
export const weekOf = (at: number): string =>
  dateOf(at - ((new Date(at).getUTCDay() + 6) % 7) * DAY_MS);
export const monthOf = (at: number): string => dateOf(at).slice(0, 'YYYY-MM'.length);
export const periodsOf = (at: number): string[] => [weekOf(at), monthOf(at)];

/** What a table shows of a rider, copied so that a row costs one read. */
interface Ranked extends Pick<Rider, 'displayName'> {
  readonly avatar: NonNullable<Rider['avatar']> | null;
  readonly cityId: number;
}

export function rankedOf(rider: Pick<Rider, 'displayName' | 'avatar' | 'homeCity'>): Ranked {
  return {
    displayName: rider.displayName,
    avatar: rider.avatar ?? null,
    cityId: rider.homeCity.id,
  };
}

/** `standings/{userId}_{period}`: a rider's week or month. */
export interface Standing extends Ranked {
  readonly userId: string;
  readonly period: string;
  readonly metres: number;
  readonly hidden: boolean;
}

export interface Placing extends Ranked {
  readonly id: string;
  readonly km: number;
  /** Equal distances share a place. Null without any distance, or past the last counted place. */
  readonly place: number | null;
}
