import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { lookUpPixRecipients } from '../../services/api/pix';
import type { PixLookup, PixLookupRequest } from '../../services/api/schema.generated';
import type { OutgoingDraft } from '../outgoing/outgoingPayment';

export function usePixLookup(): UseMutationResult<PixLookup[], Error, PixLookupRequest> {
  return useMutation({ mutationFn: lookUpPixRecipients });
}

export function toPixDraft({ lookupId, pixKey, recipient }: PixLookup): OutgoingDraft {
  return {
    target: { type: 'pix', lookupId, pixKey },
    recipient: { name: recipient.name, taxId: recipient.maskedTaxId, bankName: recipient.bankName },
  };
}
