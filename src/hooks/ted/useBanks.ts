import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Bank } from '../../services/api/schema.generated';
import { listBanks } from '../../services/api/ted';

export function useBanks(): UseQueryResult<Bank[]> {
  return useQuery({ queryKey: ['banks'], queryFn: listBanks, staleTime: 'static' });
}
