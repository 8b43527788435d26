import { z } from 'zod';
import { pixKeySchema } from '../ledger/destination';
import { accountHolderSchema, externalTextSchema } from './accountHolder';
import type { ProcessorClient } from './client';
import { identifierSchema } from './identifier';

/** The largest amount that a Pix code can hold. */
const MAX_PIX_CENTS = 999_999_999_999;

const externalPixKeySchema = pixKeySchema.extend({ value: identifierSchema });

const dynamicCodeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['paid', 'expired']) }),
  z.object({
    status: z.literal('payable'),
    /** Set when the processor issued the code for a Tilim sale. */
    merchantId: z.uuid().nullable(),
    recipient: accountHolderSchema,
    pixKey: externalPixKeySchema,
    txid: identifierSchema,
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
  endToEndId: identifierSchema.length(32),
  pixKey: externalPixKeySchema,
  txid: externalTextSchema.nullable(),
  amountCents: z.int().positive().max(MAX_PIX_CENTS),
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
