import { useTranslation } from 'react-i18next';

import { useRider } from '@/lib/hooks/useRiders';

/** Null stands for a rider who has deleted their account. */
export function useRiderName(riderId: string | null): string {
  const { t } = useTranslation('social');
  return useRider(riderId).data?.displayName ?? t(riderId ? 'unknownRider' : 'deletedRider');
}
