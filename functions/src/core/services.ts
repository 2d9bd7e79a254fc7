import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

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

/** What an entry hands to `createFunctions`. */
export interface Services {
  readonly clock: { now(): number };
  readonly mailer: Mailer;
  /** Functions, because a secret has no value until a request arrives. */
  readonly secrets: { signInKey(): string };
}

/** What every handler works with. */
export interface Server extends Services {
  readonly db: Firestore;
  readonly auth: Auth;
}
