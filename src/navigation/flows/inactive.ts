import { useIsApplicationDeletable } from '../../hooks/security/useAccountDeletion';
import { DeleteApplicationScreen } from '../../view/screens/deletion/DeleteApplicationScreen';
import { StatusScreen } from '../../view/screens/status/StatusScreen';
import { renderStatusLayout } from '../StatusLayout';

export const inactiveScreens = {
  Status: { screen: StatusScreen, layout: renderStatusLayout },
  DeleteApplication: { if: useIsApplicationDeletable, screen: DeleteApplicationScreen },
};
