import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createFundedMerchant } from '../support/merchants';
import { createCharge, getAccount, sendPix } from '../support/requests';
import {
  createMerchant,
  dependencies,
  queueFault,
  runInParallel,
  runJobs,
  setTime,
} from '../support/server';

/** Runs the jobs against a processor that answers no call before the test ends. */
function startJobsDuringProcessorOutage() {
  const outage = new AbortController();
  const outageEnd = once(outage.signal, 'abort');
  vi.spyOn(dependencies.processor, 'sendRequest').mockImplementation(async () => {
    await outageEnd;
    throw outage.signal.reason;
  });
  const jobs = runJobs();
  onTestFinished(() => {
    outage.abort();
    return jobs;
  });
}

it('settles sales while more payouts than workers wait for the processor', async () => {
  const sender = await createFundedMerchant();
  await runInParallel(10, () => {
    queueFault('error_before');
    return sendPix(sender);
  });
  const seller = await createMerchant();
  await createCharge(seller);
  setTime('2027-01-11T06:00:00-03:00');

  startJobsDuringProcessorOutage();

  await expect
    .poll(() => getAccount(seller), { timeout: 10_000 })
    .toMatchObject({
      balanceCents: 9_651,
    });
});
