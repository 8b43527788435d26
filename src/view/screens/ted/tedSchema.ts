import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  ACCOUNT_TYPES,
  normalizeAccountNumber,
  normalizeBranch,
} from '../../../../domain/bankAccounts';
import { normalizePastedText } from '../../../../domain/pastedText';
import type { BankAccount } from '../../../hooks/outgoing/outgoingPayment';
import { createTaxIdRule } from '../../elements/form/fieldRules';

export function createTedSchema(t: TFunction): z.ZodType<BankAccount, BankAccount> {
  return z.object({
    bankCode: z.string().min(1, t('errors.invalid_bank')),
    branch: z
      .string()
      .transform(normalizeBranch)
      .pipe(z.string(t('errors.invalid_branch'))),
    accountNumber: z
      .string()
      .transform(normalizeAccountNumber)
      .pipe(z.string(t('errors.invalid_account_number'))),
    accountType: z.enum(ACCOUNT_TYPES),
    holderName: z.string().overwrite(normalizePastedText).min(1, t('ted.missingHolderName')),
    holderTaxId: createTaxIdRule(t),
  });
}
