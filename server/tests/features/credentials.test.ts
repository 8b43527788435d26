import { describe, expect, it } from 'vitest';
import { countOutcomes, createMerchant, requestAs, runInParallel } from '../support/server';
import { isSignedIn, postSignIn, signInOtherDevice } from '../support/sessions';

describe('PUT /pin', () => {
  function changePin(merchant, currentPin = merchant.pin) {
    return requestAs(merchant).put('/pin').send({ currentPin, newPin: '905172' });
  }

  function verifyPin(merchant, pin) {
    return requestAs(merchant).post('/pin/verify').send({ pin });
  }

  it('replaces the PIN', async () => {
    const merchant = await createMerchant();

    await changePin(merchant).expect(204);

    expect((await verifyPin(merchant, '905172')).status).toBe(204);
    expect((await verifyPin(merchant, merchant.pin)).body.code).toBe('wrong_pin');
  });

  it('keeps the PIN when the current one is wrong', async () => {
    const merchant = await createMerchant();

    const response = await changePin(merchant, '000000');

    expect(response.body.code).toBe('wrong_pin');
    expect((await verifyPin(merchant, merchant.pin)).status).toBe(204);
  });

  it('shares one lock with POST /pin/verify', async () => {
    const merchant = await createMerchant();
    await verifyPin(merchant, '000000');
    await verifyPin(merchant, '000000');

    const response = await changePin(merchant, '000000');

    expect(response.body.code).toBe('pin_locked');
  });
});

describe('PUT /password', () => {
  function changePassword(merchant, overrides = {}) {
    return requestAs(merchant)
      .put('/password')
      .send({ currentPassword: merchant.password, newPassword: 'another password', ...overrides });
  }

  it('replaces the password', async () => {
    const merchant = await createMerchant();

    await changePassword(merchant).expect(204);

    expect((await postSignIn(merchant, { password: 'another password' })).status).toBe(200);
    expect((await postSignIn(merchant)).status).toBe(401);
  });

  it('signs out only the other devices', async () => {
    const merchant = await createMerchant();
    const otherDevice = await signInOtherDevice(merchant);

    await changePassword(merchant);

    expect(await isSignedIn(otherDevice)).toBe(false);
    expect(await isSignedIn(merchant)).toBe(true);
  });

  it.each([
    ['currentPassword', 'not the password', 403, 'wrong_password'],
    ['newPassword', 'short', 422, 'password_too_short'],
  ])('refuses the %s "%s"', async (field, value, status, code) => {
    const response = await changePassword(await createMerchant(), { [field]: value });

    expect(response.body).toMatchObject({ status, fieldErrors: [{ field, code }] });
  });

  it('allows five of 20 parallel guesses', async () => {
    const merchant = await createMerchant();

    const responses = await runInParallel(20, index =>
      changePassword(merchant, { currentPassword: `guess ${index}` }),
    );

    expect(countOutcomes(responses)).toEqual({ wrong_password: 5, rate_limited: 15 });
  });

  it('applies one of two parallel changes', async () => {
    const merchant = await createMerchant();

    const responses = await runInParallel(2, index =>
      changePassword(merchant, { newPassword: `new password ${index}` }),
    );

    expect(countOutcomes(responses)).toEqual({ 204: 1, wrong_password: 1 });
  });
});
