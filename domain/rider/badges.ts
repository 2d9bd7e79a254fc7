export const BADGE_CODES = [
  'firstRide',
  'hundredKm',
  'explorer',
  'firstMeetup',
  'firstClan',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const BADGE_GOALS = { km: 100, cells: 1000 } as const;

/** Once earned, it stays. */
export interface Badge {
  readonly code: BadgeCode;
  readonly earnedAt: number;
}
