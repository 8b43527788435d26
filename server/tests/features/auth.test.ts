import { expect, it } from 'vitest';
import {
  advanceMinutes,
  countOutcomes,
  createMerchant,
  requestAs,
  runInParallel,
} from '../support/server';

function signIn(email, password) {
  return requestAs().post('/auth/login').send({ email, password });
}

it('returns a token that identifies the merchant', async () => {
  const merchant = await createMerchant();

  const { body: session } = await signIn(merchant.email, merchant.password);

  expect((await requestAs(session).get('/me')).body.id).toBe(merchant.id);
});

it('accepts an e-mail with surrounding spaces and capitals', async () => {
  const merchant = await createMerchant({ email: 'ana@example.com' });

  const response = await signIn('\u00a0Ana@Example.com\n', merchant.password);

  expect(response.status).toBe(200);
});

it('responds identically to a wrong password and an unknown e-mail', async () => {
  const merchant = await createMerchant();

  const wrongPassword = await signIn(merchant.email, 'wrong-password');
  const unknownEmail = await signIn('nobody@example.com', 'wrong-password');

  expect(wrongPassword.body.code).toBe('invalid_credentials');
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

it('limits parallel password guesses for one e-mail to ten', async () => {
  const merchant = await createMerchant();

  const responses = await runInParallel(15, index => signIn(merchant.email, `guess-${index}`));

  expect(countOutcomes(responses)).toEqual({ invalid_credentials: 10, rate_limited: 5 });
});

it('revokes the token on sign-out', async () => {
  const merchant = await createMerchant();

  await requestAs(merchant).post('/auth/logout');

  expect((await requestAs(merchant).get('/me')).status).toBe(401);
});

it('expires a session after 90 days', async () => {
  const merchant = await createMerchant();

  advanceMinutes(90 * 24 * 60);

  expect((await requestAs(merchant).get('/me')).status).toBe(401);
});
