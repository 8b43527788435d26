import { PixRecipientScreen } from '../../view/screens/pix/PixRecipientScreen';

export const pixScreens = {
  PixRecipient: PixRecipientScreen,
};
