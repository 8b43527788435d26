import type { OutgoingPayment } from '../../src/hooks/outgoing/outgoingPayment';
import { apiMock, getPostedBodies } from './apiMock';
import { pressButton, pressDigits, renderScreen } from './renderApp';

export const PIN = '246810';

export const PIX_PAYMENT: OutgoingPayment = {
  target: {
    type: 'pix',
    lookupId: 'lookup-1',
    pixKey: { type: 'email', value: 'carla@example.com' },
  },
  recipient: { name: 'Carla Tavares', taxId: '***.777.888-**', bankName: 'Banco do Brasil' },
  amountCents: 8_000,
};

export function renderPixReview() {
  return renderScreen('OutgoingReview', { payment: PIX_PAYMENT });
}

export async function confirmPayment() {
  await pressButton('Confirm');
  await pressDigits(PIN);
}

export function getSentKeys() {
  return getPostedBodies('/pix').map(body => body.idempotencyKey);
}

export async function getStoredAttempts(device) {
  return JSON.parse((await device.storage.getItem('paymentAttempts.merchant-1')) ?? '[]');
}

/** Makes `movement` the result of a lookup by the key of the first Pix that was sent. */
export function stubMovementLookup(movement) {
  apiMock.onGet('/movements').reply(({ params }) => {
    const isMatch = params.idempotencyKey && params.idempotencyKey === getSentKeys()[0];
    return [200, { items: isMatch ? [movement] : [], nextCursor: null, closingBalances: [] }];
  });
}
