import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createPaymentAttemptStore } from '../../../src/shared/storage/paymentAttempts';

function buildStoredAttempt(idempotencyKey) {
  return { attempt: { idempotencyKey, request: {} }, statusRouteName: 'OutgoingStatus' };
}

it('keeps both of two attempts that are saved concurrently', async () => {
  const store = createPaymentAttemptStore(createMemoryStorage(), 'merchant-1');

  await Promise.all(['first', 'second'].map(key => store.saveAttempt(buildStoredAttempt(key))));

  expect(await store.listAttempts()).toHaveLength(2);
});

it('does not list an attempt whose removal has started', async () => {
  const store = createPaymentAttemptStore(createMemoryStorage(), 'merchant-1');
  await store.saveAttempt(buildStoredAttempt('first'));

  store.removeAttempt('first');

  expect(await store.listAttempts()).toEqual([]);
});
