import type { PasswordChangeRequest } from '../../services/api/schema.generated';
import { changePassword } from '../../services/api/security';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useCredentialChange } from './useCredentialChange';

export function useChangePassword(onChanged: () => void): AsyncAction<[PasswordChangeRequest]> {
  const sendChange = useCredentialChange((currentPassword, newPassword) =>
    changePassword({ currentPassword, newPassword }),
  );
  return useAsyncAction(async request => {
    await sendChange(request.currentPassword, request.newPassword);
    onChanged();
  });
}
