import { DeleteAccountScreen } from '../../view/screens/deletion/DeleteAccountScreen';
import { MerchantDetailsScreen } from '../../view/screens/profile/MerchantDetailsScreen';
import { ProfileScreen } from '../../view/screens/profile/ProfileScreen';
import { ChangePasswordScreen } from '../../view/screens/security/ChangePasswordScreen';
import { ChangePinScreen } from '../../view/screens/security/ChangePinScreen';
import { DevicesScreen } from '../../view/screens/security/DevicesScreen';

export const profileScreens = {
  Profile: ProfileScreen,
  MerchantDetails: MerchantDetailsScreen,
  ChangePin: ChangePinScreen,
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
  DeleteAccount: DeleteAccountScreen,
};
