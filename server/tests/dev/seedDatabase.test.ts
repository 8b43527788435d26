import { beforeAll, expect, it } from 'vitest';
import testLogins from '../../../dev/testLogins.json';
import { seedDatabase } from '../../dev/seed/seedDatabase';
import { getAccount, getResource } from '../support/requests';
import { database, dependencies } from '../support/server';
import { postSignIn } from '../support/sessions';

async function signIn(loginName) {
  return (await postSignIn(testLogins[loginName])).body;
}

beforeAll(() => seedDatabase(dependencies));

it.each([
  ['activeMerchant', 'active'],
  ['emptyMerchant', 'active'],
  ['pendingMerchant', 'pending_review'],
  ['rejectedMerchant', 'rejected'],
])('creates %s with the status %s', async (loginName, expectedStatus) => {
  expect((await getResource(await signIn(loginName), '/me')).status).toBe(expectedStatus);
});

it('leaves the active merchant several thousand reais', async () => {
  const account = await getAccount(await signIn('activeMerchant'));

  expect(account.availableCents).toBeGreaterThan(300_000);
});

it('leaves the active merchant three unread notifications', async () => {
  const { unreadCount } = await getResource(await signIn('activeMerchant'), '/notifications');

  expect(unreadCount).toBe(3);
});

it('adds nothing on a second run', async () => {
  const sales = await database.selectFrom('sales').select('id').execute();

  await seedDatabase(dependencies);

  expect(await database.selectFrom('sales').select('id').execute()).toHaveLength(sales.length);
});

it.each([
  ['ted_out', 'completed'],
  ['ted_out', 'reversed'],
  ['pix_out', 'failed'],
  ['pix_in', 'completed'],
  ['p2p_in', 'completed'],
  ['p2p_out', 'completed'],
  ['bill', 'completed'],
])('gives the active merchant a %s that is %s', async (type, status) => {
  const { items } = await getResource(await signIn('activeMerchant'), '/movements', { type });

  expect(items.map(movement => movement.status)).toContain(status);
});
