import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut());
}
