import { z } from 'zod';

/**
 * - `decline`: the card is declined, the charge is refused, or the payout or refund fails.
 * - `pending`: a payout or refund is accepted and waits for a result from the control page.
 * - `error_*`: status 503, before or after the simulator acts on the request.
 * - `timeout_*`: no response, before or after it acts.
 */
export const faultSchema = z.enum([
  'decline',
  'pending',
  'error_before',
  'error_after',
  'timeout_before',
  'timeout_after',
]);
export type Fault = z.infer<typeof faultSchema>;

export interface FaultTarget {
  path: string;
  merchantId?: string;
}

/** Without `path`, a fault waits for a call that is neither a lookup nor a status request. */
export const queuedFaultSchema = z.object({
  fault: faultSchema,
  merchantId: z.uuid().optional(),
  path: z.string().optional(),
});
export type QueuedFault = z.infer<typeof queuedFaultSchema>;

function matchesTarget({ merchantId, path }: QueuedFault, target: FaultTarget): boolean {
  const matchesPath = path ? path === target.path : !/\/(lookup|status|void)$/.test(target.path);
  return matchesPath && (!merchantId || merchantId === target.merchantId);
}

/** Removes and returns the first queued fault that applies to `target`. */
export function takeQueuedFault(
  queuedFaults: QueuedFault[],
  target: FaultTarget,
): Fault | undefined {
  const index = queuedFaults.findIndex(queuedFault => matchesTarget(queuedFault, target));
  return index === -1 ? undefined : queuedFaults.splice(index, 1)[0]?.fault;
}
