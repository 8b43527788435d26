import { expect, it } from 'vitest';
import {
  countOutcomes,
  createMerchant,
  queueFault,
  requestAs,
  runControl,
  runInParallel,
  setTime,
} from '../support/server';
import { postPayment } from '../support/transfers';

function lookUpBill(merchant, billCode) {
  return requestAs(merchant).post('/bills/lookup').send({ billCode });
}

async function prepareBill(kind) {
  const merchant = await createMerchant({ balanceCents: 200_000 });
  const code = await runControl('/bills', { kind });
  const { body: bill } = await lookUpBill(merchant, code.digitableLine);
  return { merchant, code, bill };
}

function payBill(merchant, { lookupId, amountCents }) {
  return postPayment(merchant, '/bills/pay', { lookupId, amountCents });
}

it.each([
  ['due', { dueDate: '2027-01-18', interestCents: 0, amountCents: 25_000 }],
  ['late', { faceAmountCents: 20_000, interestCents: 500, amountCents: 20_500 }],
  ['open', { faceAmountCents: null, amountCents: null }],
  ['utility', { beneficiary: { name: 'Luz da Ilha S.A.' }, amountCents: 18_743 }],
  ['paid', { code: 'already_paid' }],
  ['expired', { code: 'bill_expired' }],
  ['unknown', { code: 'bill_not_found' }],
])('answers the lookup of a bill that is %s with %j', async (kind, expectedBody) => {
  expect((await prepareBill(kind)).bill).toMatchObject(expectedBody);
});

it('finds the digitable line of a scanned barcode', async () => {
  const { merchant, code } = await prepareBill('due');

  expect((await lookUpBill(merchant, code.barcode)).body.digitableLine).toBe(code.digitableLine);
});

it.each([
  ['00190.50096 40144.816069 06809.350314 3 37370000000100', 'bill_wrong_block_1_check_digit'],
  ['00190.50095 40144.816060 06809.350314 3 37370000000100', 'bill_wrong_block_2_check_digit'],
  ['00190.50095 40144.816069 06809.350315 3 37370000000100', 'bill_wrong_block_3_check_digit'],
  ['00190.50095 40144.816069 06809.350314 3 37370000000200', 'bill_wrong_general_check_digit'],
  ['00190.50095', 'bill_wrong_length'],
  ['O0190.50095', 'bill_invalid_character'],
])('refuses "%s" with %s', async (billCode, code) => {
  const response = await lookUpBill(await createMerchant(), billCode);

  expect(response.body.fieldErrors).toEqual([{ field: 'billCode', code }]);
});

it('pays a late bill with its interest', async () => {
  const { merchant, bill } = await prepareBill('late');

  expect((await payBill(merchant, bill)).body).toMatchObject({
    type: 'bill',
    status: 'completed',
    amountCents: -20_500,
    destination: { kind: 'bill', interestCents: 500 },
  });
});

it('refuses the face amount of a late bill', async () => {
  const { merchant, bill } = await prepareBill('late');

  const response = await payBill(merchant, { ...bill, amountCents: 20_000 });

  expect(response.body.code).toBe('amount_is_fixed');
});

it('pays the chosen amount of an open bill', async () => {
  const { merchant, bill } = await prepareBill('open');

  expect((await payBill(merchant, { ...bill, amountCents: 1_234 })).body.amountCents).toBe(-1_234);
});

it("refuses yesterday's amount after midnight", async () => {
  setTime('2027-01-08T23:59:00-03:00');
  const { merchant, bill } = await prepareBill('late');
  setTime('2027-01-09T00:00:00-03:00');

  expect((await payBill(merchant, bill)).body.code).toBe('lookup_expired');
});

it('pays a bill once for parallel requests with different keys', async () => {
  const { merchant, bill } = await prepareBill('due');

  const responses = await runInParallel(5, () => payBill(merchant, bill));

  expect(countOutcomes(responses)).toEqual({ 201: 1, already_paid: 4 });
});

it('refuses the lookup of a bill whose payment has not reached the processor', async () => {
  const { merchant, code, bill } = await prepareBill('due');
  queueFault('error_before');
  await payBill(merchant, bill);

  expect((await lookUpBill(merchant, code.barcode)).body.code).toBe('already_paid');
});

it('fails a bill that someone else paid after the lookup', async () => {
  const { merchant, code, bill } = await prepareBill('due');
  const otherMerchant = await createMerchant({ balanceCents: 25_000 });
  await payBill(otherMerchant, (await lookUpBill(otherMerchant, code.barcode)).body);

  expect((await payBill(merchant, bill)).body).toMatchObject({
    status: 'failed',
    failureReason: 'already_paid',
  });
});

it('pays a bill whose earlier payment failed', async () => {
  const { merchant, bill } = await prepareBill('due');
  queueFault('decline');
  await payBill(merchant, bill);

  expect((await payBill(merchant, bill)).body.status).toBe('completed');
});
