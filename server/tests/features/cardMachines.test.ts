import { expect, it } from 'vitest';
import {
  listProcessorRefunds,
  payCharge,
  postOpenCharge,
  reloadSale,
  sendEvent,
} from '../support/charges';
import { setMerchantStatus } from '../support/merchants';
import { getResource, listSales } from '../support/requests';
import {
  countOutcomes,
  createMerchant,
  processorRecords,
  queueFault,
  requestAs,
  runControl,
  runInParallel,
  runJobs,
} from '../support/server';

function postPairing(merchant, pairingCode) {
  return requestAs(merchant).post('/card-machines').send({ pairingCode, name: 'Balcão' });
}

async function createPairedMachine() {
  const merchant = await createMerchant();
  const { pairingCode } = await runControl('/machines', {});
  const { body: machine } = await postPairing(merchant, pairingCode).expect(201);
  return { merchant, machine, pairingCode };
}

async function listMachines(merchant) {
  return (await getResource(merchant, '/card-machines')).items;
}

function sendCharge(merchant, machine) {
  return postOpenCharge(merchant, 'machine', { cardFunding: 'debit', cardMachineId: machine.id });
}

function sellOnMachine(machine, terms = {}) {
  return runControl('/machines/sell', { reference: machine.id, amountCents: 10_000, ...terms });
}

it('pairs a machine by a code that was typed with a space', async () => {
  const merchant = await createMerchant();
  const { pairingCode, serialNumber } = await runControl('/machines', {});

  await postPairing(merchant, `${pairingCode.slice(0, 3)} ${pairingCode.slice(3)}`);

  expect(await listMachines(merchant)).toMatchObject([{ name: 'Balcão', serialNumber }]);
});

it('refuses the code of a machine that is already paired', async () => {
  const { pairingCode } = await createPairedMachine();

  const response = await postPairing(await createMerchant(), pairingCode);

  expect(response.body.fieldErrors).toEqual([
    { field: 'pairingCode', code: 'invalid_pairing_code' },
  ]);
});

it('limits pairing attempts', async () => {
  const merchant = await createMerchant();

  const responses = await runInParallel(11, () => postPairing(merchant, '000000'));

  expect(countOutcomes(responses)).toEqual({ invalid_pairing_code: 10, rate_limited: 1 });
});

it('frees a machine whose pairing response was lost', async () => {
  const merchant = await createMerchant();
  const { pairingCode } = await runControl('/machines', {});
  queueFault('error_after');
  await postPairing(merchant, pairingCode).expect(503);

  await runJobs();

  expect((await postPairing(merchant, pairingCode)).status).toBe(201);
});

it('renames a machine', async () => {
  const { merchant, machine } = await createPairedMachine();

  await requestAs(merchant).put(`/card-machines/${machine.id}`).send({ name: 'Entregas' });

  expect(await listMachines(merchant)).toMatchObject([{ name: 'Entregas' }]);
});

it('removes a machine while the processor is unavailable, and unpairs it later', async () => {
  const { merchant, machine } = await createPairedMachine();
  queueFault('error_before', '/pairings/void');
  await requestAs(merchant).delete(`/card-machines/${machine.id}`).expect(204);

  await runJobs();

  expect(await listMachines(merchant)).toEqual([]);
  expect(processorRecords.pairings.get(machine.id)).toBeNull();
});

it('cancels the pending sale of a removed machine', async () => {
  const { merchant, machine } = await createPairedMachine();
  const { body: sale } = await sendCharge(merchant, machine);

  await requestAs(merchant).delete(`/card-machines/${machine.id}`);

  expect((await reloadSale(merchant, sale)).status).toBe('canceled');
});

it.each([
  [
    'rename',
    (merchant, { id }) => requestAs(merchant).put(`/card-machines/${id}`).send({ name: 'Caixa' }),
  ],
  ['remove', (merchant, { id }) => requestAs(merchant).delete(`/card-machines/${id}`)],
  ['send a charge to', sendCharge],
])("does not %s another merchant's machine", async (_action, sendRequest) => {
  const { machine } = await createPairedMachine();

  expect((await sendRequest(await createMerchant(), machine)).status).toBe(404);
});

it.each([
  ['/charges/pay', { status: 'approved', feeCents: 129, last4: '4242' }],
  ['/charges/decline', { status: 'declined', declineReason: 'insufficient_funds' }],
  ['/charges/cancel', { status: 'canceled' }],
])('follows %s on the machine to %j', async (controlPath, expectedSale) => {
  const { merchant, machine } = await createPairedMachine();
  const { body: sale } = await sendCharge(merchant, machine);

  await runControl(controlPath, { reference: sale.id });

  expect(await reloadSale(merchant, sale)).toMatchObject(expectedSale);
});

it('ignores a decline that arrives after the approval', async () => {
  const { merchant, machine } = await createPairedMachine();
  const { body: sale } = await sendCharge(merchant, machine);
  await payCharge(sale);

  await runControl('/charges/decline', { reference: sale.id });

  expect((await reloadSale(merchant, sale)).status).toBe('approved');
});

it('records an approval that arrives after a decline', async () => {
  const { merchant, machine } = await createPairedMachine();
  const { body: sale } = await sendCharge(merchant, machine);
  await runControl('/charges/decline', { reference: sale.id });

  await payCharge(sale);

  expect(await reloadSale(merchant, sale)).toMatchObject({
    status: 'approved',
    declineReason: null,
  });
});

it('gives a machine one sale at a time', async () => {
  const { merchant, machine } = await createPairedMachine();

  const responses = await runInParallel(5, () => sendCharge(merchant, machine));

  expect(countOutcomes(responses)).toEqual({ 201: 1, card_machine_busy: 4 });
});

it('lists a sale that was started on the machine', async () => {
  const { merchant, machine } = await createPairedMachine();

  await sellOnMachine(machine, { installments: 12 });

  expect(await listSales(merchant)).toMatchObject([
    { method: 'machine', status: 'approved', installments: 12, netCents: 9_000 },
  ]);
});

it('records a machine sale once when its event is repeated', async () => {
  const { merchant, machine } = await createPairedMachine();
  const event = await sellOnMachine(machine);

  await sendEvent(event);

  expect(await listSales(merchant)).toHaveLength(1);
});

it('returns a machine sale whose terms have no rate', async () => {
  const { merchant, machine } = await createPairedMachine();

  const { data } = await sellOnMachine(machine, { cardFunding: 'debit', installments: 2 });

  expect(await listSales(merchant)).toEqual([]);
  expect(listProcessorRefunds(data.paymentId)).toHaveLength(1);
});

it('returns a machine sale of a deleted account', async () => {
  const { merchant, machine } = await createPairedMachine();
  await setMerchantStatus(merchant, 'deleted');

  const { data } = await sellOnMachine(machine);

  expect(listProcessorRefunds(data.paymentId)).toHaveLength(1);
});
