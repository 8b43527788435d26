import { beforeEach, describe, expect, it } from 'vitest';
import { readSamplePhoto } from '../../dev/seed/sampleDocuments';
import { approveRecovery, rejectRecovery } from '../../src/features/recovery/reviewService';
import { purgeUnmatchedRecoveries } from '../../src/features/recovery/service';
import { interruptAtAccountLock, waitForBlockedQueries } from '../support/locks';
import {
  advanceMinutes,
  countOutcomes,
  createMerchant,
  database,
  dependencies,
  requestAs,
  runInParallel,
} from '../support/server';
import { postSignIn } from '../support/sessions';

const LIFETIME_MINUTES = 48 * 60;
const UNKNOWN_IDENTITY = { email: 'nobody@example.com', taxId: '529.982.247-25' };
const selfie = await readSamplePhoto('selfie_with_id');
let merchant;

beforeEach(async () => {
  merchant = await createMerchant();
});

function requestRecovery({ email, taxId }) {
  return requestAs()
    .post('/recovery')
    .field({ email, taxId, deviceName: 'Galaxy A35' })
    .attach('file', selfie, 'photo.jpg');
}

async function getProgress({ secret }) {
  return (await requestAs().post('/recovery/status').send({ secret }).expect(200)).body;
}

async function createRecovery(identity = merchant) {
  const { body } = await requestRecovery(identity).expect(201);
  return { secret: body.secret, id: (await getProgress(body)).id };
}

async function createApprovedRecovery() {
  const recovery = await createRecovery();
  await approveRecovery(database, recovery.id, dependencies.clock.now());
  return recovery;
}

function completeRecovery({ secret }) {
  return requestAs()
    .post('/recovery/complete')
    .send({ secret, password: 'a new password', pin: '135790' });
}

function cancelRecovery({ id }, session = merchant) {
  return requestAs(session).delete(`/recovery-requests/${id}`);
}

async function listOpenRecoveries() {
  return (await requestAs(merchant).get('/recovery-requests')).body.items;
}

describe.each([
  ['an undecided request', () => createRecovery()],
  ['a request for an unknown account', () => createRecovery(UNKNOWN_IDENTITY)],
  [
    'a rejected request',
    async () => {
      const recovery = await createRecovery();
      await rejectRecovery(database, recovery.id, dependencies.clock.now());
      return recovery;
    },
  ],
  [
    'a canceled request',
    async () => {
      const recovery = await createRecovery();
      await cancelRecovery(recovery).expect(204);
      return recovery;
    },
  ],
])('%s', (_description, arrangeRecovery) => {
  it('is pending to the requester', async () => {
    const recovery = await arrangeRecovery();

    expect(await getProgress(recovery)).toEqual({
      id: recovery.id,
      status: 'pending',
      expiresAt: '2027-01-10T17:00:00.000Z',
    });
  });

  it('expires after 48 hours', async () => {
    const recovery = await arrangeRecovery();

    advanceMinutes(LIFETIME_MINUTES);
    await purgeUnmatchedRecoveries(dependencies);

    expect(await getProgress(recovery)).toEqual({ status: 'expired' });
  });

  it('cannot set credentials', async () => {
    expect((await completeRecovery(await arrangeRecovery())).body.code).toBe(
      'recovery_not_approved',
    );
  });
});

describe('a new request', () => {
  it('notifies the merchant', async () => {
    await createRecovery();

    const response = await requestAs(merchant).get('/notifications');

    expect(response.body.items).toMatchObject([{ type: 'recovery_requested' }]);
  });

  it('is listed for signed-in devices', async () => {
    const { id } = await createRecovery();

    expect(await listOpenRecoveries()).toEqual([
      { id, deviceName: 'Galaxy A35', createdAt: '2027-01-08T17:00:00.000Z' },
    ]);
  });

  it('needs the tax ID as well as the e-mail to reach an account', async () => {
    await createRecovery({ ...UNKNOWN_IDENTITY, email: merchant.email });

    expect(await listOpenRecoveries()).toEqual([]);
  });

  it('can be withdrawn with its secret', async () => {
    const { secret } = await createRecovery();

    await requestAs().post('/recovery/withdraw').send({ secret }).expect(204);

    expect(await listOpenRecoveries()).toEqual([]);
  });

  it('does not deadlock with the deletion of its account', async () => {
    const deleteAccount = () => requestAs(merchant).delete('/me').send({ pin: merchant.pin });

    const { work, recovery } = await interruptAtAccountLock(merchant, deleteAccount, async () => {
      const pendingRecovery = Promise.resolve(requestRecovery(merchant));
      await waitForBlockedQueries(2);
      return { recovery: pendingRecovery };
    });

    expect([(await work).status, (await recovery).status]).toEqual([204, 201]);
  });

  it('cannot be canceled by another merchant', async () => {
    await cancelRecovery(await createRecovery(), await createMerchant()).expect(404);

    expect(await listOpenRecoveries()).toHaveLength(1);
  });

  it('cannot be approved once canceled', async () => {
    const recovery = await createRecovery();
    await cancelRecovery(recovery);

    const approval = approveRecovery(database, recovery.id, dependencies.clock.now());

    await expect(approval).rejects.toMatchObject({ code: 'recovery_not_pending' });
  });

  it.each([
    ['a known', () => merchant],
    ['an unknown', () => UNKNOWN_IDENTITY],
  ])('is limited to five an hour for %s account', async (_description, getIdentity) => {
    const responses = await runInParallel(6, () => requestRecovery(getIdentity()));

    expect(countOutcomes(responses)).toEqual({ 201: 5, rate_limited: 1 });
  });

  it('loses its photo after expiry if it matched no account', async () => {
    const { id } = await createRecovery(UNKNOWN_IDENTITY);
    const { storagePath } = await database
      .selectFrom('recoveryRequests')
      .select('storagePath')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();

    advanceMinutes(LIFETIME_MINUTES);
    await purgeUnmatchedRecoveries(dependencies);

    await expect(dependencies.documentStore.readFile(storagePath)).rejects.toThrow('ENOENT');
  });
});

describe('an approved request', () => {
  it('replaces the password', async () => {
    await completeRecovery(await createApprovedRecovery());

    expect((await postSignIn(merchant)).status).toBe(401);
    expect((await postSignIn(merchant, { password: 'a new password' })).status).toBe(200);
  });

  it('replaces a locked PIN with one that works at once', async () => {
    await runInParallel(3, () => requestAs(merchant).post('/pin/verify').send({ pin: '000000' }));

    const { body: session } = await completeRecovery(await createApprovedRecovery());

    expect((await requestAs(session).post('/pin/verify').send({ pin: '135790' })).status).toBe(204);
  });

  it('signs out the other devices', async () => {
    await completeRecovery(await createApprovedRecovery());

    expect((await requestAs(merchant).get('/me')).status).toBe(401);
  });

  it('leaves no session to a parallel sign-in with the old password', async () => {
    const recovery = await createApprovedRecovery();

    await Promise.all([completeRecovery(recovery), runInParallel(8, () => postSignIn(merchant))]);

    const sessions = database
      .selectFrom('sessions')
      .select('deviceName')
      .where('userId', '=', merchant.userId);
    expect(await sessions.execute()).toEqual([{ deviceName: 'Galaxy A35' }]);
  });

  it('works once', async () => {
    const recovery = await createApprovedRecovery();

    const responses = await runInParallel(3, () => completeRecovery(recovery));

    expect(countOutcomes(responses)).toEqual({ 200: 1, recovery_not_approved: 2 });
  });

  it("cancels the account's other requests when it is used", async () => {
    const otherRecovery = await createApprovedRecovery();

    await completeRecovery(await createApprovedRecovery());

    expect((await completeRecovery(otherRecovery)).body.code).toBe('recovery_not_approved');
  });

  it('can still be canceled by a signed-in device', async () => {
    const recovery = await createApprovedRecovery();

    await cancelRecovery(recovery);

    expect((await completeRecovery(recovery)).body.code).toBe('recovery_not_approved');
  });

  it('expires 48 hours after its approval', async () => {
    const recovery = await createApprovedRecovery();

    advanceMinutes(LIFETIME_MINUTES);

    expect((await completeRecovery(recovery)).body.code).toBe('recovery_not_approved');
  });
});
