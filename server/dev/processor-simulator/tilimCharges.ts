// A Tilim account pays the slip or the Pix sale of another like any bill or code: by a payout.
import type { Database } from '../../src/database/connection';
import type { SaleStatus } from '../../src/database/schema.generated';
import type { Dependencies } from '../../src/dependencies';
import { INSTITUTION } from '../../src/features/accounts/institution';
import type { AccountHolder } from '../../src/processor/accountHolder';
import type { PayoutRequest } from '../../src/processor/payouts';
import { reportPayment, type SimulatedPayments } from './payments';
import type { SimulatedPayout } from './payouts';
import type { Simulator } from './Simulator';

/** The txid of a Pix sale is its ID without hyphens, a form that PostgreSQL also reads as a UUID. */
type ChargeCode = { txid: string } | { digitableLine: string };

interface TilimCharge {
  saleId: string;
  merchantId: string;
  status: 'payable' | 'paid' | 'expired';
  amountCents: number;
  description: string | null;
  holder: AccountHolder;
}

const STATUS_BY_SALE_STATUS: Partial<Record<SaleStatus, TilimCharge['status']>> = {
  pending: 'payable',
  paid: 'paid',
};

export async function findTilimCharge(
  database: Database,
  code: ChargeCode,
): Promise<TilimCharge | undefined> {
  const row = await database
    .selectFrom('charges')
    .innerJoin('sales', 'sales.id', 'charges.saleId')
    .innerJoin('merchants', 'merchants.id', 'sales.merchantId')
    .select(['saleId', 'merchantId', 'sales.status', 'description', 'legalName', 'taxId'])
    .select('buyerTotalCents as amountCents')
    .where(({ and }) => and('txid' in code ? { saleId: code.txid } : code))
    .executeTakeFirst();
  return (
    row && {
      ...row,
      status: STATUS_BY_SALE_STATUS[row.status] ?? 'expired',
      holder: { name: row.legalName, taxId: row.taxId, bankName: INSTITUTION.name },
    }
  );
}

function getChargeCode({ destination }: PayoutRequest): ChargeCode | null {
  if (destination?.kind === 'bill') {
    return { digitableLine: destination.digitableLine };
  }
  const txid = destination?.kind === 'pix' && destination.isSingleUse && destination.txid;
  return txid ? { txid } : null;
}

function getPaymentId({ endToEndId, reference }: PayoutRequest): string {
  return endToEndId ?? reference;
}

/** Sends `charge.paid` if the completed payout `request` paid a Tilim charge. */
export async function reportChargePayout(
  context: { simulator: Simulator; dependencies: Dependencies; payments: SimulatedPayments },
  request: PayoutRequest,
): Promise<void> {
  const { database, clock } = context.dependencies;
  const code = getChargeCode(request);
  const charge = code && (await findTilimCharge(database, code));
  if (!charge) {
    return;
  }
  await reportPayment(context.simulator, context.payments, {
    type: 'charge.paid',
    data: {
      reference: charge.saleId,
      paymentId: getPaymentId(request),
      amountCents: request.amountCents,
      paidAt: clock.now(),
    },
  });
}

/** Returns the refunded payment `paymentId` to the Tilim account that made it, if one did. */
export async function reverseChargePayout(
  simulator: Simulator,
  payouts: Map<string, SimulatedPayout>,
  paymentId: string,
): Promise<void> {
  const payout = [...payouts.values()].find(({ request }) => getPaymentId(request) === paymentId);
  if (payout?.result.status !== 'completed') {
    return;
  }
  payout.result = { ...payout.result, status: 'reversed', failureReason: 'returned_by_recipient' };
  await simulator.sendWebhook('payout.updated', payout.result);
}
