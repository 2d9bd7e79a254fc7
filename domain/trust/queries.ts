import type { CollectionName } from '../collections';
import { BY_NAME, NEWEST_FIRST, type QueryShape, type QueryShapes } from '../queryShape';

type Operator = QueryShape['where'][string];

const by = <Name extends CollectionName, Field extends string>(
  collection: Name,
  field: Field,
  operator: Operator = '==',
) => ({ collection, where: { [field]: operator } as Record<Field, Operator>, orderBy: BY_NAME });

const MODERATION_QUERIES = {
  openCases: {
    collection: 'cases',
    where: { status: '==' },
    orderBy: { changedAt: 'asc', __name__: 'asc' },
  },
  decidedCases: {
    collection: 'cases',
    where: { status: '==' },
    orderBy: { changedAt: 'desc', __name__: 'desc' },
  },
  reportsOfCase: { collection: 'reports', where: { caseId: '==' }, orderBy: NEWEST_FIRST },
  reportsInStatus: { collection: 'reports', where: { caseId: '==', status: '==' }, orderBy: {} },
  casesHoldingFile: by('cases', 'heldFiles', 'array-contains'),
  decisions: { collection: 'decisions', where: {}, orderBy: NEWEST_FIRST },
  feedback: { collection: 'feedback', where: {}, orderBy: NEWEST_FIRST },
} as const satisfies QueryShapes;

/** The ways to find all that belongs to a rider or names them, for hiding and for purging. */
const TRACES = {
  postsOfRider: by('posts', 'authorId'),
  postsMentioning: by('posts', 'mentions', 'array-contains'),
  commentsOfRider: by('comments', 'authorId'),
  commentsMentioning: by('comments', 'mentions', 'array-contains'),
  messagesOfRider: { ...by('messages', 'senderId'), scope: 'everywhere' },
  withheldOfRider: by('withheld', 'ownerId'),
  withheldMentioning: by('withheld', 'mentions', 'array-contains'),
  withheldFromChat: by('withheld', 'conversationId'),
  entriesOfRider: by('timelines', 'authorId'),
  likesOfRider: by('likes', 'userId'),
  sharedRoutesOfRider: by('sharedRoutes', 'userId'),
  listingsOfRider: by('listings', 'sellerId'),
  scootersOfRider: by('scooters', 'userId'),
  standingsOfRider: by('standings', 'userId'),
  ridesOfRider: by('rides', 'userId'),
  cellsOfRider: by('cells', 'userId'),
  sharedTilesOfRider: by('sharedTiles', 'userId'),
  meetupsOrganisedBy: by('meetups', 'organiserId'),
  meetupsAttendedBy: by('meetups', 'attendeeIds', 'array-contains'),
  clansWithMember: by('clans', 'memberIds', 'array-contains'),
  clansByEmblem: { collection: 'clans', where: {}, orderBy: { 'emblem.url': 'asc' } },
  chatsBarring: by('conversations', 'barredIds', 'array-contains'),
  callsFromRider: by('calls', 'callerId'),
  callsToRider: by('calls', 'calleeId'),
  followsByRider: by('follows', 'followerId'),
  blocksOnRider: by('blocks', 'blockedId'),
  notificationsFromRider: by('notifications', 'actorId'),
  handlesOfRider: by('handles', 'userId'),
  challengesOfRider: by('passkeyChallenges', 'userId'),
  feedbackOfRider: by('feedback', 'userId'),
  casesOfRider: by('cases', 'ownerId'),
  reportsOnRider: by('reports', 'ownerId'),
  reportsByRider: by('reports', 'reporterId'),
  reportsNaming: by('reports', 'namedIds', 'array-contains'),
  decisionsOnRider: by('decisions', 'ownerId'),
  decisionsByModerator: by('decisions', 'moderatorId'),
} as const satisfies QueryShapes;

export const TRUST_QUERIES = { ...MODERATION_QUERIES, ...TRACES } as const;
