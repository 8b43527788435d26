import { expect, it } from 'vitest';
import { addDays } from '../../../domain/isoDate';
import { listChargeEvents } from '../../dev/seed/charges';
import { replayEvents } from '../../dev/seed/timeline';
import { listSales } from '../support/requests';
import { createMerchant, dependencies } from '../support/server';

it('leaves links and slips in every status', async () => {
  const merchant = await createMerchant();
  const dates = Array.from({ length: 42 }, (_, index) => addDays('2027-01-08', -index));

  await replayEvents(
    dependencies,
    dates.flatMap(date => listChargeEvents(merchant.id, date)),
  );

  expect((await listSales(merchant)).map(({ method, status }) => `${status} ${method}`)).toEqual(
    expect.arrayContaining([
      'paid link',
      'refunded link',
      'canceled link',
      'expired link',
      'paid slip',
      'pending slip',
      'expired slip',
    ]),
  );
});
