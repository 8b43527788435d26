import { quoteCharge } from '../../../../hooks/charge/chargeQuote';
import { usePricing } from '../../../../hooks/charge/usePricing';
import { useReplaceFlow, type RootRoute } from '../../../../hooks/useReplaceFlow';
import type { Sale } from '../../../../services/api/schema.generated';
import { chargeDraftStarted, type ChargeDraft } from '../../../../shared/redux/chargeDraftSlice';
import { useAppDispatch } from '../../../../shared/redux/hooks';
import { useAvailableMethods } from '../methods/useAvailableMethods';

const METHOD_ROUTE: RootRoute = { name: 'ChargeMethod', params: undefined };
const AMOUNT_ROUTE: RootRoute = { name: 'ChargeAmount', params: undefined };

function getSaleDraft(sale: Sale): ChargeDraft {
  const { method, cardFunding, grossCents, installments, feePassThrough } = sale;
  const description = sale.description ?? '';
  return { method, cardFunding, grossCents, installments, feePassThrough, description };
}

/**
 * Returns a function that starts the next charge with the method of `sale`: with the same terms if
 * it was declined, and with an empty amount otherwise.
 */
export function useRestartCharge(sale: Sale): () => void {
  const dispatch = useAppDispatch();
  const replaceFlow = useReplaceFlow();
  const { pricing } = usePricing();
  const method = useAvailableMethods()?.find(({ id }) => id === sale.method);

  return () => {
    if (!pricing || !method) {
      replaceFlow(METHOD_ROUTE);
      return;
    }
    if (sale.status === 'declined') {
      const draft = getSaleDraft(sale);
      const quote = quoteCharge(draft, pricing);
      const isUnchanged = !quote.violation && quote.buyerTotalCents === sale.buyerTotalCents;
      dispatch(chargeDraftStarted(draft));
      // A price that has changed since the decline stops at the preview.
      replaceFlow(METHOD_ROUTE, AMOUNT_ROUTE, ...(isUnchanged ? [method.getNextRoute(quote)] : []));
      return;
    }
    const feePassThrough = pricing.settings.feePassThroughDefault;
    dispatch(chargeDraftStarted({ method: sale.method, feePassThrough }));
    replaceFlow(METHOD_ROUTE, AMOUNT_ROUTE);
  };
}
