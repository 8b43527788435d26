import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { showToast } from '../../design-system';
import { listCardMachines } from '../../services/api/cardMachines';
import type { CardMachine } from '../../services/api/schema.generated';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

const QUERY_KEY = ['cardMachines'];

export function useCardMachines(): UseQueryResult<CardMachine[]> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: listCardMachines, meta: { isPersisted: true } });
}

/** Changes a machine, then shows `successMessage` and returns to the previous screen. */
export function useCardMachineAction<Request>(
  sendRequest: (request: Request) => Promise<unknown>,
  successMessage: string,
): AsyncAction<[Request]> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useAsyncAction(async (request: Request) => {
    try {
      await sendRequest(request);
    } finally {
      // A request that timed out may have taken effect too.
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    }
    showToast(successMessage);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
}
