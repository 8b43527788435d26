import { isPixReturnPeriodOpen } from '../../../domain/pixReturns';
import type { Movement } from '../../services/api/schema.generated';

/** A bill, a Pix return and a single-use Pix code can be paid only once. */
export function isRepeatable({ status, amountCents, destination }: Movement): boolean {
  // A pending transfer may still complete, so repeating it could pay twice.
  if (status === 'pending' || amountCents > 0 || !destination) {
    return false;
  }
  if (destination.kind === 'pix') {
    return !destination.isSingleUse;
  }
  return destination.kind === 'ted' || destination.kind === 'p2p';
}

export function isReturnable({ type, returnMovementId, occurredAt }: Movement): boolean {
  return (
    type === 'pix_in' &&
    !returnMovementId &&
    isPixReturnPeriodOpen(new Date(occurredAt), new Date())
  );
}
