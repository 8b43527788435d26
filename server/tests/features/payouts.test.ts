import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { closeAccount } from '../support/merchants';
import { getAccount, listMovements, postPix, preparePix, sendPix } from '../support/requests';
import {
  createMerchant,
  database,
  queueFault,
  runControl,
  runJobs,
  setTime,
} from '../support/server';
import { getMovement } from '../support/transfers';

/** Sends R$80.00 from a balance of R$100.00. */
async function sendPayout(fault?) {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  if (fault) {
    queueFault(fault);
  }
  const { body: movement } = await sendPix(merchant, { amountCents: 8_000 });
  return { merchant, movement };
}

function reportStatus(movement, status) {
  return runControl('/payouts', { reference: movement.id, status });
}

it('releases the amount of a failed payout', async () => {
  const { merchant, movement } = await sendPayout('decline');

  expect(movement).toMatchObject({ status: 'failed', failureReason: 'account_closed' });
  expect(await getAccount(merchant)).toMatchObject({ balanceCents: 10_000, blockedCents: 0 });
});

it('holds the amount while the outcome is unknown', async () => {
  const { merchant, movement } = await sendPayout('error_after');

  expect(movement.status).toBe('pending');
  expect(await getAccount(merchant)).toMatchObject({ balanceCents: 10_000, blockedCents: 8_000 });
});

it.each(['error_before', 'error_after'])('completes a payout after %s', async fault => {
  const { merchant } = await sendPayout(fault);

  await runJobs();

  expect(await getAccount(merchant)).toMatchObject({ balanceCents: 2_000, blockedCents: 0 });
});

it('completes a payout whose recovery job was lost', async () => {
  const { merchant, movement } = await sendPayout('error_before');
  await sql`select graphile_worker.remove_job(key) from graphile_worker.jobs`.execute(database);

  await runJobs();

  expect((await getMovement(merchant, movement)).status).toBe('completed');
});

it('stays pending while the status lookup fails', async () => {
  const { merchant, movement } = await sendPayout('error_after');
  queueFault('error_before', '/payouts/status');

  await runJobs();

  expect((await getMovement(merchant, movement)).status).toBe('pending');
});

it.each([
  [['completed', 'completed'], 2_000],
  [['failed', 'failed'], 10_000],
  [['completed', 'reversed', 'reversed'], 10_000],
  [['reversed', 'completed'], 10_000],
])('ends the webhooks %j with a balance of %i', async (statuses, balanceCents) => {
  const { merchant, movement } = await sendPayout('pending');

  for (const status of statuses) {
    await reportStatus(movement, status);
  }

  expect(await getAccount(merchant)).toMatchObject({ balanceCents, blockedCents: 0 });
});

it('credits a reversal on the day that it happens', async () => {
  const { merchant, movement } = await sendPayout();
  setTime('2027-01-12T15:00:00Z');

  await reportStatus(movement, 'reversed');

  expect(await listMovements(merchant, { startDate: '2027-01-12' })).toMatchObject([
    { status: 'reversed', amountCents: 8_000, originalMovementId: movement.id },
  ]);
});

async function reverseAfterClosing(merchant) {
  const { body: movement } = await sendPix(merchant, { amountCents: 8_000 });
  await closeAccount(merchant);
  await reportStatus(movement, 'reversed');
}

it('credits a reversal to a closed account as unclaimed', async () => {
  const merchant = await createMerchant({ balanceCents: 8_000 });

  await reverseAfterClosing(merchant);

  const account = await database
    .selectFrom('accounts')
    .select(['balanceCents', 'unclaimedCents'])
    .where('id', '=', merchant.accountId)
    .executeTakeFirst();
  expect(account).toEqual({ balanceCents: 8_000, unclaimedCents: 8_000 });
});

it('keeps an account closed to transfers after a reversal', async () => {
  const merchant = await createMerchant({ balanceCents: 8_000 });
  const sender = await createMerchant({ balanceCents: 8_000 });
  const pixRequest = await preparePix(sender, { pixKeyOrCode: merchant.email });

  await reverseAfterClosing(merchant);

  expect((await postPix(sender, pixRequest)).body.code).toBe('recipient_not_found');
});
