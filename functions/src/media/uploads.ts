import { MEDIA_LIMITS } from '@/domain/media/limits';
import type { MediaKind } from '@/domain/media/media';

import type { Handler } from '../core/callable';
import { refusal } from '../core/refusal';
import { viewerOf } from '../core/viewer';

const LARGEST_BYTES: Record<MediaKind, number> = {
  image: MEDIA_LIMITS.largestPhotoBytes,
  video: MEDIA_LIMITS.largestVideoBytes,
};

export const signUpload: Handler<'signUpload'> = async ({ db, vault }, file, caller) => {
  const { uid } = await viewerOf(db, caller);
  const largest = LARGEST_BYTES[file.kind];
  if (file.bytes > largest) {
    throw refusal('invalid_input', `The largest ${file.kind} is ${largest} bytes.`);
  }
  return vault.permit(uid, file);
};

export const removeUpload: Handler<'removeUpload'> = async ({ db, vault }, { url }, caller) => {
  const { uid } = await viewerOf(db, caller);
  if (!vault.isUploadOf(uid, url)) throw refusal('foreign_media');
  await vault.remove(url);
  return null;
};
