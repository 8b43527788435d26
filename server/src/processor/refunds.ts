import { z } from 'zod';
import type { ProcessorClient } from './client';

export const refundResultSchema = z.object({
  reference: z.uuid(),
  status: z.enum(['pending', 'completed', 'failed']),
});
export type RefundResult = z.infer<typeof refundResultSchema>;

export interface RefundRequest {
  reference: string;
  merchantId: string | null;
  paymentId: string;
  amountCents: number;
}

export function createRefund(
  processor: ProcessorClient,
  request: RefundRequest,
): Promise<RefundResult> {
  return processor.sendRequest('/refunds', request, refundResultSchema);
}
