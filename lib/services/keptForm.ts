import type { Media } from '@/domain/media/media';

/** The form that was last left unsaved by a kill, or that is being filled in now. */
export interface KeptForm {
  /** Names the screen and what it edits. */
  readonly slot: string | null;
  readonly values: unknown;
  readonly rest: unknown;
  readonly media: readonly Media[];
}

export const NO_FORM: KeptForm = { slot: null, values: null, rest: null, media: [] };
