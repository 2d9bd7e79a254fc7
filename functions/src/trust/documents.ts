import type { Timestamp } from 'firebase-admin/firestore';

import type { Message } from '@/domain/chat/conversation';
import type { Comment } from '@/domain/feed/comment';
import type { ReportTarget } from '@/domain/social/report';
import type { Case, Decision, Exhibit, Reason } from '@/domain/trust/moderation';

/** A copy of a target, which outlasts its edits and its deletion. */
export interface Evidence extends ReportTarget, Pick<Case, 'ownerId'> {
  readonly exhibit: Exhibit;
  /** Other riders whose handle, line, file or id it holds, so that their purge can find it. */
  readonly namedIds: readonly string[];
}

/** A hidden comment or message. Its place in the thread holds a tombstone meanwhile. */
type Withheld<Content> = Content & ReportTarget & Pick<Case, 'ownerId'>;

export interface TrustDocuments {
  reports: Evidence & {
    id: string;
    caseId: string;
    reporterId: string | null;
    reason: Reason;
    note: string;
    status: 'open' | 'actioned' | 'dismissed';
    createdAt: Timestamp;
  };
  cases: Case & {
    /** The files that its open reports show. They stay in the bucket until it is decided. */
    heldFiles: readonly string[];
    /** Those of them that their owner has deleted meanwhile. */
    droppedFiles: readonly string[];
  };
  withheld: Withheld<Comment> | Withheld<Message>;
  decisions: Pick<Case, 'targetType' | 'ownerId'> & {
    id: string;
    caseId: string;
    decision: Decision;
    moderatorId: string | null;
    note: string;
    createdAt: number;
  };
}
