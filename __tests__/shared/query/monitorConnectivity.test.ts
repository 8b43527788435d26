import { focusManager } from '@tanstack/react-query';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { getAccount } from '../../../src/services/api/account';
import { monitorConnectivity } from '../../../src/shared/query/monitorConnectivity';
import { apiMock } from '../../support/apiMock';

let network;
let isOnline;
let stopMonitoring;

beforeEach(() => {
  focusManager.setFocused(true);
  network = createFakeDeviceServices().network;
  stopMonitoring = monitorConnectivity(network, value => (isOnline = value));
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
