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
  /** Keeps the method, and starts from an empty amount. */
  startNewSale(): void;
  /** Keeps the method and the terms. */
  repeatCharge(): void;
}

/** Both actions open the method list when the sale's method is no longer available. */
export function useRestartCharge(sale: Sale): ChargeRestart {
  const dispatch = useAppDispatch();
  const replaceFlow = useReplaceFlow();
  const { pricing, error } = usePricing();
  const methods = useAvailableMethods();
  const method = methods?.find(({ id }) => id === sale.method);

  function startNewSale(): void {
    if (!pricing || !method) {
      replaceFlow(METHOD_ROUTE);
      return;
    }
    const feePassThrough = pricing.settings.feePassThroughDefault;
    dispatch(chargeDraftStarted({ method: sale.method, feePassThrough }));
    replaceFlow(METHOD_ROUTE, AMOUNT_ROUTE);
  }

  function repeatCharge(): void {
    if (!pricing || !method) {
      replaceFlow(METHOD_ROUTE);
      return;
    }
    const draft = getSaleDraft(sale);
    const quote = quoteCharge(draft, pricing);
    // A price that has changed since the first attempt stops at the preview.
    const isUnchanged = !quote.violation && quote.buyerTotalCents === sale.buyerTotalCents;
    const nextRoutes = isUnchanged && 'getNextRoute' in method ? [method.getNextRoute(quote)] : [];
    dispatch(chargeDraftStarted(draft));
    replaceFlow(METHOD_ROUTE, AMOUNT_ROUTE, ...nextRoutes);
  }

  return { isLoading: !error && !(pricing && methods), startNewSale, repeatCharge };
}
