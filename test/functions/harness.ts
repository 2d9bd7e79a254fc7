import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { type Inbox, startInbox } from '@/dev/mailbox/inbox';
import { PROJECT_ID } from '@/dev/ports';
import { LOOPBACK } from '@/dev/stack/addresses';
import type { Media } from '@/domain/media/media';
import type { Refusal } from '@/domain/refusals';
import { spend } from '@/functions/src/core/allowances';
import type { Caller } from '@/functions/src/core/caller';
import type { MediaVault, Server } from '@/functions/src/core/services';
import { smtpMailer, type SmtpSettings } from '@/functions/src/mail/smtpMailer';
import { isInFolder, placeFor } from '@/functions/src/media/storedFiles';
import { createRider } from '@/functions/src/riders/onboarding';
import { SOCIAL_RATE_LIMITS } from '@/functions/src/social/limits';

import { adminApp, adminAuth, riderForm, uniqueName } from '../support/backend';

export type SignedIn = Caller & { uid: string };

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
  const server: Server = {
    db,
    auth: adminAuth,
    clock: { now: () => now },
    mailer: smtpMailer(smtp),
    vault: notingVault(removed, removedFolders),
    secrets: { signInKey: () => signInKey },
  };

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
    async onboard(form?: { handle: string }): Promise<SignedIn> {
      const caller = newCaller();
      await createRider(server, riderForm(form), caller);
      return caller;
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
