import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAccount } from '../../services/api/account';
import type { Account } from '../../services/api/schema.generated';

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: ['account'], queryFn: getAccount, meta: { isPersisted: true } });
}
