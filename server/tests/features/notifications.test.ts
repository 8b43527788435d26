import { expect, it, vi } from 'vitest';
import { startDevServer } from '../../dev/devServer';
import { executeStatement } from '../../src/database/statements';
import { buildNotificationInsert } from '../../src/features/notifications/queries';
import { getResource, listMovements, sendPix } from '../support/requests';
import {
  createMerchant,
  database,
  databaseUrl,
  dependencies,
  requestAs,
  runInParallel,
} from '../support/server';

const { notificationWatcher, clock, logger } = dependencies;

function insertNotification({ accountId }, label = 'Linen dress', connection = database) {
  const notification = { accountId, type: 'sale_paid', label, createdAt: clock.now() } as const;
  return executeStatement(connection, buildNotificationInsert(notification));
}

async function createNotifiedMerchant(notificationCount) {
  const merchant = await createMerchant();
  await runInParallel(notificationCount, () => insertNotification(merchant));
  return merchant;
}

function getUpdate(merchant, after?) {
  return getResource(merchant, '/notifications/updates', { after });
}

function markRead(merchant, firstSequenceNumber, lastSequenceNumber) {
  return requestAs(merchant)
    .post('/notifications/read')
    .send({ firstSequenceNumber, lastSequenceNumber })
    .expect(204);
}

function waitForWaiters(expectedCount, watcher = notificationWatcher) {
  return vi.waitFor(() => expect(watcher.waiterCount).toBe(expectedCount), { timeout: 8_000 });
}

it('tells a waiting recipient about a Pix', async () => {
  const recipient = await createMerchant();
  const pendingUpdate = getUpdate(recipient, 0);
  await waitForWaiters(1);

  await sendPix(await createMerchant({ balanceCents: 8_000 }), { pixKeyOrCode: recipient.email });

  const [movement] = await listMovements(recipient);
  expect(await pendingUpdate).toMatchObject({
    lastSequenceNumber: 1,
    items: [{ type: 'money_received', amountCents: 8_000, subjectId: movement.id }],
  });
});

it('gives a new reader the current position and no history', async () => {
  const update = await getUpdate(await createNotifiedMerchant(2));

  expect(update).toEqual({ items: [], newCount: 0, lastSequenceNumber: 2 });
});

it('does not repeat what the reader has seen', async () => {
  const update = await getUpdate(await createNotifiedMerchant(3), 2);

  expect(update.items).toMatchObject([{ sequenceNumber: 3 }]);
});

it('counts a whole backlog and returns its newest 100', async () => {
  const update = await getUpdate(await createNotifiedMerchant(120), 0);

  expect(update.newCount).toBe(120);
  expect(update.items.at(-1).sequenceNumber).toBe(21);
});

it('corrects a position that is ahead of the account', async () => {
  const update = await getUpdate(await createNotifiedMerchant(1), 50);

  expect(update).toEqual({ items: [], newCount: 0, lastSequenceNumber: 1 });
});

it('does not skip a notification that commits late', async () => {
  const merchant = await createMerchant();
  const slowTransaction = await database.startTransaction().execute();
  await insertNotification(merchant, 'slow', slowTransaction);
  const fastInsert = insertNotification(merchant, 'fast');
  const { lastSequenceNumber } = await getUpdate(merchant);

  await slowTransaction.commit().execute();
  await fastInsert;

  const update = await getUpdate(merchant, lastSequenceNumber);
  expect(update.items.map(item => item.label)).toEqual(['fast', 'slow']);
});

it('serves more waiting requests than the pool has connections', async () => {
  const merchant = await createMerchant();
  const pendingUpdates = runInParallel(50, () => getUpdate(merchant, 0));
  await waitForWaiters(50);

  await insertNotification(merchant);

  expect((await pendingUpdates).filter(update => update.newCount === 1)).toHaveLength(50);
});

it('ends a wait at its timeout', async () => {
  const merchant = await createMerchant();
  const [session] = (await getResource(merchant, '/sessions')).items;
  const subscriber = { accountId: merchant.accountId, sessionId: session.id, sequenceNumber: 0 };

  await notificationWatcher.waitForChange(subscriber, 1, new AbortController().signal);

  expect(notificationWatcher.waiterCount).toBe(0);
});

it('ends a wait when the client disconnects', async () => {
  const request = requestAs(await createMerchant()).get('/notifications/updates?after=0');
  const completion = Promise.allSettled([request]);
  await waitForWaiters(1);

  request.abort();

  await completion;
  await expect.poll(() => notificationWatcher.waiterCount, { timeout: 5_000 }).toBe(0);
});

it('ends a wait with 401 when its session is revoked', async () => {
  const merchant = await createMerchant();
  const pendingResponse = Promise.resolve(
    requestAs(merchant).get('/notifications/updates?after=0'),
  );
  await waitForWaiters(1);

  await requestAs(merchant).post('/auth/logout');

  await waitForWaiters(0);
  expect((await pendingResponse).status).toBe(401);
});

it('answers a waiting request when the server stops', async () => {
  const { token } = await createMerchant();
  const server = await startDevServer({ databaseUrl, port: 0, processorPort: 0, clock, logger });
  const pendingResponse = fetch(`${server.url}/notifications/updates?after=0`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await waitForWaiters(1, server.dependencies.notificationWatcher);

  const stopping = server.stop();

  expect(server.dependencies.notificationWatcher.waiterCount).toBe(0);
  expect((await pendingResponse).headers.get('Connection')).toBe('close');
  await stopping;
});

it('pages the inbox, newest first', async () => {
  const merchant = await createNotifiedMerchant(3);

  const firstPage = await getResource(merchant, '/notifications', { limit: 2 });
  const lastPage = await getResource(merchant, '/notifications', { cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ sequenceNumber: 3 }, { sequenceNumber: 2 }]);
  expect(lastPage).toMatchObject({ items: [{ sequenceNumber: 1 }], nextCursor: null });
});

it('marks only the given range as read', async () => {
  const merchant = await createNotifiedMerchant(3);

  await markRead(merchant, 2, 2);

  expect(await getResource(merchant, '/notifications')).toMatchObject({
    unreadCount: 2,
    items: [{ isRead: false }, { isRead: true }, { isRead: false }],
  });
});

it("leaves another merchant's notifications unread", async () => {
  const merchant = await createNotifiedMerchant(1);

  await markRead(await createMerchant(), 1, 1);

  expect((await getResource(merchant, '/notifications')).unreadCount).toBe(1);
});
