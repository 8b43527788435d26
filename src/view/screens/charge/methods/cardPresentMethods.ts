import { useCardMachineSummary } from '../../cardMachines/useCardMachineSummary';
import type { ChargeMethod } from './ChargeMethod';
import { useStartingRateText } from './useStartingRateText';

export const CARD_PRESENT_METHODS: ChargeMethod[] = [
  {
    id: 'tap',
    section: 'inPerson',
    useSubtitle: ({ rates }) => useStartingRateText(rates, 'tap'),
    isSupported: ({ nfc }) => nfc.isSupported(),
    getNextRoute: quote => ({ name: 'Tap', params: { quote } }),
  },
  {
    id: 'machine',
    section: 'inPerson',
    useSubtitle({ rates }) {
      const rateText = useStartingRateText(rates, 'machine');
      return useCardMachineSummary() ?? rateText;
    },
    getNextRoute: quote => ({ name: 'MachineCharge', params: { quote } }),
  },
];
