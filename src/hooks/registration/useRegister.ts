import { registerMerchant } from '../../services/api/registration';
import type { RegistrationRequest } from '../../services/api/schema.generated';
import { useAppDispatch } from '../../shared/redux/hooks';
import { startSession } from '../../shared/redux/sessionThunks';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDeviceServices } from '../useDeviceServices';

export function useRegister(): AsyncAction<[RegistrationRequest]> {
  const dispatch = useAppDispatch();
  const { deviceName } = useDeviceServices().info;
  return useAsyncAction(async request => {
    const { token } = await registerMerchant({ ...request, deviceName });
    await dispatch(startSession(token));
  });
}
