import { randomUUID } from 'node:crypto';
import { saveReviewer } from '../../src/features/backOffice/reviewerService';
import { database, requestAs } from './server';

export const SIGN_IN_PATH = '/back-office/sign-in';

export function getHiddenValue(page, name) {
  return page.text.match(new RegExp(`name="${name}" value="([^"]*)"`))?.[1];
}

export function getCookie(response) {
  return response.headers['set-cookie'][0].split(';')[0];
}

export async function createReviewer() {
  const credentials = { email: `${randomUUID()}@tilim.example`, password: 'reviewer-password' };
  await saveReviewer(database, credentials);
  return credentials;
}

export async function submitSignIn(credentials) {
  const page = await requestAs().get(SIGN_IN_PATH);
  return requestAs()
    .post(SIGN_IN_PATH)
    .set('Cookie', getCookie(page))
    .type('form')
    .send({ ...credentials, csrfToken: getHiddenValue(page, 'csrfToken') });
}

/** Returns a new reviewer with a session. `postForm` adds the session's CSRF token. */
export async function signInNewReviewer() {
  const credentials = await createReviewer();
  const cookie = getCookie(await submitSignIn(credentials));
  const getPage = path => requestAs().get(path).set({ Cookie: cookie, 'Accept-Language': 'en' });
  const csrfToken = getHiddenValue(await getPage('/back-office').expect(200), 'csrfToken');
  const postForm = (path, fields = {}) =>
    requestAs()
      .post(path)
      .set({ Cookie: cookie, 'Accept-Language': 'en' })
      .type('form')
      .send({ csrfToken, ...fields });
  return { ...credentials, cookie, csrfToken, getPage, postForm };
}

/** Loads the merchant's page and returns a function that submits a decision from it. */
export async function openMerchantPage(reviewer, merchant) {
  const path = `/back-office/merchants/${merchant.id}`;
  const version = getHiddenValue(await reviewer.getPage(path).expect(200), 'version');
  return (decision, fields = {}) => reviewer.postForm(path, { decision, version, ...fields });
}
