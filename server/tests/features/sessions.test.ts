import { expect, it } from 'vitest';
import { getResource } from '../support/requests';
import { advanceMinutes, createMerchant, requestAs, setTime } from '../support/server';
import { isSignedIn, signInOtherDevice } from '../support/sessions';

async function listSessions(session) {
  return (await getResource(session, '/sessions')).items;
}

it('lists the current device first', async () => {
  const merchant = await createMerchant();
  advanceMinutes(5);
  await signInOtherDevice(merchant);

  expect(await listSessions(merchant)).toMatchObject([
    { deviceName: 'Moto G84', isCurrent: true },
    { deviceName: 'iPhone 15', isCurrent: false },
  ]);
});

it('omits an expired session', async () => {
  const merchant = await createMerchant();
  setTime('2027-06-01T12:00:00Z');

  const otherDevice = await signInOtherDevice(merchant);

  expect(await listSessions(otherDevice)).toMatchObject([{ deviceName: 'iPhone 15' }]);
});

it('takes the last activity from the notification poll', async () => {
  const merchant = await createMerchant();
  advanceMinutes(90);

  await getResource(merchant, '/notifications/updates');

  expect(await listSessions(merchant)).toMatchObject([
    { lastActiveAt: '2027-01-08T18:30:00.000Z' },
  ]);
});

it('revokes one device', async () => {
  const merchant = await createMerchant();
  const otherDevice = await signInOtherDevice(merchant);
  const [otherSession] = await listSessions(otherDevice);

  await requestAs(merchant).delete(`/sessions/${otherSession.id}`).expect(204);

  expect(await isSignedIn(otherDevice)).toBe(false);
  expect(await isSignedIn(merchant)).toBe(true);
});

it("does not revoke another merchant's device", async () => {
  const owner = await createMerchant();
  const [session] = await listSessions(owner);

  const response = await requestAs(await createMerchant()).delete(`/sessions/${session.id}`);

  expect(response.status).toBe(404);
  expect(await isSignedIn(owner)).toBe(true);
});
