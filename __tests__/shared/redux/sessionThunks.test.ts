import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { getAccount } from '../../../src/services/api/account';
import { createAppRuntime, startAppRuntime } from '../../../src/shared/appRuntime';
import { endSession, signOut } from '../../../src/shared/redux/sessionThunks';
import { createPaymentAttemptStore } from '../../../src/shared/storage/paymentAttempts';
import { apiMock, buildProblem } from '../../support/apiMock';
import { buildMerchant } from '../../support/fixtures';

const accountQuery = { queryKey: ['account'], queryFn: getAccount, meta: { isPersisted: true } };

let runtime;
let stopRuntime;

function getStoredText() {
  return [...runtime.deviceServices.storage.items.values()].join();
}

async function receiveUnauthorized() {
  apiMock.onGet('/account').reply(...buildProblem(401, 'unauthorized'));
  await expect(getAccount()).rejects.toThrow('unauthorized');
}

beforeEach(async () => {
  runtime = createAppRuntime(createFakeDeviceServices({ notificationPermission: 'granted' }));
  await runtime.deviceServices.keychain.setToken('session-token');
  stopRuntime = startAppRuntime(runtime, 'https://api.tilim.test');
  await jest.advanceTimersByTimeAsync(0);
  await runtime.queryClient.prefetchQuery(accountQuery);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(getStoredText()).toContain('availableCents');
});

afterEach(() => {
  stopRuntime();
});

describe.each([
  ['sign out', () => runtime.store.dispatch(signOut())],
  ['deletion', () => runtime.store.dispatch(endSession('deleted'))],
  ['a 401', receiveUnauthorized],
])('%s', (_cause, finishSession) => {
  it('removes the cached queries', async () => {
    await finishSession();

    expect(getStoredText()).not.toMatch(/availableCents|marina@example.com/);
    expect(runtime.queryClient.getQueriesData({})).toEqual([]);
  });

  it('removes the token', async () => {
    await finishSession();

    expect(await runtime.deviceServices.keychain.getToken()).toBeNull();
  });

  it("is not undone by the persister's throttled write", async () => {
    // The first change is written at once, so the second one waits for the throttle.
    runtime.queryClient.setQueryData(['account'], { availableCents: 111 });
    await jest.advanceTimersByTimeAsync(10);
    runtime.queryClient.setQueryData(['account'], { availableCents: 222 });
    const setItem = jest.spyOn(runtime.deviceServices.storage, 'setItem');

    await finishSession();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(setItem.mock.calls.join()).not.toContain('availableCents');
    expect(getStoredText()).not.toContain('availableCents');
  });

  it('is not undone by a response that arrives afterwards', async () => {
    const queryFn = () => new Promise(resolve => setTimeout(resolve, 500, { availableCents: 333 }));
    runtime.queryClient.prefetchQuery({ ...accountQuery, queryFn });

    await finishSession();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getStoredText()).not.toContain('availableCents');
  });

  it('removes exported files and displayed notifications', async () => {
    const { files, notifications } = runtime.deviceServices;
    await files.writeCacheFile('statement.csv', new ArrayBuffer(8));
    await notifications.display({ id: '1', title: 'Sale paid', body: 'R$289.90', data: {} });

    await finishSession();

    expect(files.contentByUri.size).toBe(0);
    expect(notifications.displayed).toEqual([]);
  });
});

it('removes the unresolved payments of a deleted account', async () => {
  const attemptStore = createPaymentAttemptStore(
    runtime.deviceServices.storage,
    buildMerchant().id,
  );
  const attempt = { idempotencyKey: 'key-1', request: {} };
  await attemptStore.saveAttempt({ attempt, statusRouteName: 'OutgoingStatus' });

  await runtime.store.dispatch(endSession('deleted'));

  expect(await attemptStore.listAttempts()).toEqual([]);
});
