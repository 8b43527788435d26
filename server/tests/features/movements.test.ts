import { expect, it } from 'vitest';
import { getResource, listMovements, sendPix } from '../support/requests';
import { createMerchant, requestAs, runControl, setTime } from '../support/server';
import { SATURDAY, sendTed } from '../support/transfers';

it('pages through movements that share a timestamp without losing one', async () => {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  await sendPix(merchant, { amountCents: 100 });
  await sendPix(merchant, { amountCents: 200 });

  const firstPage = await getResource(merchant, '/movements', { limit: 2 });
  const lastPage = await getResource(merchant, '/movements', { cursor: firstPage.nextCursor });

  const amounts = [...firstPage.items, ...lastPage.items].map(movement => movement.amountCents);
  expect(amounts).toEqual([-200, -100, 10_000]);
  expect(lastPage.nextCursor).toBeNull();
});

it('closes each day at midnight in São Paulo', async () => {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  setTime('2027-01-08T23:59:59-03:00');
  await sendPix(merchant, { amountCents: 1_000 });
  setTime('2027-01-09T00:00:00-03:00');
  await sendPix(merchant, { amountCents: 2_000 });

  const { closingBalances } = await getResource(merchant, '/movements');

  expect(closingBalances).toEqual([
    { date: '2027-01-09', balanceCents: 7_000 },
    { date: '2027-01-08', balanceCents: 9_000 },
  ]);
});

it.each([
  [{ direction: 'in' }, [2_000, 10_000]],
  [{ direction: 'out' }, [-2_000, -1_000]],
  [{ type: 'ted_out' }, [-1_000]],
  [{ type: 'pix_in,ted_out,pix_in' }, [-1_000, 10_000]],
  [{ type: 'pix_out', direction: 'in' }, [2_000]],
  [{ period: 'yesterday' }, [-1_000, 10_000]],
  [{ type: 'bill' }, []],
])('filters by %j', async (filter, expectedAmounts) => {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  await sendTed(merchant, { amountCents: 1_000 });
  setTime(SATURDAY);
  const { body: pix } = await sendPix(merchant, { amountCents: 2_000 });
  await runControl('/payouts', { reference: pix.id, status: 'reversed' });

  const movements = await listMovements(merchant, filter);

  expect(movements.map(movement => movement.amountCents)).toEqual(expectedAmounts);
});

it.each(['type=', 'type=pix_in,loan', 'direction=up'])('refuses the filter %s', async query => {
  const response = await requestAs(await createMerchant()).get(`/movements?${query}`);

  expect(response.body.code).toBe('validation_failed');
});
