import { queryOptions } from '@tanstack/react-query';
import { getMerchant } from '../../services/api/merchant';

export const merchantQuery = queryOptions({
  queryKey: ['merchant'],
  queryFn: getMerchant,
  // Most screens read the merchant; opening one is no reason to request it again.
  refetchOnMount: false,
  meta: { isPersisted: true },
});
