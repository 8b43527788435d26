import { ProfileScreen } from '../../view/screens/profile/ProfileScreen';

export const profileScreens = {
  Profile: ProfileScreen,
};
