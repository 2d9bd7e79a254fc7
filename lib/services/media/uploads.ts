import { filesOf, type Media } from '@/domain/media/media';
import { mayPass } from '@/lib/api/errors';
import type { MediaStore } from '@/lib/ports/MediaStore';

import type { Sending } from '../outbox/parcel';
import type { RiderStorage } from '../storage/riderStorage';
import { isKept, type MediaFolder } from './folder';

const NAME = 'uploads';

interface Upload {
  readonly url: string;
  readonly complete: boolean;
  /** How many requests may have named it to the server, and were not refused. */
  readonly offers: number;
}

/** What has become of each kept file in the store. It is written down, so it outlasts a kill. */
interface Uploads {
  all(): string[];
  send(media: readonly Media[], sending: Sending): Promise<Media[]>;
  /** The server said no to the request that followed the last `send`. */
  noteRefusal(media: readonly Media[]): Promise<void>;
  /** Also removes it from the store, unless the server may be using it. */
  forget(kept: string): Promise<void>;
}

export async function openUploads(
  storage: RiderStorage,
  folder: MediaFolder,
  store: MediaStore,
): Promise<Uploads> {
  const uploads = new Map(await storage.read<[string, Upload][]>(NAME));
  const awaitingReply = new Set<string>();
  const save = (): Promise<void> =>
    uploads.size > 0 ? storage.write(NAME, [...uploads]) : storage.remove([NAME]);

  function note(kept: string, url: string, complete: boolean): Promise<void> {
    uploads.set(kept, { url, complete, offers: uploads.get(kept)?.offers ?? 0 });
    return save();
  }

  async function countOffers(names: readonly string[], change: number): Promise<void> {
    for (const kept of names) {
      const upload = uploads.get(kept);
      if (upload) uploads.set(kept, { ...upload, offers: upload.offers + change });
    }
    if (names.length > 0) await save();
  }

  async function sendMissing(names: readonly string[], { signal, onProgress }: Sending) {
    const parts = await Promise.all(
      names.map(async (kept) => ({ kept, ...(await folder.describe(kept)) })),
    );
    const total = parts.reduce((sum, { file }) => sum + file.bytes, 0);
    let done = 0;
    for (const { kept, file, kind } of parts) {
      if (signal.aborted) return;
      if (!uploads.get(kept)?.complete) {
        onProgress(done / total);
        const { url } = await store.upload(file, kind, {
          signal,
          onAddress: (address) => note(kept, address, false),
          onProgress: (share) => onProgress((done + share * file.bytes) / total),
        });
        await note(kept, url, true);
      }
      done += file.bytes;
    }
  }

  return {
    all: () => [...uploads.keys()],
    async send(media, sending) {
      const names = filesOf(media).filter(isKept);
      names.forEach((kept) => awaitingReply.delete(kept));
      await sendMissing(names, sending);
      if (sending.signal.aborted) throw new Error('The upload was called off');
      await countOffers(names, 1);
      names.forEach((kept) => awaitingReply.add(kept));
      const sent = (url: string): string => uploads.get(url)?.url ?? url;
      return media.map((one) => ({ ...one, url: sent(one.url), cardUrl: sent(one.cardUrl) }));
    },
    noteRefusal(media) {
      const answered = filesOf(media).filter((kept) => awaitingReply.delete(kept));
      return countOffers(answered, -1);
    },
    async forget(kept) {
      const upload = uploads.get(kept);
      if (upload?.offers === 0) {
        await store.remove(upload.url).catch((error: unknown) => {
          if (mayPass(error)) throw error;
        });
      }
      uploads.delete(kept);
      awaitingReply.delete(kept);
      await save();
    },
  };
}
