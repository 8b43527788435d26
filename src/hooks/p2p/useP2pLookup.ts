import { lookUpP2pRecipients } from '../../services/api/p2p';
import type { P2pRecipient } from '../../services/api/schema.generated';
import type { OutgoingDraft } from '../outgoing/outgoingPayment';
import { useLookup, type Lookup } from '../outgoing/useLookup';
import { useStartOutgoingFlow } from '../outgoing/useStartOutgoingFlow';

export function toP2pDraft({
  accountId,
  name,
  tradeName,
  maskedTaxId,
}: P2pRecipient): OutgoingDraft {
  return {
    target: { type: 'p2p', accountId, tradeName },
    recipient: { name, taxId: maskedTaxId, bankName: 'Tilim' },
  };
}

/** Looks up a phone or tax ID, and continues to the amount unless several accounts match. */
export function useP2pLookup(): Lookup<string, P2pRecipient[]> {
  const startOutgoingFlow = useStartOutgoingFlow();
  return useLookup(lookUpP2pRecipients, ([firstRecipient, secondRecipient]) => {
    if (firstRecipient && !secondRecipient) {
      startOutgoingFlow(toP2pDraft(firstRecipient));
    }
  });
}
