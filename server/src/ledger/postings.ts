// The only statements that change a balance. Each locks one account row; a transaction locks
// accounts after its other rows, and in ID order, so transactions cannot deadlock.
import type { PlatformAccount } from '../database/schema.generated';
import type { Statement } from '../database/statements';
import { buildMovement, type FailureReason, type MovementRow } from './movement';

/** Takes the values of `listMovementValues` and a preceding `account` query. */
const INSERT_MOVEMENT = `
  insert into movements (
    id, account_id, amount_cents, created_at, type, status, counterparty_name, counterparty_doc,
    counterparty_bank, counterparty_account_id, description, end_to_end_id, destination,
    idempotency_key, deduplication_key, settlement_id, original_movement_id, failure_reason,
    scheduled_for, occurred_at)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19,
    (select occurred_at from account))`;

function listMovementValues(movement: MovementRow): unknown[] {
  return [
    movement.id,
    movement.accountId,
    movement.amountCents,
    movement.createdAt,
    movement.type,
    movement.status,
    movement.counterpartyName,
    movement.counterpartyDoc,
    movement.counterpartyBank,
    movement.counterpartyAccountId,
    movement.description,
    movement.endToEndId,
    movement.destination,
    movement.idempotencyKey,
    movement.deduplicationKey,
    movement.settlementId,
    movement.originalMovementId,
    movement.failureReason,
    movement.scheduledFor,
  ];
}

/**
 * Returns SQL that adds amount $3 to account $2 at time $4 and writes the entries of movement $1:
 * the account's, and the opposite one in `counterAccountSql` unless that is null.
 */
function buildPostingSql(counterAccountSql: string, ...extraAssignments: string[]): string {
  const assignments = [
    'balance_cents = balance_cents + $3',
    'money_in_cents = money_in_cents + greatest($3, 0)',
    'money_out_cents = money_out_cents - least($3, 0)',
    'last_posted_at = greatest(last_posted_at, $4)',
    ...extraAssignments,
  ];
  return `
    with account as (
      update accounts set ${assignments.join(', ')} where id = $2
      returning balance_cents, money_in_cents, money_out_cents, last_posted_at as occurred_at
    ), entries as (
      insert into ledger_entries (
        movement_id, account_id, platform_account, amount_cents, posted_at,
        balance_after_cents, money_in_after_cents, money_out_after_cents)
      select $1::uuid, $2, null, $3, occurred_at, balance_cents, money_in_cents, money_out_cents
      from account
      union all
      select $1, null, ${counterAccountSql}::platform_account, -$3, occurred_at, null, null, null
      from account where ${counterAccountSql} is not null
    )`;
}

const POST_MOVEMENT = `${buildPostingSql('$20')} ${INSERT_MOVEMENT}`;

const POST_REVERSAL = `${buildPostingSql(
  "'clearing'",
  'unclaimed_cents = unclaimed_cents + case when closed_at is null then 0 else $3 end',
)} ${INSERT_MOVEMENT}`;

const POST_UNCLAIMED_RETURN = `${buildPostingSql(
  "'clearing'",
  'unclaimed_cents = unclaimed_cents + $3',
)} ${INSERT_MOVEMENT}`;

const COMPLETE_MOVEMENT = `${buildPostingSql("'clearing'", 'blocked_cents = blocked_cents + $3')}
  update movements set status = 'completed', occurred_at = (select occurred_at from account)
  where id = $1`;

const HOLD_MOVEMENT = `
  with account as (
    update accounts set blocked_cents = blocked_cents - $3 where id = $2
    returning $4::timestamptz as occurred_at
  ) ${INSERT_MOVEMENT}`;

/** Saves `movement` and applies it to the balance, against one of the platform's accounts. */
export function buildPosting(
  movement: MovementRow,
  counterAccount: PlatformAccount | null,
): Statement {
  return {
    name: 'postMovement',
    text: POST_MOVEMENT,
    values: [...listMovementValues(movement), counterAccount],
  };
}

/** Saves both sides of a transfer between two Tilim accounts, whose entries offset each other. */
export function buildTransfer(debit: MovementRow, credit: MovementRow): Statement[] {
  const movements = debit.accountId < credit.accountId ? [debit, credit] : [credit, debit];
  return movements.map(movement => buildPosting(movement, null));
}

/** Saves a pending outgoing movement and blocks its amount. */
export function buildHold(movement: MovementRow): Statement {
  return { name: 'holdMovement', text: HOLD_MOVEMENT, values: listMovementValues(movement) };
}

/** Debits the blocked amount of `movement`, which the caller has locked and found pending. */
export function buildCompletion(movement: MovementRow, now: Date): Statement {
  return {
    name: 'completeMovement',
    text: COMPLETE_MOVEMENT,
    values: [movement.id, movement.accountId, movement.amountCents, now],
  };
}

/** Unblocks the amount of `movement`, which the caller has locked and found pending. */
export function buildRelease(
  movement: MovementRow,
  status: 'failed' | 'canceled',
  failureReason: FailureReason | null,
): Statement {
  return {
    name: 'releaseMovement',
    text: `
      with account as (
        update accounts set blocked_cents = blocked_cents + $3 where id = $2 returning id
      )
      update movements set status = $4, failure_reason = $5, scheduled_for = null
      where id = $1 and account_id = (select id from account)`,
    values: [movement.id, movement.accountId, movement.amountCents, status, failureReason],
  };
}

/**
 * Credits back `movement`, which the caller has locked and found completed. The credit is a second
 * `reversed` movement dated `now`, so that each day of the statement still adds up. It is the only
 * credit that a closed account accepts.
 */
export function buildReversal(
  movement: MovementRow,
  failureReason: FailureReason,
  now: Date,
): Statement[] {
  const credit = buildMovement({
    accountId: movement.accountId,
    type: movement.type,
    status: 'reversed',
    amountCents: -movement.amountCents,
    counterpartyName: movement.counterpartyName,
    counterpartyDoc: movement.counterpartyDoc,
    counterpartyBank: movement.counterpartyBank,
    originalMovementId: movement.id,
    failureReason,
    createdAt: now,
  });
  return [
    { name: 'postReversal', text: POST_REVERSAL, values: listMovementValues(credit) },
    {
      name: 'reverseMovement',
      text: `update movements set status = 'reversed', failure_reason = $2 where id = $1`,
      values: [movement.id, failureReason],
    },
  ];
}

/** Debits `amountCents` of a closed account's unclaimed balance, which the operator pays out. */
export function buildUnclaimedReturn(accountId: string, amountCents: number, now: Date): Statement {
  const debit = buildMovement({
    accountId,
    type: 'refund',
    amountCents: -amountCents,
    createdAt: now,
  });
  return {
    name: 'postUnclaimedReturn',
    text: POST_UNCLAIMED_RETURN,
    values: listMovementValues(debit),
  };
}
