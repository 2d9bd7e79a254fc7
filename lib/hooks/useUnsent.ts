import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Content, ofKind, type Parcel, type ParcelKind } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';

/** Oldest first. Renders again only when these very parcels change. */
export function useUnsent<Kind extends ParcelKind>(
  kind: Kind,
  isWanted: (parcel: Parcel<Kind>) => boolean = () => true,
): Parcel<Kind>[] {
  const select = useShallow((parcels: readonly Parcel[]) => ofKind(parcels, kind).filter(isWanted));
  return useStore(useSession().outbox.parcels, select);
}

/** Puts something in the outbox. Tells the rider if the phone cannot keep it, and whether it could. */
export function useSend(): <Kind extends ParcelKind>(
  subject: string,
  kind: Kind,
  content: Content<Kind>,
) => Promise<boolean> {
  const { outbox } = useSession();
  const attempt = useAttempt();
  return (subject, kind, content) => attempt(outbox.post(subject, kind, content));
}
