import type { CollectionName } from '@/domain/collections';
import type { QueryName } from '@/domain/queries';
import { LAST_PURGE_AFTER_MS } from '@/domain/trust/limits';

import { buildQuery } from '../../core/buildQuery';
import { collection } from '../../core/documents';
import { queue, type Runner } from '../../errands/errand';
import { endCall } from '../endCall';
import { unlessUnknown } from '../signIns';
import { unnameInReports } from './evidence';
import {
  cancelMeetups,
  dropEmblems,
  eraseMessages,
  leaveChats,
  leaveClan,
  leaveMeetups,
  liftBars,
} from './groups';
import { deleteEach, type Step, traces, updateEach } from './step';
import { END_BLOCKS, END_FOLLOWS } from './ties';
import {
  disownComments,
  disownPosts,
  dropWithheld,
  takeBackLikes,
  unmentionInComments,
  unmentionInPosts,
  unmentionInWithheld,
} from './words';

const drop = (...names: QueryName[]): Step[] => names.map((name) => deleteEach(traces(name)));

const dropOwn = (name: CollectionName): Step[] => [
  async ({ db }, { riderId }) => void (await collection(db, name).doc(riderId).delete()),
];

const deleteSignIn: Step = async ({ auth }, { riderId }) =>
  void (await unlessUnknown(auth.deleteUser(riderId)));
const hangUp: Step = (server, { riderId }) => endCall(server, riderId);
const removeUploads: Step = ({ vault }, { riderId }) => vault.removeFolder(riderId);

/**
 * For every collection, its steps or the reason that it needs none. They run in this order: what
 * others can see goes first, and groups go before the ties and notifications that leaving changes.
 */
export const PURGES: Record<CollectionName, readonly Step[] | string> = {
  preferences: 'Deleted at once.',
  beacons: 'Deleted at once.',
  livePositions: 'Deleted at once.',
  calls: [hangUp, ...drop('callsFromRider', 'callsToRider')],
  standings: drop('standingsOfRider'),
  listings: drop('listingsOfRider'),
  scooters: drop('scootersOfRider'),
  sharedRoutes: drop('sharedRoutesOfRider', 'sharedRoutesCutFor'),
  posts: [
    disownPosts,
    updateEach(traces('postsCutFor'), { track: null, routeName: null }),
    unmentionInPosts,
  ],
  comments: [disownComments, unmentionInComments],
  routes: drop('savedRoutes', 'routesCutFor'),
  meetups: [cancelMeetups, leaveMeetups],
  groupRides: 'Deleted on leaving the meetup.',
  clans: [leaveClan, dropEmblems],
  clanRequests: drop('requestsOfRider'),
  conversations: [leaveChats, liftBars],
  messages: [eraseMessages],
  withheld: [dropWithheld, unmentionInWithheld],
  likes: [takeBackLikes],
  follows: END_FOLLOWS,
  blocks: END_BLOCKS,
  timelines: [
    ...drop('entriesOfRider'),
    deleteEach(({ db }, { riderId }) => buildQuery(db, 'timeline', { kind: 'home', of: riderId })),
  ],
  notifications: drop('inbox', 'notificationsFromRider'),
  handles: drop('handlesOfRider'),
  passkeys: drop('ownPasskeys'),
  passkeyChallenges: drop('challengesOfRider'),
  pushTokens: drop('pushTokensOfRider'),
  feedback: drop('feedbackOfRider'),
  cases: drop('casesOfRider'),
  reports: [
    ...drop('reportsOnRider'),
    updateEach(traces('reportsByRider'), { reporterId: null, note: '' }),
    unnameInReports,
  ],
  decisions: [
    updateEach(traces('decisionsOnRider'), { ownerId: null, note: '' }),
    updateEach(traces('decisionsByModerator'), { moderatorId: null }),
  ],
  rides: drop('ridesOfRider'),
  sharedTiles: drop('sharedTilesOfRider'),
  worldTiles: drop('everyTileOfRider'),
  cells: drop('cellsOfRider'),
  worlds: dropOwn('worlds'),
  privateAreas: drop('privateAreasOfRider'),
  hiddenEnds: dropOwn('hiddenEnds'),
  readMarks: dropOwn('readMarks'),
  ties: dropOwn('ties'),
  users: 'Emptied at once, and deleted by the last purge.',
  access: 'Emptied at once, and deleted by the last purge. Until then it turns old tokens away.',
  errands: 'Each is deleted when it is done.',
  signInCodes: 'Keyed hashes, which expire within minutes.',
  rateLimits: 'Keyed hashes, which expire within a day.',
  boundaries: 'Names no rider.',
  formats: 'Names no rider.',
};

const STEPS: readonly Step[] = [
  deleteSignIn,
  ...Object.values(PURGES).flatMap((steps) => (typeof steps === 'string' ? [] : steps)),
  removeUploads,
];

/** Runs twice: now, and again for what calls, errands and uploads under way have added since. */
export const purgeRider: Runner<'purgeRider'> = async (server, task) => {
  const { db, clock } = server;
  const take = STEPS[task.step];
  if (take) return (await take(server, task)) ? task : { ...task, step: task.step + 1 };

  const batch = db.batch();
  if (task.isLast) {
    batch.delete(collection(db, 'users').doc(task.riderId));
    batch.delete(collection(db, 'access').doc(task.riderId));
  } else {
    const again = { ...task, isLast: true, step: 0 };
    queue(server, batch, 'purgeRider', again, clock.now() + LAST_PURGE_AFTER_MS);
  }
  await batch.commit();
  return undefined;
};
