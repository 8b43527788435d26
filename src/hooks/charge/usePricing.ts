import type { Pricing } from './chargeQuote';
import { useFeeRates } from './useFeeRates';
import { usePaymentSettings } from './usePaymentSettings';

export interface PricingQuery {
  /** Undefined until both the rates and the settings have loaded. */
  pricing: Pricing | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export function usePricing(): PricingQuery {
  const rates = useFeeRates();
  const settings = usePaymentSettings();
  return {
    pricing: rates.data && settings.data && { rates: rates.data, settings: settings.data },
    error: rates.error ?? settings.error,
    refetch: () => Promise.all([rates.refetch(), settings.refetch()]),
  };
}
