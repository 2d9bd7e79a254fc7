import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Rider } from '@/domain/rider/rider';
import { useSession } from '@/providers/contexts';

import { tieKeys } from './useTies';

export function useRiderSearch(prefix: string): UseQueryResult<readonly Rider[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: tieKeys.search(prefix),
    queryFn: () => api.social.search(prefix),
    enabled: prefix !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
