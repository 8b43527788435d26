import { z } from 'zod';
import { requireFound } from '../../src/http/ApiError';
import type { FailureReason } from '../../src/ledger/movement';
import type { PayoutRequest, PayoutResult } from '../../src/processor/payouts';
import { formatAmount, type ControlForm } from './controlPage';
import type { Fault } from './faults';
import type { Simulator } from './Simulator';

export interface SimulatedPayout {
  request: PayoutRequest;
  result: PayoutResult;
}

/** The banks at which payouts arrive. */
interface ReceivingBanks {
  /** Returns why a new payout is refused, or null after reserving what it pays. */
  admitPayout(payout: SimulatedPayout): FailureReason | null;
  /** Called once, when a payout completes. */
  creditPayout(request: PayoutRequest): Promise<void>;
}

type PayoutStatus = PayoutResult['status'];

export const UNKNOWN_ACCOUNT_NUMBER = '99999-9';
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

export function simulatePayouts(
  simulator: Simulator,
  receivingBanks: ReceivingBanks,
): Map<string, SimulatedPayout> {
  const payouts = new Map<string, SimulatedPayout>();

  simulator.addCall('/payouts', async (request: PayoutRequest, fault) => {
    const { reference } = request;
    const knownPayout = payouts.get(reference);
    if (knownPayout) {
      return knownPayout.result;
    }
    const status = (fault && STATUS_BY_FAULT[fault]) ?? 'completed';
    const payout = { request, result: buildResult(reference, status) };
    payouts.set(reference, payout);
    const failureReason = receivingBanks.admitPayout(payout);
    if (failureReason) {
      payout.result = { reference, status: 'failed', failureReason };
    } else if (status === 'completed') {
      await receivingBanks.creditPayout(request);
    }
    return payout.result;
  });
  simulator.addCall(
    '/payouts/status',
    ({ reference }: { reference: string }) => payouts.get(reference)?.result,
  );
  simulator.addControl(
    '/payouts',
    z.object({ reference: z.uuid(), status: z.enum(['completed', 'failed', 'reversed']) }),
    async ({ reference, status }) => {
      const payout = requireFound(payouts.get(reference), `payout ${reference}`);
      const isCompleting = payout.result.status === 'pending' && status === 'completed';
      payout.result = buildResult(reference, status);
      if (isCompleting) {
        await receivingBanks.creditPayout(payout.request);
      }
      await simulator.sendWebhook('payout.updated', payout.result);
    },
  );
  simulator.addSection(() => ({
    title: 'Transfers to other banks',
    description: `The latest transfers that the simulator has received. A TED to account ${UNKNOWN_ACCOUNT_NUMBER} fails.`,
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
