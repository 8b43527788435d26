import { z } from 'zod';
import type { IsoDate } from '../../../domain/isoDate';
import { accountHolderSchema } from './accountHolder';
import type { ProcessorClient } from './client';

const registeredBillSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['paid', 'expired']) }),
  z.object({
    status: z.literal('payable'),
    beneficiary: accountHolderSchema,
    dueDate: z.iso.date().nullable(),
    faceAmountCents: z.int().positive().nullable(),
    interestCents: z.int().nonnegative(),
    discountCents: z.int().nonnegative(),
  }),
]);
export type RegisteredBill = z.infer<typeof registeredBillSchema>;

export interface BillQuery {
  reference: string;
  merchantId: string;
  barcode: string;
  /** The date for which interest and discount are calculated. */
  paymentDate: IsoDate;
}

/** Returns null when the bill is not registered. */
export function findBill(
  processor: ProcessorClient,
  query: BillQuery,
): Promise<RegisteredBill | null> {
  return processor.sendRequest('/bills/lookup', query, registeredBillSchema.nullable());
}
