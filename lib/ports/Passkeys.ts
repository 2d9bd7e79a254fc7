import type {
  NewPasskey,
  NewPasskeyPrompt,
  PasskeyPrompt,
  PasskeyProof,
} from '@/domain/account/passkey';

/** iOS and browsers tell `none_here` as `cancelled`, since their own sheet has explained it. */
export type PasskeyTrouble = 'cancelled' | 'none_here' | 'already_here' | 'no_lock' | 'failed';

export class PasskeyError extends Error {
  readonly trouble: PasskeyTrouble;

  constructor(trouble: PasskeyTrouble, cause?: unknown) {
    super(trouble, { cause });
    this.trouble = trouble;
  }
}

/** The system's passkey sheet. It fails only with a PasskeyError. */
export interface Passkeys {
  isSupported(): boolean;
  create(prompt: NewPasskeyPrompt): Promise<NewPasskey>;
  prove(prompt: PasskeyPrompt): Promise<PasskeyProof>;
}
