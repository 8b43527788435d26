import { pollNotifications } from '../../../src/shared/notifications/pollNotifications';
import { apiMock } from '../../support/apiMock';

beforeEach(() => jest.setSystemTime(0));

/** Returns the list of request times in seconds. Only the request at `successIndex` succeeds. */
function recordFailingPolls(successIndex = -1) {
  const requestSeconds = [];
  apiMock.onGet('/notifications/updates').reply(() => {
    const index = requestSeconds.push(Date.now() / 1_000) - 1;
    return index === successIndex
      ? [200, { items: [], newCount: 0, lastSequenceNumber: 7 }]
      : [503];
  });
  return requestSeconds;
}

it('doubles the delay after each failure, up to 30 seconds', async () => {
  const requestSeconds = recordFailingPolls();

  const stopPolling = pollNotifications(7, jest.fn());
  await jest.advanceTimersByTimeAsync(100_000);
  stopPolling();

  expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('resets the delay after a success', async () => {
  const requestSeconds = recordFailingPolls(3);

  const stopPolling = pollNotifications(7, jest.fn());
  await jest.advanceTimersByTimeAsync(9_000);
  stopPolling();

  expect(requestSeconds).toEqual([0, 1, 3, 7, 7, 8]);
});

it('does not retry once it is stopped', async () => {
  const requestSeconds = recordFailingPolls();
  const stopPolling = pollNotifications(7, jest.fn());
  await jest.advanceTimersByTimeAsync(500);

  stopPolling();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requestSeconds).toEqual([0]);
});
