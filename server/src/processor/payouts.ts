import { z } from 'zod';
import type { Destination } from '../ledger/destination';
import { failureReasonSchema } from '../ledger/movement';
import type { ProcessorClient } from './client';

export const payoutResultSchema = z.discriminatedUnion('status', [
  z.object({ reference: z.uuid(), status: z.enum(['pending', 'completed']) }),
  z.object({
    reference: z.uuid(),
    status: z.enum(['failed', 'reversed']),
    failureReason: failureReasonSchema,
  }),
]);
export type PayoutResult = z.infer<typeof payoutResultSchema>;

export interface PayoutRequest {
  reference: string;
  merchantId: string;
  amountCents: number;
  description: string | null;
  endToEndId: string | null;
  destination: Destination | null;
}

export function createPayout(
  processor: ProcessorClient,
  request: PayoutRequest,
): Promise<PayoutResult> {
  return processor.sendRequest('/payouts', request, payoutResultSchema);
}

/** Returns null when the processor has not received `reference`. */
export function findPayout(
  processor: ProcessorClient,
  reference: string,
): Promise<PayoutResult | null> {
  return processor.sendRequest('/payouts/status', { reference }, payoutResultSchema.nullable());
}
