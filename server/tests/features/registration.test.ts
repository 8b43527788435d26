import { generateCpf } from '@brazilian-utils/brazilian-utils';
import { describe, expect, it } from 'vitest';
import { ADDRESS, buildApplication } from '../support/merchants';
import { countOutcomes, createMerchant, requestAs, runInParallel } from '../support/server';

function registerMerchant(overrides = {}) {
  return requestAs()
    .post('/auth/register')
    .send(buildApplication({ password: 'correct horse', ...overrides }));
}

async function getProfile(session) {
  return (await requestAs(session).get('/me')).body;
}

describe('POST /auth/register', () => {
  it('signs in to a draft', async () => {
    const { body: session } = await registerMerchant().expect(201);

    expect(await getProfile(session)).toMatchObject({ status: 'draft', hasPin: false });
  });

  it('stores typed and pasted input in its clean form', async () => {
    const { body: session } = await registerMerchant({
      legalName: '  D’A\u0301vila\u00a0 21 Ltda. ',
      tradeName: ' ',
      taxId: '12.abc.345/01de-35',
      phone: '+55 (48) 9 9123-0001',
      email: ' Loja@Example.COM ',
      address: { ...ADDRESS, postalCode: '88.062-000', state: ' sc' },
    });

    expect(await getProfile(session)).toMatchObject({
      legalName: "D'Ávila 21 Ltda.",
      tradeName: null,
      taxId: '12ABC34501DE35',
      taxType: 'CNPJ',
      phone: '+5548991230001',
      email: 'loja@example.com',
      address: { postalCode: '88062000', state: 'SC' },
    });
  });

  it.each([
    [{ taxId: '123.456.789-00' }, 'taxId', 'invalid_tax_id'],
    [{ legalName: 'Marina' }, 'legalName', 'invalid_person_name'],
    [{ birthOrOpeningDate: '2009-01-09' }, 'birthOrOpeningDate', 'underage'],
    [{ birthOrOpeningDate: '1991-02-30' }, 'birthOrOpeningDate', 'invalid_date'],
    [{ phone: '(48) 3232-0001' }, 'phone', 'invalid_phone'],
    [{ password: 'short' }, 'password', 'password_too_short'],
    [{ address: { ...ADDRESS, postalCode: '8806' } }, 'address.postalCode', 'invalid_postal_code'],
    [{ address: { ...ADDRESS, state: 'XX' } }, 'address.state', 'invalid_state'],
    [{ address: { ...ADDRESS, city: '  ' } }, 'address.city', 'invalid_value'],
  ])('refuses %j at its field', async (overrides, field, code) => {
    const response = await registerMerchant(overrides);

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toEqual([{ field, code }]);
  });

  it('gives an e-mail to one of several parallel registrations', async () => {
    const responses = await runInParallel(3, () => registerMerchant({ email: 'one@example.com' }));

    expect(countOutcomes(responses)).toEqual({ 201: 1, email_taken: 2 });
  });

  it.each([
    ['draft', 201],
    ['rejected', 201],
    ['pending_review', 409],
    ['active', 409],
    ['blocked', 409],
  ])('answers the tax ID of a %s merchant with %i', async (status, expectedStatus) => {
    const { taxId } = await createMerchant({ status });

    expect((await registerMerchant({ taxId })).status).toBe(expectedStatus);
  });

  it('limits the attempts from one address', async () => {
    const { taxId } = await createMerchant();

    const responses = await runInParallel(61, () => registerMerchant({ taxId }));

    expect(countOutcomes(responses)).toEqual({ tax_id_taken: 60, rate_limited: 1 });
  });
});

describe('PUT /application', () => {
  it.each(['draft', 'rejected'])('edits a %s application', async status => {
    const merchant = await createMerchant({ status });

    await requestAs(merchant)
      .put('/application')
      .send(buildApplication({ tradeName: undefined }))
      .expect(200);

    expect(await getProfile(merchant)).toMatchObject({
      status,
      legalName: 'Marina Souza',
      tradeName: null,
    });
  });

  it.each(['pending_review', 'active', 'blocked'])('refuses a %s merchant', async status => {
    const merchant = await createMerchant({ status });

    const response = await requestAs(merchant).put('/application').send(buildApplication());

    expect(response.body.code).toBe('application_not_editable');
  });

  it("refuses another merchant's e-mail", async () => {
    const { email } = await createMerchant();
    const merchant = await createMerchant({ status: 'draft' });

    const response = await requestAs(merchant)
      .put('/application')
      .send(buildApplication({ email }));

    expect(response.body.fieldErrors).toEqual([{ field: 'email', code: 'email_taken' }]);
  });
});

describe('POST /application/submit', () => {
  it('returns a rejected application to review without its reason', async () => {
    const merchant = await createMerchant({ status: 'rejected', rejectReason: 'Blurred photo' });

    const response = await requestAs(merchant).post('/application/submit');

    expect(response.body).toMatchObject({ status: 'pending_review', rejectReason: null });
  });

  it.each([
    ['draft', 'documents_missing'],
    ['blocked', 'application_not_editable'],
  ])('refuses a %s merchant with %s', async (status, code) => {
    const merchant = await createMerchant({ status });

    expect((await requestAs(merchant).post('/application/submit')).body.code).toBe(code);
  });

  it('gives a tax ID to the first application that is submitted', async () => {
    const taxId = generateCpf();
    const merchants = await runInParallel(2, () => createMerchant({ status: 'rejected', taxId }));

    const responses = await runInParallel(2, index =>
      requestAs(merchants[index]).post('/application/submit'),
    );

    expect(countOutcomes(responses)).toEqual({ 200: 1, tax_id_taken: 1 });
  });
});
