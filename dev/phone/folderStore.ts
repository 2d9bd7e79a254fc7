import { ApiError } from '@/lib/api/errors';
import type { MediaStore } from '@/lib/ports/MediaStore';

export interface Folder {
  /** A `file:` address that ends in a slash. */
  readonly uri: string;
  /** Makes the folder if need be, and replaces any file of the same name. */
  copy(fromUri: string, toUri: string): Promise<void>;
  /** Safe to repeat. */
  remove(uri: string): Promise<void>;
}

/** "Uploads" by copying into a folder, so only this phone can see the result. */
export function createFolderStore(folder: Folder): MediaStore {
  return {
    async upload({ id, uri }, kind, { signal, onAddress, onProgress } = {}) {
      const url = `${folder.uri}${id}.${kind === 'video' ? 'mp4' : 'jpg'}`;
      await onAddress?.(url);
      if (signal?.aborted) throw new ApiError('unreachable');
      await folder.copy(uri, url);
      onProgress?.(1);
      return { url };
    },
    async remove(url) {
      const name = url.startsWith(folder.uri) ? url.slice(folder.uri.length) : '';
      if (!/^[\w-]+\.\w+$/.test(name)) throw new ApiError('foreign_media');
      await folder.remove(url);
    },
  };
}
