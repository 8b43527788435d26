import { ApiError } from '../../services/api/ApiError';
import { lookUpPixRecipients } from '../../services/api/pix';
import type { PixLookup } from '../../services/api/schema.generated';
import type { OutgoingDraft } from '../outgoing/outgoingPayment';
import { useLookup, type Lookup } from '../outgoing/useLookup';
import { useStartOutgoingFlow } from '../outgoing/useStartOutgoingFlow';

export function toPixDraft({ lookupId, pixKey, recipient, description }: PixLookup): OutgoingDraft {
  return {
    target: { type: 'pix', lookupId, pixKey, codeDescription: description },
    recipient: { name: recipient.name, taxId: recipient.maskedTaxId, bankName: recipient.bankName },
  };
}

/** Looks up a key that was paid before. Its type tells a CPF from a phone with the same digits. */
export async function lookUpKnownPixKey({ type, value }: PixLookup['pixKey']): Promise<PixLookup> {
  const lookups = await lookUpPixRecipients(value);
  const lookup = lookups.find(({ pixKey }) => pixKey.type === type);
  if (!lookup) {
    throw new ApiError('recipient_not_found');
  }
  return lookup;
}

export function useStartPix(): (lookup: PixLookup) => void {
  const startOutgoingFlow = useStartOutgoingFlow();
  return lookup => startOutgoingFlow(toPixDraft(lookup), lookup.amountCents);
}

/** Looks up a key or code, and continues to the payment unless the text is two keys. */
export function usePixLookup(): Lookup<string, PixLookup[]> {
  const startPix = useStartPix();
  return useLookup(lookUpPixRecipients, ([firstLookup, secondLookup]) => {
    if (firstLookup && !secondLookup) {
      startPix(firstLookup);
    }
  });
}
