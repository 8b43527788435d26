import { BillCodeScreen } from '../../view/screens/bills/BillCodeScreen';
import { BillScannerScreen } from '../../view/screens/bills/BillScannerScreen';
import { OutgoingAmountScreen } from '../../view/screens/outgoing/OutgoingAmountScreen';
import { OutgoingReviewScreen } from '../../view/screens/outgoing/OutgoingReviewScreen';
import { OutgoingStatusScreen } from '../../view/screens/outgoing/OutgoingStatusScreen';
import { P2pRecipientScreen } from '../../view/screens/p2p/P2pRecipientScreen';
import { TedRecipientScreen } from '../../view/screens/ted/TedRecipientScreen';
import { TransferMethodScreen } from '../../view/screens/transfer/TransferMethodScreen';

export const outgoingScreens = {
  TransferMethod: TransferMethodScreen,
  P2pRecipient: P2pRecipientScreen,
  TedRecipient: TedRecipientScreen,
  BillCode: BillCodeScreen,
  BillScanner: BillScannerScreen,
  OutgoingAmount: OutgoingAmountScreen,
  OutgoingReview: OutgoingReviewScreen,
  OutgoingStatus: OutgoingStatusScreen,
};
