import { StatusScreen } from '../../view/screens/status/StatusScreen';

export const inactiveScreens = {
  Status: StatusScreen,
};
