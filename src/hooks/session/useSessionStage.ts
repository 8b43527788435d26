import { useAppSelector } from '../../shared/redux/hooks';
import { useMerchantQuery } from './useMerchant';

/** Decides which screens exist. `loading` is a session whose merchant is not cached yet. */
export type SessionStage = 'signedOut' | 'loading' | 'inactive' | 'pinMissing' | 'active';

export function useSessionStage(): SessionStage {
  const sessionStatus = useAppSelector(state => state.session.status);
  const { data: merchant } = useMerchantQuery();
  if (sessionStatus !== 'signedIn') {
    return 'signedOut';
  }
  if (merchant === undefined) {
    return 'loading';
  }
  if (merchant.status !== 'active') {
    return 'inactive';
  }
  return merchant.hasPin ? 'active' : 'pinMissing';
}
