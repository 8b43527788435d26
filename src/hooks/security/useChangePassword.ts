import type { PasswordChangeRequest } from '../../services/api/schema.generated';
import { changePassword } from '../../services/api/security';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

export function useChangePassword(onChanged: () => void): AsyncAction<[PasswordChangeRequest]> {
  return useAsyncAction(async request => {
    await changePassword(request);
    onChanged();
  });
}
