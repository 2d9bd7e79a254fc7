import { SECOND_MS } from '@/domain/time';
import type { RiderApi } from '@/lib/api';
import { ApiError } from '@/lib/api/errors';
import type { MediaFile, MediaStore, UploadWatch } from '@/lib/ports/MediaStore';

interface PutRequest {
  readonly uri: string;
  readonly uploadUrl: string;
  readonly headers: Record<string, string>;
  readonly signal: AbortSignal;
  onSent(bytes: number): void;
}

/** Streams a file from disk in one PUT, and gives the reply's status. */
export type PutFile = (request: PutRequest) => Promise<number>;

export const STALL_MS = 45 * SECOND_MS;
const TICK_MS = 5 * SECOND_MS;
const FORBIDDEN = 403;
/** The bucket will never take this length or type. */
const UNACCEPTABLE = [411, 413, 415];

/** There is no deadline while bytes move. */
function putUnlessStalled(
  put: PutFile,
  { uri, bytes }: MediaFile,
  { uploadUrl, headers }: Pick<PutRequest, 'uploadUrl' | 'headers'>,
  { signal, onProgress }: UploadWatch,
): Promise<number> {
  const stop = new AbortController();
  const giveUp = (): void => stop.abort();
  let sent = 0;
  let quietMs = 0;
  // Counted in ticks: iOS uploads on while the app sleeps, and one long timer would fire on waking.
  const ticker = setInterval(() => (quietMs += TICK_MS) >= STALL_MS && giveUp(), TICK_MS);

  function onSent(now: number): void {
    if (now === sent || stop.signal.aborted) return;
    [sent, quietMs] = [now, 0];
    onProgress?.(Math.min(1, now / bytes));
  }

  return new Promise<number>((resolve, reject) => {
    const fail = (cause?: unknown): void => reject(new ApiError('unreachable', cause));
    if (signal?.aborted) return fail();
    signal?.addEventListener('abort', giveUp);
    stop.signal.addEventListener('abort', () => fail());
    put({ uri, uploadUrl, headers, signal: stop.signal, onSent }).then(resolve, fail);
  }).finally(() => {
    clearInterval(ticker);
    signal?.removeEventListener('abort', giveUp);
  });
}

/** Uploads to short-lived addresses that the server signs for an S3 bucket. */
export function createBucketStore(api: RiderApi['media'], put: PutFile): MediaStore {
  return {
    async upload(file, kind, watch = {}) {
      async function attempt(): Promise<{ url: string; status: number }> {
        const signed = await api.signUpload({ id: file.id, kind, bytes: file.bytes });
        await watch.onAddress?.(signed.url);
        return { url: signed.url, status: await putUnlessStalled(put, file, signed, watch) };
      }

      const first = await attempt();
      // A signature can run out while the app sleeps, so only a second no is final.
      const { url, status } = first.status === FORBIDDEN ? await attempt() : first;
      if (status === FORBIDDEN) throw new ApiError('denied');
      if (UNACCEPTABLE.includes(status)) throw new ApiError('invalid_input');
      if (status < 200 || status >= 300) throw new ApiError('unreachable');
      watch.onProgress?.(1);
      return { url };
    },
    async remove(url) {
      await api.removeUpload({ url });
    },
  };
}
