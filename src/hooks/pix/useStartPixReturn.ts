import { useTranslation } from 'react-i18next';
import type { Movement, Sale } from '../../services/api/schema.generated';
import type { OutgoingDraft } from '../outgoing/outgoingPayment';
import { useStartOutgoingFlow } from '../outgoing/useStartOutgoingFlow';

function toSaleReturnDraft({ id, charge }: Sale, defaultName: string): OutgoingDraft {
  return {
    target: { type: 'pixReturn', source: { type: 'sale', id } },
    recipient: { name: charge?.payerName ?? defaultName, taxId: null, bankName: null },
  };
}

function toMovementReturnDraft(movement: Movement, defaultName: string): OutgoingDraft {
  return {
    target: { type: 'pixReturn', source: { type: 'movement', id: movement.id } },
    recipient: {
      name: movement.counterpartyName ?? defaultName,
      taxId: movement.counterpartyDoc,
      bankName: movement.counterpartyBank,
    },
  };
}

/** Returns the function that opens the review of a Pix sale's or `pix_in` movement's return. */
export function useStartPixReturn(): (receivedPix: Sale | Movement) => void {
  const { t } = useTranslation();
  const startOutgoingFlow = useStartOutgoingFlow();
  const defaultName = t('pix.return.payer');

  return receivedPix => {
    if ('buyerTotalCents' in receivedPix) {
      startOutgoingFlow(toSaleReturnDraft(receivedPix, defaultName), receivedPix.buyerTotalCents);
    } else {
      startOutgoingFlow(toMovementReturnDraft(receivedPix, defaultName), receivedPix.amountCents);
    }
  };
}
