import { z } from 'zod';
import {
  MAX_HOLDER_NAME_LENGTH,
  normalizeAccountNumber,
  normalizeBranch,
} from '../../../../domain/bankAccounts';
import { normalizeTaxId } from '../../../../domain/pastedText';
import { parseTaxId } from '../../formats/taxId';
import { createTextSchema } from '../../http/validation';
import { accountTypeSchema } from '../../ledger/destination';
import { outgoingRequestSchema } from '../outgoing/schemas';
import { findBank } from './banks';

export const bankSchema = z
  .object({ code: z.string(), name: z.string(), isPopular: z.boolean() })
  .meta({ id: 'Bank' });

export const tedScheduleSchema = z
  .object({ scheduledFor: z.date().nullable().describe('Null while the TED window is open.') })
  .meta({ id: 'TedSchedule' });

export const tedRequestSchema = outgoingRequestSchema
  .extend({
    bankCode: z.string().refine(findBank, 'invalid_bank'),
    branch: z.string().transform(normalizeBranch).pipe(z.string('invalid_branch')),
    accountNumber: z
      .string()
      .transform(normalizeAccountNumber)
      .pipe(z.string('invalid_account_number'))
      .describe('With its check digit, which may be a letter: `12345-X`.'),
    accountType: accountTypeSchema,
    holderName: createTextSchema(MAX_HOLDER_NAME_LENGTH).min(1),
    holderTaxId: z
      .string()
      .overwrite(normalizeTaxId)
      .refine(taxId => parseTaxId(taxId).valid, 'invalid_holder_tax_id'),
  })
  .meta({ id: 'TedRequest' });
export type TedRequest = z.infer<typeof tedRequestSchema>;
