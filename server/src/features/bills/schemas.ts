import { z } from 'zod';
import { billDetailsSchema } from '../../ledger/destination';
import { outgoingRequestSchema, recipientSchema } from '../outgoing/schemas';

export const billLookupRequestSchema = z
  .object({ billCode: z.string().max(1024).describe('A barcode or a digitable line.') })
  .meta({ id: 'BillLookupRequest' });

export const billLookupSchema = billDetailsSchema
  .extend({
    lookupId: z.uuid(),
    beneficiary: recipientSchema,
    amountCents: z.int().nullable().describe("Today's total. Null when the payer chooses it."),
  })
  .meta({ id: 'BillLookup' });
export type BillLookup = z.infer<typeof billLookupSchema>;

export const billPaymentRequestSchema = outgoingRequestSchema
  .extend({ lookupId: z.uuid() })
  .meta({ id: 'BillPaymentRequest' });
export type BillPaymentRequest = z.infer<typeof billPaymentRequestSchema>;
