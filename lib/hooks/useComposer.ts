import { useStore } from 'zustand';

import type { Ride } from '@/domain/ride/ride';
import type { Route } from '@/domain/routes/route';
import { trackOf } from '@/domain/routes/track';
import type { Attachment, PostDraft } from '@/lib/services/feed/postDraft';
import { useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';

export function attachmentOf(thing: Ride | Route): Attachment {
  return 'track' in thing
    ? { source: { kind: 'route', id: thing.id }, track: thing.track, routeName: thing.name }
    : { source: { kind: 'ride', id: thing.id }, track: trackOf(thing), routeName: null };
}

export function usePostDraft(): [PostDraft, (change: Partial<PostDraft>) => void] {
  const { draft } = useSession().composer;
  return [useStore(draft), draft.setState];
}

export function useAttach(): (thing: Ride | Route) => Promise<boolean> {
  const { composer, hiddenEnds } = useSession();
  const attempt = useAttempt();
  return (thing) => {
    const attached = attachmentOf(thing);
    return attempt(
      hiddenEnds.cover(attached.track).then(() => composer.draft.setState({ attached })),
    );
  };
}
