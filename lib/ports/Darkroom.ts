import type { Print, Size } from '@/domain/media/prints';

/** Upright pixels, without any of their file's tags. */
export interface Negative extends Size {
  /** Writes a JPEG to the cache, and gives its address. */
  print(print: Print): Promise<string>;
  release(): void;
}

export interface Darkroom {
  openPhoto(uri: string): Promise<Negative>;
  openFirstFrame(videoUri: string): Promise<Negative>;
  blurHashOf(uri: string): Promise<string>;
}
