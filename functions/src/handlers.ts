import { ACCOUNT_HANDLERS } from './account/handlers';
import { CHAT_HANDLERS } from './chat/handlers';
import { CLAN_HANDLERS } from './clans/handlers';
import type { Handler, Handlers } from './core/callable';
import { addComment, deleteComment } from './feed/comments';
import { setLike } from './feed/likes';
import { deletePost, editPost, publishPost } from './feed/posts';
import { readFeed } from './feed/readFeed';
import { deleteScooter, saveScooter } from './garage/scooters';
import { GROUP_RIDE_HANDLERS } from './groupRide/handlers';
import { setPushToken } from './inbox/push';
import { closeLive, openLive } from './live/appearances';
import { readPositions } from './live/readPositions';
import { MARKET_HANDLERS } from './market/handlers';
import { removeUpload, signUpload } from './media/uploads';
import { MEETUP_HANDLERS } from './meetups/handlers';
import { hideEnds } from './privacy/secrets';
import { readRanking } from './ranking/readRanking';
import { checkHandle, createRider } from './riders/onboarding';
import { updateProfile } from './riders/updateProfile';
import { deleteRide } from './rides/deleteRide';
import { submitRide } from './rides/submitRide';
import { changeRoute, deleteRoute, saveRoute } from './routes/savedRoutes';
import { findRoutes } from './routes/sharedRoutes';
import { requestSignInCode } from './signIn/requestSignInCode';
import { verifySignInCode } from './signIn/verifySignInCode';
import { changeTie } from './social/changeTie';
import { report } from './social/report';
import { searchRiders } from './social/searchRiders';
import { TRUST_HANDLERS } from './trust/handlers';
import { WORLD_HANDLERS } from './world/handlers';

const tellTime: Handler<'tellTime'> = async ({ clock }) => ({ now: clock.now() });

/** What is `unpaced` only reads, keeps limits of its own, or takes a rider out of sight. */
export const HANDLERS: Handlers = {
  requestSignInCode: [requestSignInCode, 'unpaced'],
  verifySignInCode: [verifySignInCode, 'unpaced'],
  checkHandle: [checkHandle, 'often'],
  createRider: [createRider, 'seldom'],
  updateProfile: [updateProfile, 'seldom'],

  submitRide: [submitRide, 'often'],
  deleteRide: [deleteRide, 'often'],
  hideEnds: [hideEnds, 'often'],
  saveRoute: [saveRoute, 'often'],
  changeRoute: [changeRoute, 'seldom'],
  deleteRoute: [deleteRoute, 'often'],
  findRoutes: [findRoutes, 'unpaced'],
  readRanking: [readRanking, 'unpaced'],
  saveScooter: [saveScooter, 'seldom'],
  deleteScooter: [deleteScooter, 'seldom'],

  openLive: [openLive, 'constantly'],
  closeLive: [closeLive, 'unpaced'],
  readPositions: [readPositions, 'unpaced'],
  tellTime: [tellTime, 'unpaced'],

  changeTie: [changeTie, 'constantly'],
  searchRiders: [searchRiders, 'unpaced'],
  report: [report, 'unpaced'],

  signUpload: [signUpload, 'constantly'],
  removeUpload: [removeUpload, 'constantly'],
  readFeed: [readFeed, 'unpaced'],
  publishPost: [publishPost, 'seldom'],
  editPost: [editPost, 'seldom'],
  deletePost: [deletePost, 'often'],
  setLike: [setLike, 'constantly'],
  addComment: [addComment, 'often'],
  deleteComment: [deleteComment, 'constantly'],
  setPushToken: [setPushToken, 'seldom'],

  ...WORLD_HANDLERS,
  ...CHAT_HANDLERS,
  ...MEETUP_HANDLERS,
  ...CLAN_HANDLERS,
  ...MARKET_HANDLERS,
  ...ACCOUNT_HANDLERS,
  ...TRUST_HANDLERS,
  ...GROUP_RIDE_HANDLERS,
};
