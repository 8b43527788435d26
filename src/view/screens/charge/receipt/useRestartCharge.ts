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

interface ChargeRestart {
  isLoading: boolean;
  /** Keeps the method. A declined sale keeps its terms too; any other starts from an empty amount. */
  restartCharge(): void;
}

export function useRestartCharge(sale: Sale): ChargeRestart {
  const dispatch = useAppDispatch();
  const replaceFlow = useReplaceFlow();
  const { pricing, error } = usePricing();
  const methods = useAvailableMethods();

  function restartCharge(): void {
    const method = methods?.find(({ id }) => id === sale.method);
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
  }

  return { isLoading: !error && !(pricing && methods), restartCharge };
}
