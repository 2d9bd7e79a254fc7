export type NotificationKind =
  | 'like'
  | 'comment'
  | 'reply'
  | 'mention'
  | 'follow'
  | 'rank'
  | 'badge'
  | 'message'
  | 'call'
  | 'missedCall'
  | 'meetupSoon'
  | 'meetupChanged'
  | 'meetupCancelled'
  | 'clanRequest'
  | 'clanInvite'
  | 'clanAccepted'
  | 'clanLead';

/** `notifications/{userId}_{id}`. It holds facts, which the app words in its rider's language. */
export interface Notification {
  /** A later notification with the same id takes this one's place, which is how likes are grouped. */
  readonly id: string;
  readonly userId: string;
  readonly kind: NotificationKind;
  readonly actorId: string | null;
  readonly actorName: string;
  /** The path that a tap opens. */
  readonly link: string;
  /** The comment or message that `detail` quotes, so that deleting it can delete this too. */
  readonly sourceId: string | null;
  /** An excerpt, a title, or a badge's code. */
  readonly detail: string;
  /** How many likes, or which rank. */
  readonly count: number;
  readonly createdAt: number;
  readonly unread: boolean;
}

/** The unread count stops here, since each one counted is a billed read. */
export const MOST_UNREAD = 20;
