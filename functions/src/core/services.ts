import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { CallableOutputs, CheckedInput } from '@/domain/callables';
import type { Notification } from '@/domain/inbox/notification';

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

/** Where riders' files are kept, each rider's in a folder of their own. */
export interface MediaVault {
  /** The permit is short-lived, and holds for this file's place, type and size alone. */
  permit(riderId: string, file: CheckedInput<'signUpload'>): Promise<CallableOutputs['signUpload']>;
  isUploadOf(riderId: string, url: string): boolean;
  /** These two succeed where there is nothing to remove. */
  remove(url: string): Promise<void>;
  removeFolder(riderId: string): Promise<void>;
}

/** The server's half of `PushService`. */
export interface PushGateway {
  send(token: string, notification: Notification): Promise<'sent' | 'unknown_token'>;
}

/** Whom passkeys are made for. */
export interface RelyingParty {
  readonly domain: string;
  /** The apps and pages that may use them, as WebAuthn names them. */
  readonly origins: readonly string[];
}

/** What an entry hands to `createFunctions`. */
export interface Services {
  readonly clock: { now(): number };
  readonly mailer: Mailer;
  readonly vault: MediaVault;
  readonly push?: PushGateway;
  /** Functions, because a secret has no value until a request arrives. */
  readonly secrets: { signInKey(): string };
  relyingParty(): RelyingParty;
}

/** What every handler works with. */
export interface Server extends Services {
  readonly db: Firestore;
  readonly auth: Auth;
}
