import { randomBytes, randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { webhookHandlers } from '../../src/webhookHandlers';
import { createOpenCharge, sendEvent } from '../support/charges';
import { createMerchant } from '../support/server';
import { pairMachine } from '../support/validMoneyInputs';

const CARD = { cardBrand: 'visa', last4: '4242' };
const INVALID_VALUES = ['\0'.repeat(32), 'a'.repeat(5_000), -1, 1.5, true, [], {}];
const INVALID_VALUES_BY_FIELD_NAME = {
  amountCents: [0, Number.MAX_SAFE_INTEGER],
  paidAt: ['2027-02-30T12:00:00Z', '0001-01-01T00:00:00Z'],
  pixKey: [{ type: 'email', value: 'a\0b' }],
};

/** Text from another bank is cleaned instead of refused. */
const CLEANED_FIELD_NAMES = ['txid', 'description'];

function buildPayment() {
  return {
    ...CARD,
    paymentId: randomUUID(),
    amountCents: 10_000,
    paidAt: '2027-01-08T17:00:00Z',
    authorizationCode: '604211',
  };
}

const EVENT_TYPES = webhookHandlers.map(handler => handler.eventType);

/** By event type. The test fails for a new type until it has a builder. */
const DATA_BUILDERS = {
  'charge.paid': ({ reference }) => ({ ...buildPayment(), reference }),
  'charge.declined': ({ reference }) => ({ ...CARD, reference, declineReason: 'card_blocked' }),
  'charge.canceled': ({ reference }) => ({ reference }),
  'machine.sale_approved': async ({ merchant }) => ({
    ...buildPayment(),
    machineReference: (await pairMachine(merchant)).cardMachineId,
    cardFunding: 'credit',
    installments: 1,
  }),
  'refund.updated': () => ({ reference: randomUUID(), status: 'completed' }),
  'payout.updated': () => ({
    reference: randomUUID(),
    status: 'failed',
    failureReason: 'account_closed',
  }),
  'pix.received': ({ merchant }) => ({
    endToEndId: randomBytes(16).toString('hex'),
    pixKey: { type: 'email', value: merchant.email },
    txid: null,
    amountCents: 10_000,
    description: null,
    payer: { name: 'Paulo Nogueira', taxId: '98765432100', bankName: 'Itaú Unibanco' },
  }),
};

describe('invalid data in a signed event', () => {
  it.each(EVENT_TYPES)('gets a 422 from each field of %s', async type => {
    const merchant = await createMerchant();
    const { id: reference } = await createOpenCharge(merchant, 'slip');
    const data = await DATA_BUILDERS[type]({ merchant, reference });

    const unrefusedInputs = [];
    for (const name of Object.keys(data).filter(key => !CLEANED_FIELD_NAMES.includes(key))) {
      for (const value of [...INVALID_VALUES, ...(INVALID_VALUES_BY_FIELD_NAME[name] ?? [])]) {
        const status = await sendEvent({ type, data: { ...data, [name]: value } });
        if (status !== 422) {
          unrefusedInputs.push(`${name} = ${inspect(value, { maxStringLength: 20 })}: ${status}`);
        }
      }
    }

    expect(unrefusedInputs).toEqual([]);
    expect(await sendEvent({ type, data })).toBe(204);
  });
});
