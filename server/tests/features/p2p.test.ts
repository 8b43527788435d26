import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { getAccount, listMovements } from '../support/requests';
import { countOutcomes, createMerchant, requestAs, runInParallel } from '../support/server';
import { sendP2p } from '../support/transfers';

function lookUpP2p(merchant, phoneOrTaxId) {
  return requestAs(merchant).post('/p2p/lookup').send({ phoneOrTaxId });
}

beforeAll(() =>
  createMerchant({ legalName: 'Ana Prado', taxId: '52998224725', phone: '+5521988880001' }),
);

it.each(['529.982.247-25', '52998224725', '(21) 98888-0001', '+55\u00a021 98888 0001\n'])(
  'finds a masked recipient by "%s"',
  async phoneOrTaxId => {
    const response = await lookUpP2p(await createMerchant(), phoneOrTaxId);

    expect(response.body.items).toEqual([
      {
        accountId: expect.any(String),
        name: 'Ana Prado',
        tradeName: 'Ateliê Maré',
        maskedTaxId: '***.982.247-**',
      },
    ]);
  },
);

it.each([
  ['529982247', 'invalid_phone_or_tax_id'],
  ['ana@example.com', 'invalid_phone_or_tax_id'],
  ['(21) 98888-0002', 'recipient_not_found'],
])('refuses the search for "%s" with %s', async (phoneOrTaxId, code) => {
  const response = await lookUpP2p(await createMerchant(), phoneOrTaxId);

  expect(response.body.fieldErrors).toEqual([{ field: 'phoneOrTaxId', code }]);
});

it("refuses the search for the merchant's own tax ID", async () => {
  const merchant = await createMerchant();

  expect((await lookUpP2p(merchant, merchant.taxId)).body.code).toBe('transfer_to_self');
});

it('shows a transfer on both statements at once', async () => {
  const sender = await createMerchant({ legalName: 'Bruno Lima', balanceCents: 10_000 });
  const recipient = await createMerchant({ legalName: 'Clara Reis' });

  const { body: debit } = await sendP2p(sender, recipient);

  expect(debit).toMatchObject({
    type: 'p2p_out',
    status: 'completed',
    counterpartyName: 'Clara Reis',
  });
  expect(await listMovements(recipient)).toMatchObject([
    { type: 'p2p_in', amountCents: 8_000, counterpartyName: 'Bruno Lima' },
  ]);
});

it('refuses a transfer to oneself, also with the ID in upper case', async () => {
  const merchant = await createMerchant({ balanceCents: 10_000 });

  const response = await sendP2p(merchant, { accountId: merchant.accountId.toUpperCase() });

  expect(response.body.code).toBe('transfer_to_self');
});

it('refuses a recipient who is not active', async () => {
  const sender = await createMerchant({ balanceCents: 10_000 });

  const response = await sendP2p(sender, await createMerchant({ status: 'blocked' }));

  expect(response.body.code).toBe('recipient_not_found');
});

it('transfers once for parallel requests with one key', async () => {
  const sender = await createMerchant({ balanceCents: 100_000 });
  const recipient = await createMerchant();
  const idempotencyKey = randomUUID();

  await runInParallel(10, () => sendP2p(sender, recipient, { idempotencyKey }));

  expect((await getAccount(recipient)).balanceCents).toBe(8_000);
});

it('completes opposite transfers without a deadlock', async () => {
  const merchants = await runInParallel(2, () => createMerchant({ balanceCents: 100_000 }));

  const responses = await runInParallel(20, index =>
    sendP2p(merchants[index % 2], merchants[(index + 1) % 2]),
  );

  expect(countOutcomes(responses)).toEqual({ 201: 20 });
});
