import { describe, expect, it } from 'vitest';
import { createSampleRecovery } from '../../dev/seed/sampleDocuments';
import {
  createReviewer,
  getHiddenValue,
  signInNewReviewer,
  submitSignIn,
} from '../support/backOffice';
import { createPublicCharge, submitCard } from '../support/buyer';
import { APPROVED_CARD, getResource } from '../support/requests';
import { createMerchant, dependencies } from '../support/server';

const INVALID_VALUES = ['\0', 'a\0b', '9'.repeat(5_000), ['a', 'b']];
const OVERSIZED_FORM_VALUE = 'a'.repeat(20_000);

const FORM_BUILDERS = {
  checkout: async () => {
    const { path } = await createPublicCharge();
    return { validFields: APPROVED_CARD, submitForm: fields => submitCard(path, fields) };
  },
  'reviewer sign-in': async () => ({
    validFields: await createReviewer(),
    submitForm: submitSignIn,
  }),
  'merchant decision': async () => {
    const { getPage, postForm, csrfToken } = await signInNewReviewer();
    const merchant = await createMerchant({ status: 'pending_review' });
    const path = `/back-office/merchants/${merchant.id}`;
    const version = getHiddenValue(await getPage(path), 'version');
    return {
      validFields: { csrfToken, version, decision: 'application_rejected', reason: 'Blurred ID' },
      submitForm: fields => postForm(path, fields),
    };
  },
  'recovery decision': async () => {
    const { postForm, csrfToken } = await signInNewReviewer();
    const merchant = await createMerchant();
    await createSampleRecovery(dependencies, merchant);
    const { items } = await getResource(merchant, '/recovery-requests');
    return {
      validFields: { csrfToken, decision: 'recovery_approved' },
      submitForm: fields => postForm(`/back-office/recoveries/${items[0].id}`, fields),
    };
  },
};

describe('invalid input on a web page', () => {
  it.each(Object.keys(FORM_BUILDERS))('gets a 4xx from each field of the %s form', async name => {
    const { validFields, submitForm } = await FORM_BUILDERS[name]();

    for (const fieldName of Object.keys(validFields)) {
      for (const value of [...INVALID_VALUES, OVERSIZED_FORM_VALUE, '', undefined]) {
        const { clientError, status } = await submitForm({ ...validFields, [fieldName]: value });
        expect(clientError, `${fieldName} = ${String(value).slice(0, 9)}: ${status}`).toBe(true);
      }
    }

    expect((await submitForm(validFields)).status).toBe(303);
  });

  it.each([
    '/pay/VALUE',
    '/slip/VALUE',
    '/slip/VALUE/pdf',
    '/assets/VALUE',
    '/back-office/merchants/VALUE',
    '/back-office/merchants/VALUE/photos/VALUE',
    '/back-office/recoveries/VALUE',
    '/back-office/recoveries/VALUE/selfie',
  ])('gets a 4xx from the path %s', async pathTemplate => {
    const { getPage } = await signInNewReviewer();

    for (const segment of [...INVALID_VALUES.map(encodeURIComponent), '%E0%A4']) {
      const { clientError, status } = await getPage(pathTemplate.replaceAll('VALUE', segment));
      expect(clientError, `${segment.slice(0, 9)}: ${status}`).toBe(true);
    }
  });

  it.each([
    ['search', '/back-office/merchants'],
    ['cursor', '/back-office/audit-log'],
    ['limit', '/back-office/audit-log'],
  ])('gets a 422 from the %s parameter of %s', async (name, path) => {
    const { getPage } = await signInNewReviewer();

    for (const value of INVALID_VALUES) {
      expect((await getPage(path).query({ [name]: value })).status).toBe(422);
    }
  });
});
