import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Merchant } from '../../services/api/schema.generated';
import { merchantQuery } from '../../shared/query/merchantQuery';
import { useAppSelector } from '../../shared/redux/hooks';

export function useMerchantQuery(): UseQueryResult<Merchant> {
  const isSignedIn = useAppSelector(state => state.session.status === 'signedIn');
  return useQuery({ ...merchantQuery, enabled: isSignedIn });
}

/** Returns the signed-in merchant. The navigator mounts no signed-in screen before it is loaded. */
export function useMerchant(): Merchant {
  const { data: merchant } = useQuery(merchantQuery);
  if (merchant === undefined) {
    throw new Error('useMerchant must be called in a screen of a signed-in merchant');
  }
  return merchant;
}
