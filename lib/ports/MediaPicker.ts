import type { MediaKind } from '@/domain/media/media';

/** A file in the cache as the library or the camera gave it, location and all. */
export interface PickedFile {
  readonly kind: MediaKind;
  readonly uri: string;
  readonly name: string | null;
}

/** The system's library picker, which needs no permission. */
export interface MediaPicker {
  /** Gives nothing if the rider cancels. */
  pick(kind: MediaKind, most: number): Promise<PickedFile[]>;
  /** What was chosen after Android had closed the app behind the picker. */
  recover(): Promise<PickedFile[]>;
}
