import type { BankAccount, OutgoingDraft } from '../outgoing/outgoingPayment';

export function toTedDraft(
  { bankCode, branch, accountNumber, accountType, holderName, holderTaxId }: BankAccount,
  bankName: string | null,
): OutgoingDraft {
  return {
    target: {
      type: 'ted',
      bankAccount: { bankCode, branch, accountNumber, accountType, holderName, holderTaxId },
    },
    recipient: { name: holderName, taxId: holderTaxId, bankName },
  };
}
