import { z } from 'zod';
import { requireFound } from '../../src/http/ApiError';
import type { PayoutRequest, PayoutResult } from '../../src/processor/payouts';
import { formatAmount, type ControlForm } from './controlPage';
import type { Fault } from './faults';
import type { Simulator } from './Simulator';

export interface SimulatedPayout {
  request: PayoutRequest;
  result: PayoutResult;
}

type PayoutStatus = PayoutResult['status'];

const LISTED_PAYOUT_COUNT = 10;
const STATUS_BY_FAULT: Partial<Record<Fault, PayoutStatus>> = {
  decline: 'failed',
  pending: 'pending',
};
const TRANSITIONS: { from: PayoutStatus; to: PayoutStatus; label: string }[] = [
  { from: 'pending', to: 'completed', label: 'Complete' },
  { from: 'pending', to: 'failed', label: 'Fail' },
  { from: 'completed', to: 'reversed', label: 'Reverse' },
];

function buildResult(reference: string, status: PayoutStatus): PayoutResult {
  return status === 'failed' || status === 'reversed'
    ? { reference, status, failureReason: 'account_closed' }
    : { reference, status };
}

function listForms({ reference, status }: PayoutResult): ControlForm[] {
  return TRANSITIONS.filter(({ from }) => from === status).map(({ to, label }) => ({
    label,
    path: '/payouts',
    values: { reference, status: to },
  }));
}

export function simulatePayouts(simulator: Simulator): Map<string, SimulatedPayout> {
  const payouts = new Map<string, SimulatedPayout>();

  simulator.addCall('/payouts', (request: PayoutRequest, fault) => {
    const status = (fault && STATUS_BY_FAULT[fault]) ?? 'completed';
    const payout = payouts.get(request.reference) ?? {
      request,
      result: buildResult(request.reference, status),
    };
    payouts.set(request.reference, payout);
    return payout.result;
  });
  simulator.addCall(
    '/payouts/status',
    ({ reference }: { reference: string }) => payouts.get(reference)?.result,
  );
  simulator.addControl(
    '/payouts',
    z.object({ reference: z.uuid(), status: z.enum(['completed', 'failed', 'reversed']) }),
    ({ reference, status }) => {
      const payout = requireFound(payouts.get(reference), `payout ${reference}`);
      payout.result = buildResult(reference, status);
      return simulator.sendWebhook('payout.updated', payout.result);
    },
  );
  simulator.addSection(() => ({
    title: 'Transfers to other banks',
    description: 'The latest transfers that the simulator has received.',
    rows: [...payouts.values()]
      .slice(-LISTED_PAYOUT_COUNT)
      .reverse()
      .map(({ request, result }) => ({
        label: `${formatAmount(request.amountCents)} by ${request.destination?.kind}`,
        detail: result.status,
        forms: listForms(result),
      })),
  }));
  return payouts;
}
