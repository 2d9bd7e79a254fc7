import type { MediaKind } from '@/domain/media/media';

export interface MediaFile {
  /** Sending the same id again gives the same address, so a retry leaves no second copy. */
  readonly id: string;
  readonly uri: string;
  readonly bytes: number;
}

export interface UploadWatch {
  readonly signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
  /** Awaited before any byte leaves, so that an upload whose end is never heard of can be removed. */
  onAddress?(url: string): Promise<void>;
}

/** Where a rider's files go for others to see. A failure that may pass is `unreachable`. */
export interface MediaStore {
  upload(file: MediaFile, kind: MediaKind, watch?: UploadWatch): Promise<{ url: string }>;
  /** Safe to repeat. */
  remove(url: string): Promise<void>;
}
