import type { CheckedInput } from '@/domain/callables';
import { MEDIA_LIMITS } from '@/domain/media/limits';
import type { MediaKind } from '@/domain/media/media';
import { DAY_MS } from '@/domain/time';

import type { Handler } from '../core/callable';
import { isWithinQuota } from '../core/paces';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { viewerOf } from '../core/viewer';
import { isHeld, removeUnlessHeld } from '../trust/moderation/heldFiles';

const LARGEST_BYTES: Record<MediaKind, number> = {
  image: MEDIA_LIMITS.largestPhotoBytes,
  video: MEDIA_LIMITS.largestVideoBytes,
};

/** In bytes: 25 of the largest videos. */
export const UPLOAD_QUOTA = { most: 25 * MEDIA_LIMITS.largestVideoBytes, windowMs: DAY_MS };

/** A video counts once, however often a poor connection makes the phone begin it again. */
function fitsQuota(server: Server, uid: string, { id, kind, bytes }: CheckedInput<'signUpload'>) {
  const receipt = kind === 'video' ? `${id}/${bytes}` : undefined;
  return isWithinQuota(server, UPLOAD_QUOTA, `${uid}/uploads`, { amount: bytes, receipt });
}

export const signUpload: Handler<'signUpload'> = async (server, file, caller) => {
  const { db, vault } = server;
  const { uid } = await viewerOf(db, caller);
  const largest = LARGEST_BYTES[file.kind];
  if (file.bytes > largest) {
    throw refusal('invalid_input', `The largest ${file.kind} is ${largest} bytes.`);
  }
  const permit = await vault.permit(uid, file);
  const [fits, isEvidence] = await Promise.all([
    fitsQuota(server, uid, file),
    isHeld(db, permit.url),
  ]);
  if (!fits) throw refusal('upload_limit');
  if (isEvidence) throw refusal('not_allowed');
  return permit;
};

export const removeUpload: Handler<'removeUpload'> = async (server, { url }, caller) => {
  const { db, vault } = server;
  const { uid } = await viewerOf(db, caller);
  if (!vault.isUploadOf(uid, url)) throw refusal('foreign_media');
  await removeUnlessHeld(server, url);
  return null;
};
