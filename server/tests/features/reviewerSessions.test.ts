import { describe, expect, it } from 'vitest';
import { saveReviewer } from '../../src/features/backOffice/reviewerService';
import {
  createReviewer,
  openMerchantPage,
  SIGN_IN_PATH,
  signInNewReviewer,
  submitSignIn,
} from '../support/backOffice';
import { getResource } from '../support/requests';
import {
  advanceMinutes,
  createMerchant,
  database,
  requestAs,
  runInParallel,
} from '../support/server';

describe('reviewer sign-in', () => {
  it('sets a secure, HTTP-only, same-site cookie', async () => {
    const response = await submitSignIn(await createReviewer());

    expect(response.headers['set-cookie']).toEqual([
      expect.stringMatching(/^__Host-reviewer=[\w-]{43}; Path=\/; HttpOnly; Secure; SameSite=Lax$/),
    ]);
  });

  it('refuses a wrong password', async () => {
    const { email } = await createReviewer();

    const response = await submitSignIn({ email, password: 'wrong-password' });

    expect(response.status).toBe(422);
    expect(response.headers['set-cookie']).toBeUndefined();
  });

  it("refuses a merchant's credentials", async () => {
    const { email, password } = await createMerchant();

    expect((await submitSignIn({ email, password })).status).toBe(422);
  });

  it('refuses the correct password after five wrong ones', async () => {
    const reviewer = await createReviewer();
    await runInParallel(5, () => submitSignIn({ ...reviewer, password: 'wrong-password' }));

    expect((await submitSignIn(reviewer)).status).toBe(429);
  });
});

describe('reviewer session', () => {
  it('is stored as a hash', async () => {
    const { cookie } = await signInNewReviewer();

    const sessions = await database.selectFrom('reviewerSessions').selectAll().execute();

    expect(JSON.stringify(sessions)).not.toContain(cookie.split('=')[1]);
  });

  it.each([
    ['after eight hours', () => advanceMinutes(480)],
    ['at sign-out', reviewer => reviewer.postForm('/back-office/sign-out')],
    [
      'with a new password',
      ({ email }) => saveReviewer(database, { email, password: 'another-password' }),
    ],
  ])('ends %s', async (_name, endSession) => {
    const reviewer = await signInNewReviewer();

    await endSession(reviewer);

    expect((await reviewer.getPage('/back-office')).headers.location).toBe(SIGN_IN_PATH);
  });

  it.each(['', '/merchants', '/recoveries', '/unclaimed-balances', '/audit-log'])(
    'is required at /back-office%s',
    async path => {
      const response = await requestAs().get(`/back-office${path}`);

      expect(response.headers.location).toBe(SIGN_IN_PATH);
    },
  );

  it("is not granted by a merchant's token", async () => {
    const merchant = await createMerchant();

    const response = await requestAs(merchant)
      .get('/back-office')
      .set('Cookie', `__Host-reviewer=${merchant.token}`);

    expect(response.headers.location).toBe(SIGN_IN_PATH);
  });
});

describe('CSRF protection', () => {
  it.each([
    ['no token', async () => undefined],
    ["another session's token", async () => (await signInNewReviewer()).csrfToken],
  ])('refuses a decision with %s', async (_name, getCsrfToken) => {
    const merchant = await createMerchant({ status: 'pending_review' });
    const submitDecision = await openMerchantPage(await signInNewReviewer(), merchant);

    const response = await submitDecision('application_approved', {
      csrfToken: await getCsrfToken(),
    });

    expect(response.status).toBe(403);
    expect((await getResource(merchant, '/me')).status).toBe('pending_review');
  });

  it('refuses a sign-in without a token', async () => {
    const credentials = await createReviewer();

    const response = await requestAs().post(SIGN_IN_PATH).type('form').send(credentials);

    expect(response.status).toBe(403);
  });
});
