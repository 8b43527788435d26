import { z } from 'zod';
import { pixKeySchema } from '../ledger/destination';
import { accountHolderSchema, externalTextSchema } from './accountHolder';
import type { ProcessorClient } from './client';

const dynamicCodeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['paid', 'expired']) }),
  z.object({
    status: z.literal('payable'),
    /** Set when the processor issued the code for a Tilim sale. */
    merchantId: z.uuid().nullable(),
    recipient: accountHolderSchema,
    pixKey: pixKeySchema,
    txid: z.string(),
    amountCents: z.int().positive().nullable(),
    description: externalTextSchema.nullable(),
  }),
]);
export type DynamicCode = z.infer<typeof dynamicCodeSchema>;

export interface DynamicCodeRequest {
  reference: string;
  merchantId: string;
  url: string;
}

/** The data of a `pix.received` event. */
export const incomingPixSchema = z.object({
  endToEndId: z.string().length(32),
  pixKey: pixKeySchema,
  txid: externalTextSchema.nullable(),
  amountCents: z.int().positive(),
  description: externalTextSchema.nullable(),
  payer: accountHolderSchema,
});
export type IncomingPix = z.infer<typeof incomingPixSchema>;

/** Returns null when no charge is behind `url`. Only the processor fetches it. */
export function resolveDynamicCode(
  processor: ProcessorClient,
  request: DynamicCodeRequest,
): Promise<DynamicCode | null> {
  return processor.sendRequest('/pix-codes/lookup', request, dynamicCodeSchema.nullable());
}
