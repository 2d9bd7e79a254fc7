import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { type Inbox, startInbox } from '@/dev/mailbox/inbox';
import { PROJECT_ID } from '@/dev/ports';
import { LOOPBACK } from '@/dev/stack/addresses';
import type { CollectionName } from '@/domain/collections';
import type { Notification } from '@/domain/inbox/notification';
import type { Media } from '@/domain/media/media';
import type { Refusal } from '@/domain/refusals';
import { spend } from '@/functions/src/core/allowances';
import { answer } from '@/functions/src/core/callable';
import type { Caller } from '@/functions/src/core/caller';
import type { MediaVault, PushGateway, Server } from '@/functions/src/core/services';
import { HANDLERS } from '@/functions/src/handlers';
import { smtpMailer, type SmtpSettings } from '@/functions/src/mail/smtpMailer';
import { isInFolder, placeFor } from '@/functions/src/media/storedFiles';
import { createRider } from '@/functions/src/riders/onboarding';
import { SOCIAL_RATE_LIMITS } from '@/functions/src/social/limits';

import { adminApp, adminAuth, riderForm, type TestAccount, uniqueName } from '../support/backend';
import { runErrands, runErrandsTwice } from './queuedErrands';

export type SignedIn = Caller & { uid: string };

export interface Onboarded extends SignedIn, Pick<TestAccount, 'call'> {
  readonly handle: string;
}

export const newCaller = (): SignedIn => ({ uid: uniqueName(), network: uniqueName() });

const MEDIA_URL = 'https://media.voltflock.test';

/** A photo that the server of `setUpServer` takes for this rider's own upload. */
export function photoOf(uid: string): Media {
  const upload = () => `${MEDIA_URL}/${placeFor(uid, { id: uniqueName(), kind: 'image' }).key}`;
  return { kind: 'image', url: upload(), cardUrl: upload(), w: 1600, h: 1200, blur: '', alt: '' };
}

/** Holds no files, and notes what it is told to remove. */
function notingVault(removed: string[], removedFolders: string[]): MediaVault {
  return {
    async permit(riderId, file) {
      const { key, headers } = placeFor(riderId, file);
      return { uploadUrl: `${MEDIA_URL}/${key}?permit`, headers, url: `${MEDIA_URL}/${key}` };
    },
    isUploadOf: (riderId, url) => isInFolder(MEDIA_URL, riderId, url),
    remove: async (url) => void removed.push(url),
    removeFolder: async (riderId) => void removedFolders.push(riderId),
  };
}

type Push = Notification & { token: string };

/** Knows every token but those that begin with "stale". */
const notingGateway = (pushed: Push[]): PushGateway => ({
  async send(token, notification) {
    if (token.startsWith('stale')) return 'unknown_token';
    pushed.push({ ...notification, token });
    return 'sent';
  },
});

/**
 * Runs handlers in this process against the emulators, with a database, an SMTP server and a
 * clock that the test file has to itself. Calls made at once truly race here, where the Functions
 * emulator would spread them out with a cold start each.
 */
export function setUpServer() {
  const app = adminApp(`${PROJECT_ID}-${uniqueName()}`);
  const db = getFirestore(app);
  let inbox: Inbox;
  let now = Date.now();

  const smtp = (): SmtpSettings => ({
    host: LOOPBACK,
    port: inbox.port,
    from: 'codes@voltflock.test',
    requireTls: false,
  });
  const signInKey = uniqueName();
  const removed: string[] = [];
  const removedFolders: string[] = [];
  const pushed: Push[] = [];
  const server: Server = {
    db,
    auth: adminAuth,
    clock: { now: () => now },
    mailer: smtpMailer(smtp),
    vault: notingVault(removed, removedFolders),
    push: notingGateway(pushed),
    secrets: { signInKey: () => signInKey },
    relyingParty: () => ({
      domain: 'voltflock.test',
      origins: ['https://voltflock.test', `android:apk-key-hash:${'k'.repeat(43)}`],
    }),
  };

  /** Calls as the deployed function would, with the check of the input and the pace. */
  const callsBy =
    (caller: Caller): TestAccount['call'] =>
    (name, input) =>
      answer(server, HANDLERS, { name, input }, caller);

  beforeAll(async () => {
    inbox = await startInbox(0);
  });
  afterAll(() => Promise.all([inbox.stop(), deleteApp(app)]));

  return {
    server,
    db,
    smtp,
    photoOf,
    /** The addresses of the files, and the riders of the folders, that the vault has removed. */
    removed,
    removedFolders,
    mailsTo: (address: string) => inbox.mails().filter((mail) => mail.to === address),
    read: async (path: string) => (await db.doc(path).get()).data(),
    pass(ms: number) {
      now += ms;
    },
    pushed,
    callsBy,
    /** The documents of a collection whose field has this value. */
    async find(name: CollectionName, field: string, value: unknown) {
      const { docs } = await db.collection(name).where(field, '==', value).get();
      return docs.map((found) => found.data());
    },
    runErrands: () => runErrands(server),
    runErrandsTwice: () => runErrandsTwice(server),
    async onboard(form?: { handle: string }): Promise<Onboarded> {
      const caller = newCaller();
      const { rider } = await createRider(server, riderForm(form), caller);
      return { ...caller, handle: rider.handle, call: callsBy(caller) };
    },
    hide: ({ uid }: SignedIn) =>
      Promise.all(
        ['users', 'access'].map((name) => db.doc(`${name}/${uid}`).update({ status: 'hidden' })),
      ),
    exhaust: (limit: keyof typeof SOCIAL_RATE_LIMITS, { uid }: SignedIn) =>
      inTurn(SOCIAL_RATE_LIMITS[limit].most, () => spend(server, [{ limit, holder: uid }])),
  };
}

/** The reason for a refusal, or 'ok'. Any other failure fails the test. */
export function answerTo(request: Promise<unknown>): Promise<Refusal | 'ok'> {
  return request.then(
    () => 'ok',
    (error: { details?: { reason?: Refusal } }) => error.details?.reason ?? Promise.reject(error),
  );
}

export function atOnce<Result>(
  count: number,
  act: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}

export async function inTurn<Result>(count: number, act: () => Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < count) results.push(await act());
  return results;
}

export const times = <Value>(count: number, value: Value): Value[] => Array(count).fill(value);
