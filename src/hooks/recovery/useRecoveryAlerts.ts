import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../design-system';
import { cancelRecovery, listOpenRecoveries } from '../../services/api/recovery';
import type { OpenRecovery } from '../../services/api/schema.generated';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useOwnRecovery } from './useOwnRecovery';

const QUERY_KEY = ['recovery', 'open'];

/** The open requests that other phones made for the signed-in merchant's account. */
export function useRecoveryAlerts(): UseQueryResult<OpenRecovery[]> {
  const { data: ownRecovery, isPending } = useOwnRecovery();
  const ownId = ownRecovery?.status === 'expired' ? undefined : ownRecovery?.id;
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: listOpenRecoveries,
    enabled: !isPending,
    select: ({ items }) => items.filter(recovery => recovery.id !== ownId),
  });
}

export function useCancelRecovery(recoveryId: string): AsyncAction<[]> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useAsyncAction(async () => {
    await cancelRecovery(recoveryId);
    showToast(t('recovery.alert.canceled'));
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  });
}
