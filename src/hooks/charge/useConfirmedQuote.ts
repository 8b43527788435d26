import { useEffect, useState } from 'react';
import { hasErrorCode } from '../../services/api/ApiError';
import { quoteCharge, type ChargeQuote } from './chargeQuote';
import { useFeeRates } from './useFeeRates';
import { usePaymentSettings } from './usePaymentSettings';

/**
 * Holds the quote that the merchant confirmed, so that a background refetch never changes the total
 * unnoticed. It is priced again only when `submissionError` is `buyer_total_changed`.
 */
export function useConfirmedQuote(
  initialQuote: ChargeQuote,
  submissionError: Error | null,
): ChargeQuote {
  const [quote, setQuote] = useState(initialQuote);
  const { refetch: refetchRates } = useFeeRates();
  const { data: settings } = usePaymentSettings();

  useEffect(() => {
    async function refreshQuote(): Promise<void> {
      const { data: rates } = await refetchRates();
      if (rates && settings) {
        setQuote(staleQuote => quoteCharge(staleQuote, { rates, settings }));
      }
    }

    if (hasErrorCode(submissionError, 'buyer_total_changed')) {
      refreshQuote();
    }
  }, [submissionError, refetchRates, settings]);

  return quote;
}
