import { expect, it } from 'vitest';
import {
  advanceMinutes,
  countOutcomes,
  createMerchant,
  requestAs,
  runInParallel,
} from '../support/server';
import { postSignIn } from '../support/sessions';

it('returns a token that identifies the merchant', async () => {
  const merchant = await createMerchant();

  const { body: session } = await postSignIn(merchant);

  expect((await requestAs(session).get('/me')).body.id).toBe(merchant.id);
});

it('accepts an e-mail with surrounding spaces and capitals', async () => {
  const merchant = await createMerchant({ email: 'ana@example.com' });

  const response = await postSignIn({
    email: '\u00a0Ana@Example.com\n',
    password: merchant.password,
  });

  expect(response.status).toBe(200);
});

it('responds identically to a wrong password and an unknown e-mail', async () => {
  const merchant = await createMerchant();

  const wrongPassword = await postSignIn({ email: merchant.email, password: 'wrong-password' });
  const unknownEmail = await postSignIn({
    email: 'nobody@example.com',
    password: 'wrong-password',
  });

  expect(wrongPassword.body.code).toBe('invalid_credentials');
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

it('limits parallel password guesses for one e-mail to ten', async () => {
  const merchant = await createMerchant();

  const responses = await runInParallel(15, index =>
    postSignIn({ email: merchant.email, password: `guess-${index}` }),
  );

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
