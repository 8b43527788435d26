import { ForgotCredentialsScreen } from '../../view/screens/recovery/ForgotCredentialsScreen';
import { RecoveryAlertScreen } from '../../view/screens/recovery/RecoveryAlertScreen';

export const recoveryScreens = {
  ForgotCredentials: ForgotCredentialsScreen,
  RecoveryAlert: RecoveryAlertScreen,
};
