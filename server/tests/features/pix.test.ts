import { expect, it } from 'vitest';
import {
  getResource,
  listMovements,
  lookUpPix,
  postPix,
  preparePix,
  sendPix,
} from '../support/requests';
import { advanceMinutes, createMerchant, processorRecords } from '../support/server';

it('shows the recipient of a pasted key with a masked CPF', async () => {
  const response = await lookUpPix(await createMerchant(), ' Carla.Tavares@example.com\n');

  expect(response.body.items).toMatchObject([
    {
      recipient: {
        name: 'Carla Tavares',
        maskedTaxId: '***.777.888-**',
        bankName: 'Banco do Brasil',
      },
    },
  ]);
});

it('returns both recipients when eleven digits are a registered CPF and phone', async () => {
  const response = await lookUpPix(await createMerchant(), '11987654374');

  expect(response.body.items.map(item => item.pixKey.type)).toEqual(['cpf', 'phone']);
});

it.each([
  ['not a key', 'invalid_pix_key'],
  ['unregistered@example.com', 'recipient_not_found'],
])('refuses the lookup of "%s" with %s', async (pixKey, code) => {
  const response = await lookUpPix(await createMerchant(), pixKey);

  expect(response.body.fieldErrors).toEqual([{ field: 'pixKeyOrCode', code }]);
});

it("refuses the merchant's own key", async () => {
  const merchant = await createMerchant();

  expect((await lookUpPix(merchant, merchant.email)).body.code).toBe('transfer_to_self');
});

it('pays the key of a Tilim account without the processor', async () => {
  const sender = await createMerchant({ legalName: 'Ana Prado', balanceCents: 10_000 });
  const recipient = await createMerchant();

  const { body: debit } = await sendPix(sender, { pixKeyOrCode: recipient.email });

  expect(await listMovements(recipient)).toMatchObject([
    {
      type: 'pix_in',
      amountCents: 8_000,
      counterpartyName: 'Ana Prado',
      endToEndId: debit.endToEndId,
    },
  ]);
  expect(processorRecords.payouts.has(debit.id)).toBe(false);
});

it("refuses another merchant's lookup", async () => {
  const { lookupId } = await preparePix(await createMerchant());

  const response = await sendPix(await createMerchant({ balanceCents: 10_000 }), { lookupId });

  expect(response.status).toBe(404);
});

it('refuses a lookup after an hour', async () => {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  const pixRequest = await preparePix(merchant);
  advanceMinutes(60);

  expect((await postPix(merchant, pixRequest)).body.code).toBe('lookup_expired');
});

it('lists each recent recipient once, the latest first', async () => {
  const merchant = await createMerchant({ balanceCents: 100_000 });
  for (const pixKeyOrCode of ['+5521998765432', '11222333000181', '+5521998765432']) {
    await sendPix(merchant, { pixKeyOrCode });
  }

  const { items } = await getResource(merchant, '/pix/recipients');

  expect(items.map(item => item.recipient.name)).toEqual([
    'Paulo Nogueira',
    'Tecidos Aurora Ltda.',
  ]);
});
