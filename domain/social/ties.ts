/** `ties/{uid}`: how a rider stands to others. The server writes it, and only its rider reads it. */
export interface Ties {
  readonly following: readonly string[];
  /** Those of `following` who follow back. */
  readonly friends: readonly string[];
  readonly blocking: readonly string[];
  readonly clanmates: readonly string[];
  /** These two are missing until the rider first joins one. */
  readonly clanId?: string | null;
  /** Those that are not over. */
  readonly meetupIds?: readonly string[];
}

export const NO_TIES: Ties = { following: [], friends: [], blocking: [], clanmates: [] };

export const TIE_CHANGES = ['follow', 'unfollow', 'block', 'unblock'] as const;

export interface TieChange {
  readonly riderId: string;
  readonly change: (typeof TIE_CHANGES)[number];
}

/** The rider's own side of a change. Whether a follow makes a friend, only the server knows. */
export function withTieChange(ties: Ties, { riderId, change }: TieChange): Ties {
  const without = (ids: readonly string[]): string[] => ids.filter((id) => id !== riderId);
  if (change === 'follow') return { ...ties, following: [...without(ties.following), riderId] };
  if (change === 'unblock') return { ...ties, blocking: without(ties.blocking) };

  const parted = { ...ties, following: without(ties.following), friends: without(ties.friends) };
  return change === 'block'
    ? { ...parted, blocking: [...without(ties.blocking), riderId] }
    : parted;
}

/** From `blocks/{blockerId}_{blockedId}`. It keeps the names, since a block hides the profile. */
export interface Block {
  readonly blockedId: string;
  readonly handle: string;
  readonly displayName: string;
}
