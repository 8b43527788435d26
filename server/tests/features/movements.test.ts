import { expect, it } from 'vitest';
import { getResource, sendPix } from '../support/requests';
import { createMerchant, setTime } from '../support/server';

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
