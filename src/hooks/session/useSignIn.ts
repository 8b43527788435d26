import { requestToken } from '../../services/api/auth';
import { useAppDispatch } from '../../shared/redux/hooks';
import { startSession } from '../../shared/redux/sessionThunks';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDeviceServices } from '../useDeviceServices';

export interface Credentials {
  email: string;
  password: string;
}

export function useSignIn(): AsyncAction<[Credentials]> {
  const dispatch = useAppDispatch();
  const { deviceName } = useDeviceServices().info;
  return useAsyncAction(async credentials => {
    const { token } = await requestToken({ ...credentials, deviceName });
    await dispatch(startSession(token));
  });
}
