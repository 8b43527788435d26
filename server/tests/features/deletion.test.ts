import { describe, expect, it } from 'vitest';
import { createSampleRecovery } from '../../dev/seed/sampleDocuments';
import { getMerchant } from '../../src/features/merchants/queries';
import { signInNewReviewer } from '../support/backOffice';
import { createOpenCharge, postOpenCharge } from '../support/charges';
import {
  createCharge,
  getResource,
  lookUpPix,
  postPix,
  preparePix,
  sendPix,
} from '../support/requests';
import {
  advanceMinutes,
  createMerchant,
  database,
  dependencies,
  queueFault,
  requestAs,
  runControl,
  runInParallel,
  runJobs,
} from '../support/server';
import { isSignedIn, postSignIn, signInOtherDevice } from '../support/sessions';

function deleteAccount(merchant, pin = merchant.pin) {
  return requestAs(merchant).delete('/me').send({ pin });
}

async function createMerchantWithEveryBlocker() {
  const merchant = await createMerchant({ balanceCents: 20_000 });
  await createCharge(merchant).expect(201);
  await createOpenCharge(merchant, 'link');
  await createOpenCharge(merchant, 'slip');
  queueFault('pending', '/payouts');
  await sendPix(merchant, { amountCents: 8_000 });
  return merchant;
}

describe('a refused deletion', () => {
  it('is announced with the count and amount of each blocker', async () => {
    const merchant = await createMerchantWithEveryBlocker();

    expect((await getResource(merchant, '/me/deletion-blockers')).items).toEqual([
      { type: 'balance', count: 1, amountCents: 20_000 },
      { type: 'pending_movement', count: 1, amountCents: 8_000 },
      { type: 'unsettled_sale', count: 1, amountCents: 9_651 },
      { type: 'open_charge', count: 2, amountCents: 20_000 },
    ]);
  });

  it('names every blocker', async () => {
    const response = await deleteAccount(await createMerchantWithEveryBlocker());

    expect(response.body).toMatchObject({
      status: 409,
      code: 'deletion_refused',
      blockers: ['balance', 'pending_movement', 'unsettled_sale', 'open_charge'],
    });
  });

  it.each([
    ['a balance of one cent', { balanceCents: 1 }, undefined, 'deletion_refused'],
    ['a wrong PIN', {}, '000000', 'wrong_pin'],
    ['a block', { status: 'blocked' }, undefined, 'merchant_not_active'],
  ])('keeps the account after %s', async (_cause, options, pin, expectedCode) => {
    const merchant = await createMerchant(options);

    const response = await deleteAccount(merchant, pin);

    expect(response.body.code).toBe(expectedCode);
    expect(await isSignedIn(merchant)).toBe(true);
  });
});

describe('a deleted account', () => {
  it('is signed out on every device', async () => {
    const merchant = await createMerchant();
    const otherDevice = await signInOtherDevice(merchant);

    await deleteAccount(merchant).expect(204);

    expect(await isSignedIn(merchant)).toBe(false);
    expect(await isSignedIn(otherDevice)).toBe(false);
  });

  it('is named as the cause of the 401 that answers a repeated deletion', async () => {
    const merchant = await createMerchant();
    await deleteAccount(merchant);

    const response = await deleteAccount(merchant);

    expect(response.body).toMatchObject({ code: 'unauthorized', isAccountDeleted: true });
  });

  it('is not revealed to a device that was signed out earlier', async () => {
    const merchant = await createMerchant();
    const otherDevice = await signInOtherDevice(merchant);
    await requestAs(otherDevice).post('/auth/logout');
    await deleteAccount(merchant);

    const response = await requestAs(otherDevice).get('/me').expect(401);

    expect(response.body).not.toHaveProperty('isAccountDeleted');
  });

  it('leaves no token hash once its sessions would have expired', async () => {
    await deleteAccount(await createMerchant());
    advanceMinutes(90 * 24 * 60);

    await runJobs();

    expect(await database.selectFrom('deletedAccountTokens').selectAll().execute()).toEqual([]);
  });

  it('cannot sign in', async () => {
    const merchant = await createMerchant();

    await deleteAccount(merchant);

    expect((await postSignIn(merchant)).body.code).toBe('invalid_credentials');
  });

  it('is not found by its Pix key', async () => {
    const merchant = await createMerchant();

    await deleteAccount(merchant);

    expect((await lookUpPix(await createMerchant(), merchant.email)).body.code).toBe(
      'recipient_not_found',
    );
  });

  it('has its card machines unpaired', async () => {
    const merchant = await createMerchant();
    const { pairingCode } = await runControl('/machines', {});
    await requestAs(merchant)
      .post('/card-machines')
      .send({ pairingCode, name: 'Counter' })
      .expect(201);

    await deleteAccount(merchant);
    await runJobs();

    const machines = database.selectFrom('cardMachines').where('merchantId', '=', merchant.id);
    expect(await machines.select('status').execute()).toEqual([{ status: 'removed' }]);
  });

  it('retains its financial records', async () => {
    const merchant = await createMerchant({ balanceCents: 8_000 });
    await sendPix(merchant, { amountCents: 8_000 });

    await deleteAccount(merchant).expect(204);

    const entries = database
      .selectFrom('ledgerEntries')
      .where('accountId', '=', merchant.accountId);
    expect(await entries.select('amountCents').orderBy('id').execute()).toEqual([
      { amountCents: 8_000 },
      { amountCents: -8_000 },
    ]);
  });

  it('frees its e-mail and tax ID for a new registration', async () => {
    const merchant = await createMerchant();
    const profile = await getResource(merchant, '/me');
    await deleteAccount(merchant);

    const response = await requestAs()
      .post('/auth/register')
      .send({ ...profile, password: 'another password' });

    expect(response.status).toBe(201);
  });
});

describe('a deletion in parallel', () => {
  async function countSuccesses(requests) {
    return (await Promise.all(requests)).filter(response => response.ok).length;
  }

  it('with a credit lets exactly one of the two succeed', async () => {
    const successCounts = await runInParallel(10, async () => {
      const merchant = await createMerchant();
      const sender = await createMerchant({ balanceCents: 8_000 });
      const pixRequest = await preparePix(sender, { pixKeyOrCode: merchant.email });
      return countSuccesses([deleteAccount(merchant), postPix(sender, pixRequest)]);
    });

    expect(new Set(successCounts)).toEqual(new Set([1]));
  });

  it('with a charge lets exactly one of the two succeed', async () => {
    const successCounts = await runInParallel(10, async () => {
      const merchant = await createMerchant();
      return countSuccesses([deleteAccount(merchant), postOpenCharge(merchant, 'link')]);
    });

    expect(new Set(successCounts)).toEqual(new Set([1]));
  });
});

describe('the deletion of an application', () => {
  function deleteApplication(merchant, password = merchant.password) {
    return requestAs(merchant).delete('/application').send({ password });
  }

  it.each(['draft', 'pending_review', 'rejected'])('signs out a %s applicant', async status => {
    const applicant = await createMerchant({ status, pin: null });

    await deleteApplication(applicant).expect(204);

    expect(await isSignedIn(applicant)).toBe(false);
  });

  it.each([
    ['a wrong password', 'pending_review', 'wrong password', 'wrong_password'],
    ['an approval', 'active', undefined, 'deletion_refused'],
    ['a block', 'blocked', undefined, 'deletion_refused'],
  ])('is refused after %s', async (_cause, status, password, expectedCode) => {
    const merchant = await createMerchant({ status });

    const response = await deleteApplication(merchant, password);

    expect(response.body.code).toBe(expectedCode);
    expect(await isSignedIn(merchant)).toBe(true);
  });

  it('is refused after five wrong passwords', async () => {
    const applicant = await createMerchant({ status: 'draft' });
    await runInParallel(5, () => deleteApplication(applicant, 'wrong password'));

    expect((await deleteApplication(applicant)).body.code).toBe('rate_limited');
  });

  it.each([
    ['ID photos', 'documents', ['ENOENT', 'ENOENT', 'ENOENT']],
    ['recovery selfie', 'recoveryRequests', ['ENOENT']],
  ] as const)('deletes the files of the %s', async (_photos, table, expectedCodes) => {
    const applicant = await createMerchant({ status: 'rejected' });
    await createSampleRecovery(dependencies, applicant);
    const photos = await database
      .selectFrom(table)
      .select('storagePath')
      .where('merchantId', '=', applicant.id)
      .execute();

    await deleteApplication(applicant);

    const reads = photos.map(({ storagePath }) =>
      dependencies.documentStore.readFile(storagePath).catch(error => error.code),
    );
    expect(await Promise.all(reads)).toEqual(expectedCodes);
  });

  it('erases the contact details', async () => {
    const applicant = await createMerchant({ status: 'pending_review' });

    await deleteApplication(applicant);

    const merchants = database.selectFrom('merchants').where('id', '=', applicant.id);
    expect(await merchants.selectAll().executeTakeFirst()).toMatchObject({
      phone: '',
      email: '',
    });
  });

  it('erases the address', async () => {
    const applicant = await createMerchant({ status: 'pending_review' });

    await deleteApplication(applicant);

    const { address } = await getMerchant(database, applicant.id);
    expect(Object.values(address).join('')).toBe('');
  });

  it('leaves a back-office page without an address', async () => {
    const applicant = await createMerchant({ status: 'pending_review' });
    const reviewer = await signInNewReviewer();

    await deleteApplication(applicant);

    const page = await reviewer.getPage(`/back-office/merchants/${applicant.id}`).expect(200);
    expect(page.text).not.toContain('Rendeiras');
  });

  it('is not revealed to the sender of a recovery request', async () => {
    const applicant = await createMerchant({ status: 'pending_review' });
    const { secret } = await createSampleRecovery(dependencies, applicant);

    await deleteApplication(applicant);

    const response = await requestAs().post('/recovery/status').send({ secret });
    expect(response.body.status).toBe('pending');
  });
});
