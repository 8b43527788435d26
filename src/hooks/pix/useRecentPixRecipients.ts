import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listRecentPixRecipients } from '../../services/api/pix';
import type { PixRecipient } from '../../services/api/schema.generated';

export function useRecentPixRecipients(): UseQueryResult<PixRecipient[]> {
  return useQuery({ queryKey: ['pixRecipients'], queryFn: listRecentPixRecipients });
}
