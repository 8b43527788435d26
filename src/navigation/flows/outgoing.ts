import { OutgoingAmountScreen } from '../../view/screens/outgoing/OutgoingAmountScreen';
import { OutgoingReviewScreen } from '../../view/screens/outgoing/OutgoingReviewScreen';
import { OutgoingStatusScreen } from '../../view/screens/outgoing/OutgoingStatusScreen';

export const outgoingScreens = {
  OutgoingAmount: OutgoingAmountScreen,
  OutgoingReview: OutgoingReviewScreen,
  OutgoingStatus: OutgoingStatusScreen,
};
