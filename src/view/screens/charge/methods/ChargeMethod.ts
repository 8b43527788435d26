import type { SaleMethod } from '../../../../../domain/saleMethods';
import type { ChargeQuote, Pricing } from '../../../../hooks/charge/chargeQuote';
import type { OpenChargeTerms } from '../../../../hooks/charge/openChargeOperation';
import type { RootRoute } from '../../../../hooks/useReplaceFlow';
import type { DeviceServices } from '../../../../services/device/types';

export const CHARGE_SECTIONS = ['inPerson', 'remote'] as const;

interface MethodListing {
  id: SaleMethod;
  section: (typeof CHARGE_SECTIONS)[number];
  /** A hook, so that a subtitle can read a query of its own. */
  useSubtitle(pricing: Pricing): string | undefined;
  /** Omitted for a method that every phone supports. */
  isSupported?(deviceServices: DeviceServices): Promise<boolean>;
}

interface MethodWithScreen extends MethodListing {
  /** The screen after the amount. A declined sale is retried there too. */
  getNextRoute(quote: ChargeQuote): RootRoute;
}

interface MethodWithoutScreen extends MethodListing {
  /** Completes the request that the amount screen sends. */
  getTerms(quote: ChargeQuote): OpenChargeTerms;
}

/** One way to get paid. Its name and icon are those of its sales. */
export type ChargeMethod = MethodWithScreen | MethodWithoutScreen;
