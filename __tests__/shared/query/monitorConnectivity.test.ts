import { focusManager } from '@tanstack/react-query';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { getAccount } from '../../../src/services/api/account';
import { createQueryClient } from '../../../src/shared/query/createQueryClient';
import { monitorConnectivity } from '../../../src/shared/query/monitorConnectivity';
import { apiMock } from '../../support/apiMock';

let network;
let queryClient;
let isOnline;
let stopMonitoring;

beforeEach(() => {
  focusManager.setFocused(true);
  network = createFakeDeviceServices().network;
  queryClient = createQueryClient();
  stopMonitoring = monitorConnectivity(
    network,
    queryClient.getQueryCache(),
    value => (isOnline = value),
  );
});

afterEach(() => {
  stopMonitoring();
});

async function failRequest() {
  apiMock.onGet('/account').networkError();
  await expect(getAccount()).rejects.toMatchObject({ code: 'network_error' });
  await jest.advanceTimersByTimeAsync(0);
}

it('reports offline without a network', () => {
  network.setOnline(false);

  expect(isOnline).toBe(false);
});

it('stays online when one request fails and the server is healthy', async () => {
  await failRequest();

  expect(isOnline).toBe(true);
});

describe('while a query waits for its response', () => {
  function replyAfter(url, delayMs, status) {
    apiMock
      .onGet(url)
      .reply(() => new Promise(resolve => setTimeout(resolve, delayMs, [status, {}])));
  }

  async function runQuery({ responseDelayMs }) {
    replyAfter('/account', responseDelayMs, 200);
    queryClient.prefetchQuery({ queryKey: ['account'], queryFn: getAccount });
    await jest.advanceTimersByTimeAsync(8_100);
  }

  it("reports a silent server after 8 s, before the request's timeout", async () => {
    replyAfter('/health', 5_000, 504);

    await runQuery({ responseDelayMs: 20_000 });

    expect(isOnline).toBe(false);
  });

  it('stays online when only that query is slow', async () => {
    await runQuery({ responseDelayMs: 20_000 });

    expect(isOnline).toBe(true);
  });

  it('stays online when the response arrives during a health check that then fails', async () => {
    replyAfter('/health', 5_000, 504);

    await runQuery({ responseDelayMs: 6_000 });

    expect(isOnline).toBe(true);
  });

  it('sends no health check after a fast response', async () => {
    await runQuery({ responseDelayMs: 500 });

    expect(apiMock.history.get.map(request => request.url)).toEqual(['/account']);
  });
});

describe('when the server does not answer', () => {
  beforeEach(async () => {
    apiMock.onGet('/health').timeout();
    await failRequest();
  });

  it('reports offline', () => {
    expect(isOnline).toBe(false);
  });

  it('recovers when a later health check succeeds', async () => {
    apiMock.onGet('/health').reply(200);

    await jest.runOnlyPendingTimersAsync();

    expect(isOnline).toBe(true);
  });

  it('sends no health check in the background', async () => {
    focusManager.setFocused(false);
    apiMock.resetHistory();

    await jest.runOnlyPendingTimersAsync();

    expect(apiMock.history.get).toHaveLength(0);
  });
});
