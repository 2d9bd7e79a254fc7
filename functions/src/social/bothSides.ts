import { type TieChange, type Ties, withTieChange } from '@/domain/social/ties';

type BothTies = readonly [own: Ties, theirs: Ties];

export function isAlreadySo(
  { following, blocking }: Ties,
  { riderId, change }: TieChange,
): boolean {
  const follows = following.includes(riderId);
  const blocks = blocking.includes(riderId);
  return { follow: follows, unfollow: !follows, block: blocks, unblock: !blocks }[change];
}

const withFriend = (ties: Ties, id: string): Ties => ({ ...ties, friends: [...ties.friends, id] });

/** Both riders' ties once the rider `uid` has made a change that was not already so. */
export function bothSidesAfter([own, theirs]: BothTies, uid: string, tie: TieChange): BothTies {
  const changed = withTieChange(own, tie);
  switch (tie.change) {
    case 'follow':
      return theirs.following.includes(uid)
        ? [withFriend(changed, tie.riderId), withFriend(theirs, uid)]
        : [changed, theirs];
    case 'unfollow':
      return [changed, { ...theirs, friends: theirs.friends.filter((id) => id !== uid) }];
    case 'block':
      return [changed, withTieChange(theirs, { riderId: uid, change: 'unfollow' })];
    case 'unblock':
      return [changed, theirs];
  }
}
