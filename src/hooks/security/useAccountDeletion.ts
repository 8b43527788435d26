import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { DeletionBlockerList } from '../../services/api/schema.generated';
import {
  deleteAccount,
  deleteApplication,
  listDeletionBlockers,
} from '../../services/api/security';
import { merchantQuery } from '../../shared/query/merchantQuery';
import { useAppDispatch } from '../../shared/redux/hooks';
import { endSession } from '../../shared/redux/sessionThunks';
import { useMerchantQuery } from '../session/useMerchant';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

const BLOCKERS_QUERY_KEY = ['deletionBlockers'];

export function useDeletionBlockers(): UseQueryResult<DeletionBlockerList> {
  // An earlier answer is never shown: the user has usually left to remove a blocker.
  return useQuery({ queryKey: BLOCKERS_QUERY_KEY, queryFn: listDeletionBlockers, gcTime: 0 });
}

export function useDeleteAccount(): AsyncAction<[pin: string]> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();

  return useAsyncAction(async pin => {
    try {
      await deleteAccount({ pin });
    } catch (error) {
      // Money may have arrived since the blockers were listed. After a lost response, the 401
      // that answers this refetch reports the deletion.
      queryClient.invalidateQueries({ queryKey: BLOCKERS_QUERY_KEY });
      throw error;
    }
    await dispatch(endSession('deleted'));
  });
}

export function useIsApplicationDeletable(): boolean {
  const status = useMerchantQuery().data?.status;
  return status === 'draft' || status === 'pending_review' || status === 'rejected';
}

export function useDeleteApplication(): AsyncAction<[password: string]> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();

  return useAsyncAction(async password => {
    try {
      await deleteApplication({ password });
    } catch (error) {
      // The application may have been approved, or deleted with the response lost.
      queryClient.invalidateQueries({ queryKey: merchantQuery.queryKey });
      throw error;
    }
    await dispatch(endSession('deleted'));
  });
}
