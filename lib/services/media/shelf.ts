import { createStore, type StoreApi } from 'zustand/vanilla';

import { filesOf, type Media } from '@/domain/media/media';
import type { Shape } from '@/domain/media/prints';
import { SECOND_MS } from '@/domain/time';
import type { RiderApi } from '@/lib/api';
import { mayPass } from '@/lib/api/errors';
import type { PickedFile } from '@/lib/ports/MediaPicker';
import type { OnlineStore } from '@/lib/stores/online';
import { reportError } from '@/lib/utils/reportError';

import type { Outbox } from '../outbox/outbox';
import type { Parcel, Sending } from '../outbox/parcel';
import type { Device } from '../Services';
import type { RiderStorage } from '../storage/riderStorage';
import { openMediaFolder } from './folder';
import { createPreparer, type Problem } from './prepare';
import { openUploads } from './uploads';

/** Long enough for a file to pass from one holder to the next, as from a form to the outbox. */
export const TIDY_AFTER_MS = 10 * SECOND_MS;

interface RefusedFile extends Pick<PickedFile, 'kind' | 'name'> {
  readonly problem: Problem;
}

export interface Prepared {
  readonly media: Media[];
  readonly refused: RefusedFile[];
}

interface Draft {
  getState(): { readonly media: readonly Media[] };
  subscribe(listener: () => void): () => void;
}

/** A rider's photos and videos, from their picking until the server has them. */
export interface MediaShelf {
  /** How many files are being prepared. */
  readonly preparing: StoreApi<number>;
  /** Never rejects. What it gives must soon be held, or be in a draft or in a parcel. */
  add(picked: readonly PickedFile[], shape: Shape): Promise<Prepared>;
  /** Keeps the files of an open form, and returns the way to let go. */
  hold(media: readonly Media[]): () => void;
  /** What a view loads, for a kept or an uploaded file. */
  uriOf(url: string): string;
  /** Gives the media with their addresses in the store. No file is sent twice. */
  upload(media: readonly Media[], sending: Sending): Promise<Media[]>;
  /** Begins deleting what nothing holds, and returns the way to stop. */
  start(outbox: Outbox, drafts: readonly Draft[], online: OnlineStore): () => void;
}

export async function openMediaShelf(
  riderId: string,
  api: RiderApi['media'],
  storage: RiderStorage,
  device: Device,
): Promise<MediaShelf> {
  const folder = await openMediaFolder(riderId, device.files, device.random);
  const uploads = await openUploads(storage, folder, device.mediaStore(api, riderId));
  const prepare = createPreparer(folder, device);
  const preparing = createStore<number>(() => 0);
  const forms = createStore<readonly { media: readonly Media[] }[]>(() => []);

  function start(outbox: Outbox, drafts: readonly Draft[], online: OnlineStore): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function loose(names: readonly string[]): string[] {
      if (names.length === 0 || preparing.getState() > 0) return [];
      const held = filesOf([
        ...outbox.parcels.getState().flatMap((parcel) => outbox.mediaOf(parcel)),
        ...[...drafts.map((draft) => draft.getState()), ...forms.getState()].flatMap(
          ({ media }) => media,
        ),
      ]);
      return names.filter((name) => !held.includes(name));
    }

    async function tidy(): Promise<void> {
      try {
        await Promise.all(loose(folder.all()).map(folder.remove));
        for (const kept of loose(uploads.all())) await uploads.forget(kept);
      } catch (error) {
        if (!mayPass(error)) reportError(error);
      }
    }

    function tidySoon(): void {
      clearTimeout(timer);
      if (loose([...folder.all(), ...uploads.all()]).length === 0) return;
      timer = setTimeout(() => void tidy(), TIDY_AFTER_MS);
    }

    function noteRefusals(now: readonly Parcel[], before: readonly Parcel[]): void {
      now
        .filter((one) => one.failure && one.failure !== 'unreadable' && !before.includes(one))
        .forEach((one) => void uploads.noteRefusal(outbox.mediaOf(one)).catch(reportError));
    }

    tidySoon();
    const stops = [
      outbox.parcels.subscribe(noteRefusals),
      ...[outbox.parcels, ...drafts, forms, preparing, online].map((one) =>
        one.subscribe(tidySoon),
      ),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return {
    preparing,
    start,
    uriOf: folder.uriOf,
    upload: uploads.send,
    async add(picked, shape) {
      const prepared: Prepared = { media: [], refused: [] };
      preparing.setState((count) => count + picked.length);
      // One at a time: a decoded photo can take hundreds of megabytes.
      for (const file of picked) {
        const result = await prepare(file, shape);
        if (typeof result !== 'string') prepared.media.push(result);
        else prepared.refused.push({ kind: file.kind, name: file.name, problem: result });
      }
      preparing.setState((count) => count - picked.length);
      return prepared;
    },
    hold(media) {
      const form = { media };
      forms.setState((open) => [...open, form], true);
      return () => forms.setState((open) => open.filter((other) => other !== form), true);
    },
  };
}
