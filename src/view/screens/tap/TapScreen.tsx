import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ChargeQuote } from '../../../hooks/charge/chargeQuote';
import { useConfirmedQuote } from '../../../hooks/charge/useConfirmedQuote';
import { useSubmitPayment } from '../../../hooks/payments/useSubmitPayment';
import { tapChargeOperation } from '../../../hooks/tap/tapChargeOperation';
import { CardReaderView } from './CardReaderView';

export function TapScreen({ route }: StaticScreenProps<{ quote: ChargeQuote }>): ReactElement {
  const navigation = useNavigation();
  const submission = useSubmitPayment(tapChargeOperation);
  const quote = useConfirmedQuote(route.params.quote, submission.error);

  return (
    <CardReaderView
      quote={quote}
      refusal={submission.error}
      onCardRead={card => submission.run(quote, card)}
      onClose={() => navigation.goBack()}
    />
  );
}
