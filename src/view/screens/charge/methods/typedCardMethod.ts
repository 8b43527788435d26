import type { ChargeMethod } from './ChargeMethod';
import { useStartingRateText } from './useStartingRateText';

export const typedCardMethod: ChargeMethod = {
  id: 'typed',
  section: 'remote',
  useSubtitle: ({ rates }) => useStartingRateText(rates, 'typed'),
  getNextRoute: quote => ({ name: 'TypedCard', params: { quote } }),
};
