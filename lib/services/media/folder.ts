import type { MediaKind } from '@/domain/media/media';
import type { OpenFile } from '@/domain/media/video/boxes';
import type { KeptFiles } from '@/lib/ports/KeptFiles';
import type { MediaFile } from '@/lib/ports/MediaStore';
import type { Randomness } from '@/lib/ports/Randomness';
import { reportError } from '@/lib/utils/reportError';

const KEPT = 'kept:';
const ENDINGS: Record<MediaKind, string> = { image: '.jpg', video: '.mp4' };

export const isKept = (url: string): boolean => url.startsWith(KEPT);

/** One rider's files that are not uploaded yet. Each has an address like `kept:<id>.jpg`. */
export interface MediaFolder {
  all(): string[];
  keep(cachedUri: string, kind: MediaKind): Promise<string>;
  edit<Result>(kept: string, work: (file: OpenFile) => Promise<Result>): Promise<Result>;
  describe(kept: string): Promise<{ file: MediaFile; kind: MediaKind }>;
  remove(kept: string): Promise<void>;
  /** What a view loads. An uploaded file's address passes through. */
  uriOf(url: string): string;
}

const folderOf = (riderId: string): string => `unsent/${riderId}`;

export async function eraseMediaFolder(riderId: string, files: KeptFiles): Promise<void> {
  const folder = folderOf(riderId);
  await Promise.all((await files.namesIn(folder)).map((name) => files.remove(`${folder}/${name}`)));
}

export async function openMediaFolder(
  riderId: string,
  files: KeptFiles,
  random: Randomness,
): Promise<MediaFolder> {
  const folder = folderOf(riderId);
  const pathOf = (kept: string): string => `${folder}/${kept.slice(KEPT.length)}`;
  const uriOf = (url: string): string => (isKept(url) ? files.uriOf(pathOf(url)) : url);
  // A folder that cannot be read must not keep a ride from recording.
  const names = (await files.namesIn(folder).catch(reportError)) ?? [];
  const present = new Set(names.map((name) => KEPT + name));

  return {
    uriOf,
    all: () => [...present],
    edit: (kept, work) => files.edit(pathOf(kept), work),
    async keep(cachedUri, kind) {
      const kept = KEPT + random.id() + ENDINGS[kind];
      present.add(kept);
      await files.keep(cachedUri, pathOf(kept));
      return kept;
    },
    async describe(kept) {
      const kind = kept.endsWith(ENDINGS.video) ? 'video' : 'image';
      const id = kept.slice(KEPT.length, -ENDINGS[kind].length);
      const uri = uriOf(kept);
      return { kind, file: { id, uri, bytes: await files.bytesAt(uri) } };
    },
    async remove(kept) {
      await files.remove(pathOf(kept));
      present.delete(kept);
    },
  };
}
