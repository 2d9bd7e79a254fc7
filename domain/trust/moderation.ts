import type { Price } from '../market/listing';
import type { Media } from '../media/media';
import type { Rider } from '../rider/rider';
import type { Track } from '../routes/track';
import type { REPORT_REASONS, ReportTarget } from '../social/report';

export const MODERATION_LIMITS = { longestNote: 500, mostReportsShown: 20 } as const;

/** A case is open while it has reports that nobody has decided on, even if its target is hidden. */
export const CASE_STATUSES = ['open', 'hidden', 'closed'] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const DECISIONS = ['hide', 'restore', 'dismiss'] as const;
export type Decision = (typeof DECISIONS)[number];

export type Reason = (typeof REPORT_REASONS)[number] | 'word_list';

/** What a moderator sees of a target, whatever its type. */
export interface Exhibit {
  readonly title: string;
  readonly text: string;
  readonly media: readonly Media[];
  readonly track: Track | null;
  readonly price: Price | null;
}

/** `cases/{id}`: how one target stands with the moderators. */
export interface Case extends ReportTarget {
  readonly id: string;
  /** Null for a clan, and for words that a deleted rider has left. */
  readonly ownerId: string | null;
  readonly status: CaseStatus;
  readonly isHidden: boolean;
  /** Open and closed ones. */
  readonly reportCount: number;
  /** When it came into its status. */
  readonly changedAt: number;
}

export type Person = Pick<Rider, 'id' | 'handle' | 'displayName' | 'status'>;

interface ShownReport {
  readonly id: string;
  /** Null for the word list, and for a rider who has deleted their account. */
  readonly reporter: Person | null;
  readonly reason: Reason;
  readonly note: string;
  readonly isOpen: boolean;
  readonly createdAt: number;
}

export interface ShownCase extends Case {
  readonly owner: Person | null;
  /** Null if the target has been deleted. */
  readonly current: Exhibit | null;
  /** Each version that was reported and is not the current one, newest first. */
  readonly earlier: readonly Exhibit[];
  /** Newest first. */
  readonly reports: readonly ShownReport[];
}

export interface ShownDecision extends Pick<ReportTarget, 'targetType'> {
  readonly id: string;
  readonly decision: Decision;
  /** Their e-mail address, unless they have deleted their account. */
  readonly moderator: string | null;
  readonly owner: Person | null;
  /** The start of what the target said. */
  readonly excerpt: string;
  readonly note: string;
  readonly createdAt: number;
}

export interface ShownFeedback {
  readonly id: string;
  readonly sender: Person | null;
  readonly email: string | null;
  readonly topic: string;
  readonly message: string;
  readonly createdAt: number;
}
