import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CallableInput, CallableOutputs } from '@/domain/callables';
import { useSession } from '@/providers/contexts';

export type RankingTable = CallableInput<'readRanking'>;

export const rankingKeys = {
  root: ['ranking'] as const,
  table: (table: RankingTable) => [...rankingKeys.root, table] as const,
};

export function useRanking(table: RankingTable): UseQueryResult<CallableOutputs['readRanking']> {
  const { api } = useSession();
  return useQuery({
    queryKey: rankingKeys.table(table),
    queryFn: () => api.ranking.readRanking(table),
  });
}
