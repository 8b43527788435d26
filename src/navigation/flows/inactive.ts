import { useIsApplicationDeletable } from '../../hooks/security/useAccountDeletion';
import { DeleteApplicationScreen } from '../../view/screens/deletion/DeleteApplicationScreen';
import { StatusScreen } from '../../view/screens/status/StatusScreen';

export const inactiveScreens = {
  Status: StatusScreen,
  DeleteApplication: { if: useIsApplicationDeletable, screen: DeleteApplicationScreen },
};
