import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOnline } from '@/lib/hooks/useOnline';
import type { Parcel } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

/** How far a parcel has got, in words and from 0 to 1. Null without a parcel. */
export function useSendingStatus(
  parcel: Parcel | undefined,
): { text: string; share: number } | null {
  const { t } = useTranslation();
  const online = useOnline();
  const share = useStore(useSession().outbox.progress, (all) => all[parcel?.subject ?? '']) ?? 0;
  if (!parcel) return null;
  if (parcel.failure || !online) {
    return { text: t(parcel.failure ? 'sending.failed' : 'sending.waiting'), share: 0 };
  }
  const percent = Math.floor(share * 100);
  return {
    text: t(share > 0 && share < 1 ? 'sending.uploading' : 'sending.underWay', { percent }),
    share,
  };
}
