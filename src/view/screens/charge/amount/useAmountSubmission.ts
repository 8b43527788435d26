import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ChargeQuote } from '../../../../hooks/charge/chargeQuote';
import { openChargeOperation } from '../../../../hooks/charge/openChargeOperation';
import { useSubmitPayment } from '../../../../hooks/payments/useSubmitPayment';
import type { AsyncAction } from '../../../../hooks/useAsyncAction';
import { hasErrorCode } from '../../../../services/api/ApiError';
import type { ChargeMethod } from '../methods/ChargeMethod';

export type AmountSubmission = AsyncAction<[ChargeMethod, ChargeQuote]>;

/** Creates the charge of a method that needs nothing more, or opens the method's next screen. */
export function useAmountSubmission(): AmountSubmission {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const submission = useSubmitPayment(openChargeOperation);
  const { error } = submission;

  useEffect(() => {
    if (hasErrorCode(error, 'buyer_total_changed', 'method_disabled', 'installments_not_allowed')) {
      queryClient.invalidateQueries();
    }
  }, [error, queryClient]);

  async function run(method: ChargeMethod, quote: ChargeQuote): Promise<void> {
    if ('getTerms' in method) {
      await submission.run({ ...quote, terms: method.getTerms(quote) }, undefined);
      return;
    }
    const { name, params } = method.getNextRoute(quote);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return { ...submission, run };
}
