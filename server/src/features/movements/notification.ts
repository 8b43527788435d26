import type { Statement } from '../../database/statements';
import type { MovementRow } from '../../ledger/movement';
import { buildNotificationInsert } from '../notifications/queries';

export function buildMovementNotification(
  movement: MovementRow,
  type: 'money_received' | 'transfer_failed' | 'transfer_reversed',
  now: Date,
): Statement {
  return buildNotificationInsert({
    accountId: movement.accountId,
    type,
    subjectId: movement.id,
    amountCents: Math.abs(movement.amountCents),
    label: movement.counterpartyName,
    createdAt: now,
  });
}
