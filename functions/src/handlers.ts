import type { Handler, Handlers } from './core/callable';
import { addComment, deleteComment } from './feed/comments';
import { setLike } from './feed/likes';
import { deletePost, editPost, publishPost } from './feed/posts';
import { readFeed } from './feed/readFeed';
import { setPushToken } from './inbox/push';
import { closeLive, openLive } from './live/appearances';
import { readPositions } from './live/readPositions';
import { removeUpload, signUpload } from './media/uploads';
import { hideEnds } from './privacy/secrets';
import { checkHandle, createRider } from './riders/onboarding';
import { updateProfile } from './riders/updateProfile';
import { deleteRide } from './rides/deleteRide';
import { submitRide } from './rides/submitRide';
import { deleteRoute, saveRoute } from './routes/savedRoutes';
import { requestSignInCode } from './signIn/requestSignInCode';
import { verifySignInCode } from './signIn/verifySignInCode';
import { changeTie } from './social/changeTie';
import { report } from './social/report';
import { searchRiders } from './social/searchRiders';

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
  deleteRoute: [deleteRoute, 'often'],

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
};
