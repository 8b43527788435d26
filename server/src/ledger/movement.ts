import type { Selectable } from 'kysely';
import { z } from 'zod';
import { createId } from '../database/ids';
import type { Movements } from '../database/schema.generated';

export const failureReasonSchema = z
  .enum([
    'account_not_found',
    'account_closed',
    'holder_mismatch',
    'rejected_by_bank',
    'returned_by_recipient',
    'already_paid',
    'merchant_not_active',
  ])
  .meta({ id: 'FailureReason' });
export type FailureReason = z.infer<typeof failureReasonSchema>;

export type MovementRow = Selectable<Movements>;

type MovementFields = Pick<MovementRow, 'accountId' | 'type' | 'amountCents' | 'createdAt'> &
  Partial<MovementRow>;

/** Returns an unsaved, completed movement, with null in each optional column not in `fields`. */
export function buildMovement(fields: MovementFields): MovementRow {
  return {
    id: createId(),
    status: 'completed',
    counterpartyName: null,
    counterpartyDoc: null,
    counterpartyBank: null,
    counterpartyAccountId: null,
    description: null,
    endToEndId: null,
    destination: null,
    idempotencyKey: null,
    deduplicationKey: null,
    settlementId: null,
    originalMovementId: null,
    failureReason: null,
    scheduledFor: null,
    occurredAt: fields.createdAt,
    ...fields,
  };
}
