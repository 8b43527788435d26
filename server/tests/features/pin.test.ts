import { expect, it } from 'vitest';
import { hashPin, matchesPinHash } from '../../src/features/pin/pinHash';
import {
  advanceMinutes,
  countOutcomes,
  createMerchant,
  requestAs,
  runInParallel,
} from '../support/server';

function verifyPin(merchant, pin) {
  return requestAs(merchant).post('/pin/verify').send({ pin });
}

function enterWrongPins(merchant, count) {
  return runInParallel(count, index => verifyPin(merchant, String(100_000 + index)));
}

it('creates the first PIN', async () => {
  const merchant = await createMerchant({ pin: null });

  await requestAs(merchant).post('/pin').send({ pin: '905172' });

  expect((await verifyPin(merchant, '905172')).status).toBe(204);
});

it('does not let a token alone replace a PIN', async () => {
  const merchant = await createMerchant();

  const response = await requestAs(merchant).post('/pin').send({ pin: '905172' });

  expect(response.body.code).toBe('pin_already_set');
  expect((await verifyPin(merchant, merchant.pin)).status).toBe(204);
});

it('reports the remaining attempts after a wrong PIN', async () => {
  const response = await verifyPin(await createMerchant(), '000000');

  expect(response.body).toMatchObject({ status: 403, code: 'wrong_pin', remainingAttempts: 2 });
});

it('locks on the third of 50 parallel wrong PINs', async () => {
  const responses = await enterWrongPins(await createMerchant(), 50);

  expect(countOutcomes(responses)).toEqual({ wrong_pin: 2, pin_locked: 48 });
});

it('refuses the correct PIN while locked', async () => {
  const merchant = await createMerchant();
  await enterWrongPins(merchant, 3);
  advanceMinutes(29);

  const response = await verifyPin(merchant, merchant.pin);

  expect(response.body).toMatchObject({
    code: 'pin_locked',
    lockedUntil: '2027-01-08T17:30:00.000Z',
  });
});

it('gives three new attempts after 30 minutes', async () => {
  const merchant = await createMerchant();
  await enterWrongPins(merchant, 3);
  advanceMinutes(30);

  const response = await verifyPin(merchant, '000000');

  expect(response.body.remainingAttempts).toBe(2);
});

it('resets the failure count on a correct PIN', async () => {
  const merchant = await createMerchant();
  await enterWrongPins(merchant, 2);
  await verifyPin(merchant, merchant.pin);

  const response = await verifyPin(merchant, '000000');

  expect(response.body.remainingAttempts).toBe(2);
});

it('verifies a hash from an earlier key version', () => {
  const secretByVersion = { v1: 'first secret', v2: 'second secret' };
  const pinHash = hashPin({ currentVersion: 'v1', secretByVersion }, '482913');

  expect(matchesPinHash({ currentVersion: 'v2', secretByVersion }, pinHash, '482913')).toBe(true);
});
