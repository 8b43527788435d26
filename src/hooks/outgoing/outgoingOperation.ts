import { getMovement, listMovements } from '../../services/api/movements';
import { sendPix } from '../../services/api/pix';
import type { Movement } from '../../services/api/schema.generated';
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
