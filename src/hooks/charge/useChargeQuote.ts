import { chargeDraftUpdated, type ChargeDraft } from '../../shared/redux/chargeDraftSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import {
  quoteCharge,
  quoteInstallmentOptions,
  type ChargeQuote,
  type Pricing,
} from './chargeQuote';

export interface DraftQuote {
  quote: ChargeQuote;
  installmentOptions: ChargeQuote[];
  updateDraft(changes: Partial<ChargeDraft>): void;
}

/** The live price of the charge draft. */
export function useChargeQuote(pricing: Pricing): DraftQuote {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.chargeDraft);
  return {
    quote: quoteCharge(draft, pricing),
    installmentOptions: quoteInstallmentOptions(draft, pricing),
    updateDraft: changes => dispatch(chargeDraftUpdated(changes)),
  };
}
