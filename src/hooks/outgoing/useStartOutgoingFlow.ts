import { useNavigation } from '@react-navigation/native';
import type { OutgoingDraft } from './outgoingPayment';

type StartOutgoingFlow = (draft: OutgoingDraft, fixedAmountCents?: number | null) => void;

/** Returns the function with which a recipient screen continues. A fixed amount skips the keypad. */
export function useStartOutgoingFlow(): StartOutgoingFlow {
  const navigation = useNavigation();
  return (draft, fixedAmountCents) => {
    if (fixedAmountCents) {
      navigation.navigate('OutgoingReview', {
        payment: { ...draft, amountCents: fixedAmountCents },
      });
    } else {
      navigation.navigate('OutgoingAmount', { draft });
    }
  };
}
