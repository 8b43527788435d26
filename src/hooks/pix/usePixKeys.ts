import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { confirmPixKey, createPixKey, deletePixKey, listPixKeys } from '../../services/api/pixKeys';
import type { AccountPixKey, PixKeyList, PixKeyRequest } from '../../services/api/schema.generated';

const QUERY_KEY = ['pixKeys'];

export function usePixKeys(): UseQueryResult<PixKeyList> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: listPixKeys, meta: { isPersisted: true } });
}

/** Also runs after a failure, since a request whose response was lost has changed the keys. */
function useRefreshPixKeys(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function useCreatePixKey(): UseMutationResult<AccountPixKey, Error, PixKeyRequest> {
  return useMutation({ mutationFn: createPixKey, onSettled: useRefreshPixKeys() });
}

export function useConfirmPixKey(pixKeyId: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (code: string) => confirmPixKey(pixKeyId, code),
    onSettled: useRefreshPixKeys(),
  });
}

export function useDeletePixKey(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: deletePixKey, onSettled: useRefreshPixKeys() });
}
