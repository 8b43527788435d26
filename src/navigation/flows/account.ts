import { MovementReceiptScreen } from '../../view/screens/receipt/MovementReceiptScreen';

export const accountScreens = {
  MovementReceipt: MovementReceiptScreen,
};
