import type { OpenFile } from '@/domain/media/video/boxes';

/** The app's document folder. Paths are relative to it, because iOS moves it with each update. */
export interface KeptFiles {
  namesIn(folder: string): Promise<string[]>;
  /** Moves a file out of the cache, which the system may empty at any time. */
  keep(uri: string, path: string): Promise<void>;
  edit<Result>(path: string, work: (file: OpenFile) => Promise<Result>): Promise<Result>;
  /** Safe to repeat. */
  remove(path: string): Promise<void>;
  /** Holds for this launch only. */
  uriOf(path: string): string;
  /** Of a kept or cached file. Rejects if there is none. */
  bytesAt(uri: string): Promise<number>;
  /** Leaves any file outside the cache alone. */
  dropCached(uri: string): Promise<void>;
}
