import type { Dependencies } from '../../dependencies';
import { createEndToEndId } from '../../formats/endToEndId';
import type { SessionMerchant } from '../auth/queries';
import { getConfirmedPayee } from '../lookups/service';
import type { Movement } from '../movements/schemas';
import { toRecipient } from '../outgoing/payee';
import { sendPayment } from '../outgoing/service';
import { listRecentKeyPayments } from './queries';
import type { PixRecipient, PixRequest } from './schemas';

const MAX_RECENT_RECIPIENT_COUNT = 8;

export async function listRecentPixRecipients(
  { database }: Dependencies,
  merchant: SessionMerchant,
): Promise<PixRecipient[]> {
  const recipientByKey = new Map<string, PixRecipient>();
  for (const payment of await listRecentKeyPayments(database, merchant.accountId)) {
    const { pixKey } = payment.destination;
    if (!recipientByKey.has(pixKey.value)) {
      recipientByKey.set(pixKey.value, { pixKey, recipient: toRecipient(payment) });
    }
  }
  return [...recipientByKey.values()].slice(0, MAX_RECENT_RECIPIENT_COUNT);
}

export function sendPix(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  request: PixRequest,
): Promise<Movement> {
  return sendPayment(dependencies, merchant, {
    type: 'pix_out',
    request,
    resolvePayment: async () => ({
      amountCents: request.amountCents,
      description: request.description,
      payee: await getConfirmedPayee(dependencies, merchant.id, { ...request, kind: 'pix' }),
      endToEndId: createEndToEndId(dependencies.institutionCode, dependencies.clock.now()),
    }),
  });
}
