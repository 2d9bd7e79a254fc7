import { createStore, type StoreApi } from 'zustand/vanilla';

import { type PostAudience, saysNothing } from '@/domain/feed/post';
import type { Media } from '@/domain/media/media';
import type { TrackSource } from '@/domain/routes/route';
import type { Track } from '@/domain/routes/track';
import type { Randomness } from '@/lib/ports/Randomness';

import type { Outbox } from '../outbox/outbox';
import { SUBJECT } from '../outbox/parcel';
import { openKeptStore } from '../storage/keptStore';
import type { RiderStorage } from '../storage/riderStorage';

/** A ride or route as its holder has it. The server makes the shared line from `source`. */
export interface Attachment {
  readonly source: TrackSource;
  readonly track: Track;
  readonly routeName: string | null;
}

export interface PostDraft {
  /** Made with the draft, so that a kill while posting cannot make two posts of it. */
  readonly id: string;
  readonly text: string;
  readonly media: readonly Media[];
  readonly attached: Attachment | null;
  readonly audience: PostAudience;
}

export interface Composer {
  readonly draft: StoreApi<PostDraft>;
  /** The id of the last post since the app started. */
  readonly posted: StoreApi<string | null>;
  /** Hands the draft to the outbox. The next one starts empty, with the same audience. */
  send(): Promise<void>;
}

export const EMPTY_DRAFT = { text: '', media: [], attached: null } as const;

export const isEmptyDraft = (draft: PostDraft): boolean =>
  saysNothing({ ...draft, track: draft.attached });

export async function openComposer(
  storage: RiderStorage,
  outbox: Outbox,
  random: Randomness,
): Promise<Composer> {
  const blank = () => ({ ...EMPTY_DRAFT, id: random.id() });
  const draft = await openKeptStore<PostDraft>(storage, 'postDraft', {
    ...blank(),
    audience: 'everyone',
  });
  const subject = (): string => SUBJECT.post(draft.getState().id);
  if (outbox.parcels.getState().some((parcel) => parcel.subject === subject())) {
    draft.setState(blank());
  }

  const posted = createStore<string | null>(() => null);
  let sending: Promise<void> | null = null;

  async function send(): Promise<void> {
    const post = draft.getState();
    if (isEmptyDraft(post)) return;
    await outbox.post(subject(), 'post', post);
    posted.setState(post.id);
    draft.setState(blank());
  }

  // A second tap joins the first.
  return { draft, posted, send: () => (sending ??= send().finally(() => (sending = null))) };
}
