import { beforeAll, describe, expect, it } from 'vitest';
import { createCharge } from '../support/requests';
import { createMerchant } from '../support/server';
import { postPayment, TED_RECIPIENT } from '../support/transfers';

const RESOURCE_ID = '0194a7c0-0000-7000-8000-000000000000';

describe.each(['draft', 'pending_review', 'rejected', 'blocked'])('a %s merchant', status => {
  let merchant;

  beforeAll(async () => {
    merchant = await createMerchant({ status, balanceCents: 10_000 });
  });

  it('cannot charge', async () => {
    expect((await createCharge(merchant)).body.code).toBe('merchant_not_active');
  });

  it.each([
    ['/pix', { lookupId: RESOURCE_ID }],
    ['/pix/codes', {}],
    ['/pix/returns', { source: { type: 'movement', id: RESOURCE_ID } }],
    ['/bills/pay', { lookupId: RESOURCE_ID }],
    ['/p2p', { recipientAccountId: RESOURCE_ID }],
    ['/ted', TED_RECIPIENT],
    [`/sales/${RESOURCE_ID}/refund`, {}],
  ])('is refused by POST %s', async (path, fields) => {
    const response = await postPayment(merchant, path, { amountCents: 1_000, ...fields });

    expect(response.body).toMatchObject({ status: 403, code: 'merchant_not_active' });
  });
});
