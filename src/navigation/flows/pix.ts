import { PixRecipientScreen } from '../../view/screens/pix/PixRecipientScreen';
import { PixScannerScreen } from '../../view/screens/pix/PixScannerScreen';
import { PixKeyConfirmationScreen } from '../../view/screens/pixKeys/PixKeyConfirmationScreen';
import { PixKeyContactScreen } from '../../view/screens/pixKeys/PixKeyContactScreen';
import { PixKeysScreen } from '../../view/screens/pixKeys/PixKeysScreen';
import { PixReceiveCodeScreen } from '../../view/screens/pixReceive/PixReceiveCodeScreen';
import { PixReceiveScreen } from '../../view/screens/pixReceive/PixReceiveScreen';

export const pixScreens = {
  PixRecipient: PixRecipientScreen,
  PixScanner: PixScannerScreen,
  PixReceive: PixReceiveScreen,
  PixReceiveCode: PixReceiveCodeScreen,
  PixKeys: PixKeysScreen,
  PixKeyContact: PixKeyContactScreen,
  PixKeyConfirmation: PixKeyConfirmationScreen,
};
