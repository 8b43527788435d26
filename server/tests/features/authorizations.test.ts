import { expect, it } from 'vitest';
import { createCharge, listSales } from '../support/requests';
import { advanceMinutes, createMerchant, queueFault, runJobs } from '../support/server';

it('keeps a sale pending when the processor times out', async () => {
  queueFault('timeout_after');

  const response = await createCharge(await createMerchant());

  expect(response.body.status).toBe('pending');
});

it('approves a sale whose approval response was lost', async () => {
  const merchant = await createMerchant();
  queueFault('error_after');
  await createCharge(merchant);

  await runJobs();

  expect(await listSales(merchant)).toMatchObject([{ status: 'approved' }]);
});

it.each([
  [1, { status: 'pending', declineReason: null }],
  [2, { status: 'declined', declineReason: 'processing_error' }],
])('leaves a sale unknown to the processor for %i minutes as %j', async (minutes, expectedSale) => {
  const merchant = await createMerchant();
  queueFault('error_before');
  await createCharge(merchant);
  advanceMinutes(minutes);

  await runJobs();

  expect(await listSales(merchant)).toMatchObject([expectedSale]);
});
