import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createSampleRecovery } from '../../dev/seed/sampleDocuments';
import {
  getSubjectVersion,
  loadReviewSubject,
} from '../../src/features/backOffice/decisionService';
import { findMatchedRecovery } from '../../src/features/backOffice/recoveryQueries';
import { getMerchant } from '../../src/features/merchants/queries';
import { openMerchantPage, SIGN_IN_PATH, signInNewReviewer } from '../support/backOffice';
import { createCharge, getResource } from '../support/requests';
import {
  countOutcomes,
  createMerchant,
  database,
  dependencies,
  requestAs,
} from '../support/server';

let reviewer;

beforeEach(async () => {
  reviewer = await signInNewReviewer();
});

function listAuditEntries(merchant) {
  return database
    .selectFrom('auditEntries')
    .select(['action', 'reason'])
    .where('merchantId', '=', merchant.id)
    .execute();
}

async function createRecovery() {
  const merchant = await createMerchant({ status: 'pending_review' });
  await createSampleRecovery(dependencies, merchant);
  const { id } = await database
    .selectFrom('recoveryRequests')
    .select('id')
    .where('merchantId', '=', merchant.id)
    .executeTakeFirstOrThrow();
  return { id, merchant, path: `/back-office/recoveries/${id}` };
}

async function listPhotoPaths(pagePath) {
  const { text } = await reviewer.getPage(pagePath);
  return text.match(/(?<=<img src=")\/back-office[^"]+/g);
}

describe('queue', () => {
  it('lists submitted applications and no draft', async () => {
    const submitted = await createMerchant({ status: 'pending_review' });
    const draft = await createMerchant({ status: 'draft' });

    const { text } = await reviewer.getPage('/back-office');

    expect(text).toContain(submitted.email);
    expect(text).not.toContain(draft.email);
  });

  it('shows a trade name of <script> as text', async () => {
    await createMerchant({ status: 'pending_review', tradeName: '<script>' });

    expect((await reviewer.getPage('/back-office')).text).toContain('<td>&lt;script&gt;</td>');
  });
});

describe('decisions', () => {
  it.each([
    ['application_approved', 'pending_review', 'active', null],
    ['application_rejected', 'pending_review', 'rejected', 'Blurred photo'],
    ['account_blocked', 'active', 'blocked', 'Suspected fraud'],
    ['account_unblocked', 'blocked', 'active', null],
  ])(
    '%s moves %s to %s, with a notification and an audit entry',
    async (decision, status, expectedStatus, reason) => {
      const merchant = await createMerchant({ status });
      const submitDecision = await openMerchantPage(reviewer, merchant);

      await submitDecision(decision, { reason }).expect(303);

      expect((await getResource(merchant, '/me')).status).toBe(expectedStatus);
      expect((await getResource(merchant, '/notifications')).items).toMatchObject([
        { type: decision },
      ]);
      expect(await listAuditEntries(merchant)).toEqual([{ action: decision, reason }]);
    },
  );

  it.each([
    ['application_rejected', 'pending_review', 'First line. Second line.'],
    ['account_blocked', 'active', null],
  ])(
    'after %s of a %s merchant, the app reads the reason %s',
    async (decision, status, expectedReason) => {
      const merchant = await createMerchant({ status });
      const submitDecision = await openMerchantPage(reviewer, merchant);

      await submitDecision(decision, { reason: 'First line.\r\nSecond line.' }).expect(303);

      expect((await getResource(merchant, '/me')).rejectReason).toBe(expectedReason);
    },
  );

  it('stops the charges of a blocked merchant', async () => {
    const merchant = await createMerchant();
    const submitDecision = await openMerchantPage(reviewer, merchant);

    await submitDecision('account_blocked', { reason: 'Suspected fraud' });

    expect((await createCharge(merchant)).body.code).toBe('merchant_not_active');
  });

  it('refuses a rejection without a reason', async () => {
    const submitDecision = await openMerchantPage(
      reviewer,
      await createMerchant({ status: 'pending_review' }),
    );

    expect((await submitDecision('application_rejected', { reason: ' ' })).status).toBe(422);
  });

  it('refuses to approve a draft', async () => {
    const { id } = await createMerchant({ status: 'draft' });
    const subject = await loadReviewSubject(database, await getMerchant(database, id));
    const version = getSubjectVersion(subject);

    const response = await reviewer.postForm(`/back-office/merchants/${id}`, {
      decision: 'application_approved',
      version,
    });

    expect(response.status).toBe(409);
  });

  it.each([
    [
      'name',
      id =>
        database.updateTable('merchants').set({ legalName: 'Outra Pessoa' }).where('id', '=', id),
    ],
    [
      'selfie',
      id =>
        database
          .updateTable('documents')
          .set({ id: randomUUID() })
          .where('merchantId', '=', id)
          .where('kind', '=', 'selfie'),
    ],
  ])(
    'refuses an approval when the %s changed after the page was loaded',
    async (_name, buildChange) => {
      const merchant = await createMerchant({ status: 'pending_review' });
      const submitDecision = await openMerchantPage(reviewer, merchant);
      await buildChange(merchant.id).execute();

      expect((await submitDecision('application_approved')).status).toBe(409);
      expect((await getResource(merchant, '/me')).status).toBe('pending_review');
    },
  );

  it('saves one of two simultaneous decisions', async () => {
    const submitDecision = await openMerchantPage(
      reviewer,
      await createMerchant({ status: 'pending_review' }),
    );

    const responses = await Promise.all([
      submitDecision('application_approved'),
      submitDecision('application_rejected', { reason: 'Blurred photo' }),
    ]);

    expect(countOutcomes(responses)).toEqual({ 303: 1, 409: 1 });
  });
});

describe('photos', () => {
  it('serves the recovery selfie and the three registration photos to a reviewer, uncached', async () => {
    const photoPaths = await listPhotoPaths((await createRecovery()).path);

    const responses = await Promise.all(photoPaths.map(reviewer.getPage));

    expect(responses.map(({ type, headers }) => `${type} ${headers['cache-control']}`)).toEqual(
      Array(4).fill('image/jpeg no-store'),
    );
  });

  it.each([
    ['an anonymous visitor', () => requestAs()],
    ['the merchant', merchant => requestAs(merchant)],
  ])('serves none to %s', async (_name, createClient) => {
    const { merchant, path } = await createRecovery();
    const photoPaths = await listPhotoPaths(path);

    const responses = await Promise.all(
      photoPaths.map(photoPath => createClient(merchant).get(photoPath)),
    );

    expect(responses.map(({ headers }) => headers.location)).toEqual(Array(4).fill(SIGN_IN_PATH));
  });
});

describe('search', () => {
  beforeAll(async () => {
    await createMerchant({
      legalName: "Conceição Sant'Anna",
      tradeName: 'Doces & Cia',
      email: 'ceica@example.com',
      taxId: '12ABC34501DE35',
      phone: '+5511987650000',
    });
  });

  it.each(['santanna conceicao', 'DOCES & cia', 'ceica@', '12.abc.345/01de-35', '(11) 98765-0000'])(
    'finds one merchant by %s',
    async search => {
      const { text } = await reviewer.getPage('/back-office/merchants').query({ search });

      expect(text.match(/[\w-]+@example\.com/g)).toEqual(['ceica@example.com']);
    },
  );

  it('takes % literally', async () => {
    const { text } = await reviewer.getPage('/back-office/merchants').query({ search: '%' });

    expect(text).toContain('No merchant found');
  });
});

describe('audit log', () => {
  it('continues with older entries on the next page', async () => {
    const laterReviewer = await signInNewReviewer();

    const firstPage = await laterReviewer.getPage('/back-office/audit-log?limit=1');
    const nextPage = await laterReviewer.getPage(
      firstPage.text.match(/rel="next" href="(.+?)"/)[1],
    );

    expect(firstPage.text).not.toContain(`<td>${reviewer.email}`);
    expect(nextPage.text).toContain(`<td>${reviewer.email}`);
    expect(nextPage.text).not.toContain(`<td>${laterReviewer.email}`);
  });
});

describe('recoveries', () => {
  it.each([
    ['recovery_approved', 'approved'],
    ['recovery_rejected', 'rejected'],
  ])('%s makes the request %s, with an audit entry', async (decision, expectedStatus) => {
    const { id, merchant, path } = await createRecovery();

    await reviewer.postForm(path, { decision }).expect(303);

    expect((await findMatchedRecovery(database, id)).status).toBe(expectedStatus);
    expect(await listAuditEntries(merchant)).toEqual([{ action: decision, reason: null }]);
  });

  it('refuses to approve a request that the owner canceled', async () => {
    const { id, merchant, path } = await createRecovery();
    await requestAs(merchant).delete(`/recovery-requests/${id}`).expect(204);

    expect((await reviewer.postForm(path, { decision: 'recovery_approved' })).status).toBe(409);
  });
});
