import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { MediaVault, Services } from '@/functions/src/core/services';
import {
  folderOf,
  isInFolder,
  keyAt,
  PERMIT_LIFE_S,
  placeFor,
} from '@/functions/src/media/storedFiles';

import { type FileServerSettings, mediaUrl, signatureOf } from './permits';

/** The document-folder stand-in keeps files on the phone, in a folder named after the rider. */
const isOnPhoneOf = (riderId: string, url: string) =>
  url.startsWith('file:///') && new URL(url).pathname.split('/').at(-2) === riderId;

/** Gives permits for the dev file server, and removes files straight from its folder. */
export function devVault(settings: () => FileServerSettings, clock: Services['clock']): MediaVault {
  const removeAt = (key: string) =>
    rm(path.join(settings().folder, key), { recursive: true, force: true });

  return {
    async permit(riderId, file) {
      const { key, headers } = placeFor(riderId, file);
      const until = clock.now() + PERMIT_LIFE_S * 1000;
      const terms = { key, type: headers['Content-Type'], bytes: file.bytes, until };
      const signature = signatureOf(terms, settings().secret);
      const url = `${mediaUrl(settings())}/${key}`;
      return { uploadUrl: `${url}?until=${until}&signature=${signature}`, headers, url };
    },
    isUploadOf: (riderId, url) =>
      isInFolder(mediaUrl(settings()), riderId, url) || isOnPhoneOf(riderId, url),
    async remove(url) {
      const key = keyAt(mediaUrl(settings()), url);
      if (key !== null) await removeAt(key);
    },
    removeFolder: async (riderId) => removeAt(folderOf(riderId)),
  };
}
