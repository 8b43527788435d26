import { payBill } from '../../services/api/bills';
import { getMovement, listMovements } from '../../services/api/movements';
import { sendP2p } from '../../services/api/p2p';
import { returnPix, sendPix } from '../../services/api/pix';
import type { Movement } from '../../services/api/schema.generated';
import { sendTed } from '../../services/api/ted';
import type { PaymentAttempt } from '../../shared/storage/paymentAttempts';
import { getMovementQueryKey, isMovementProcessing } from '../account/useMovement';
import type { PaymentOperation } from '../payments/PaymentOperation';
import type { OutgoingPayment } from './outgoingPayment';

function sendOutgoingPayment(
  { idempotencyKey, request }: PaymentAttempt<OutgoingPayment>,
  pin: string,
): Promise<Movement> {
  const { target, amountCents, description } = request;
  const commonFields = { idempotencyKey, pin, amountCents, description };
  switch (target.type) {
    case 'pix':
      return sendPix({ ...commonFields, lookupId: target.lookupId });
    case 'pixReturn':
      return returnPix({ idempotencyKey, pin, source: target.source });
    case 'p2p':
      return sendP2p({ ...commonFields, recipientAccountId: target.accountId });
    case 'ted':
      return sendTed({ ...commonFields, ...target.bankAccount });
    case 'bill':
      return payBill({ idempotencyKey, pin, amountCents, lookupId: target.bill.lookupId });
  }
}

export const outgoingOperation: PaymentOperation<OutgoingPayment, string, Movement> = {
  statusRouteName: 'OutgoingStatus',
  sendRequest: sendOutgoingPayment,
  findResult: async ({ idempotencyKey }) => (await listMovements({ idempotencyKey })).items[0],
  getResult: getMovement,
  getResultQueryKey: getMovementQueryKey,
  isProcessing: isMovementProcessing,
  getResultRoute: ({ id }) => ({
    name: 'MovementReceipt',
    params: { movementId: id, isNewPayment: true },
  }),
};
