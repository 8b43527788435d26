import { isPixReturnPeriodOpen } from '../../../domain/pixReturns';
import type { Movement } from '../../services/api/schema.generated';
import { canSendAgain } from '../outgoing/useSendAgain';

/** A pending transfer may still complete, so repeating it could pay twice. */
export function isRepeatable(movement: Movement): boolean {
  return movement.status !== 'pending' && canSendAgain(movement);
}

export function isReturnable({ type, returnMovementId, occurredAt }: Movement): boolean {
  return (
    type === 'pix_in' &&
    !returnMovementId &&
    isPixReturnPeriodOpen(new Date(occurredAt), new Date())
  );
}
