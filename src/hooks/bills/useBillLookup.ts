import { lookUpBill } from '../../services/api/bills';
import type { BillLookup } from '../../services/api/schema.generated';
import type { OutgoingDraft } from '../outgoing/outgoingPayment';
import { useLookup, type Lookup } from '../outgoing/useLookup';
import { useStartOutgoingFlow } from '../outgoing/useStartOutgoingFlow';

function toBillDraft(bill: BillLookup): OutgoingDraft {
  const { name, maskedTaxId, bankName } = bill.beneficiary;
  return { target: { type: 'bill', bill }, recipient: { name, taxId: maskedTaxId, bankName } };
}

/** Looks up a barcode or digitable line, and continues to the payment of its bill. */
export function useBillLookup(): Lookup<string, BillLookup> {
  const startOutgoingFlow = useStartOutgoingFlow();
  return useLookup(lookUpBill, bill => startOutgoingFlow(toBillDraft(bill), bill.amountCents));
}
