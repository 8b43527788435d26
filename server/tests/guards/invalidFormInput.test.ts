import { describe, expect, it } from 'vitest';
import { createSampleRecovery } from '../../dev/seed/sampleDocuments';
import {
  createReviewer,
  getHiddenValue,
  signInNewReviewer,
  submitSignIn,
} from '../support/backOffice';
import { createPublicCharge, submitCard } from '../support/buyer';
import { fillPathParameters, PAGE_ROUTES } from '../support/pageRoutes';
import { APPROVED_CARD, getResource } from '../support/requests';
import { createMerchant, dependencies } from '../support/server';

const INVALID_VALUES = ['\0', 'a\0b', '9'.repeat(5_000), ['a', 'b']];
const OVERSIZED_FORM_VALUE = 'a'.repeat(20_000);

function listPaths(method) {
  return PAGE_ROUTES.filter(route => route.method === method).map(route => route.path);
}

/** By path. The test fails for a new form until it has a builder. */
const FORM_BUILDERS = {
  '/pay/:token': async () => {
    const { path } = await createPublicCharge();
    return { validFields: APPROVED_CARD, submitForm: fields => submitCard(path, fields) };
  },
  '/back-office/sign-in': async () => ({
    validFields: await createReviewer(),
    submitForm: submitSignIn,
  }),
  '/back-office/merchants/:merchantId': async () => {
    const { getPage, postForm, csrfToken } = await signInNewReviewer();
    const merchant = await createMerchant({ status: 'pending_review' });
    const path = `/back-office/merchants/${merchant.id}`;
    const version = getHiddenValue(await getPage(path), 'version');
    return {
      validFields: { csrfToken, version, decision: 'application_rejected', reason: 'Blurred ID' },
      submitForm: fields => postForm(path, fields),
    };
  },
  '/back-office/sign-out': async () => {
    const { postForm, csrfToken } = await signInNewReviewer();
    return {
      validFields: { csrfToken },
      submitForm: fields => postForm('/back-office/sign-out', fields),
    };
  },
  '/back-office/recoveries/:recoveryId': async () => {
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

const FORM_PATHS = listPaths('post');
const PARAMETERIZED_PATHS = listPaths('get').filter(path => path.includes(':'));

describe('invalid input on a web page', () => {
  it.each(FORM_PATHS)('gets a 4xx from each field of the form at %s', async path => {
    const { validFields, submitForm } = await FORM_BUILDERS[path]();

    for (const fieldName of Object.keys(validFields)) {
      for (const value of [...INVALID_VALUES, OVERSIZED_FORM_VALUE, '', undefined]) {
        const { clientError, status } = await submitForm({ ...validFields, [fieldName]: value });
        expect(clientError, `${fieldName} = ${String(value).slice(0, 9)}: ${status}`).toBe(true);
      }
    }

    expect((await submitForm(validFields)).status).toBe(303);
  });

  it.each([...PARAMETERIZED_PATHS, '/assets/:name'])('gets a 4xx from the path %s', async path => {
    const { getPage } = await signInNewReviewer();

    for (const segment of [...INVALID_VALUES.map(encodeURIComponent), '%E0%A4']) {
      const { clientError, status } = await getPage(fillPathParameters(path, segment));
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

  it.each(['lang', 'attempt', 'saved'])('is ignored in the optional %s parameter', async name => {
    const { getPage } = await signInNewReviewer();
    const { path: checkoutPath } = await createPublicCharge();

    for (const value of INVALID_VALUES) {
      expect((await getPage(checkoutPath).query({ [name]: value })).status).toBe(200);
      expect((await getPage('/back-office').query({ [name]: value })).status).toBe(200);
    }
  });
});
