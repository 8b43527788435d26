import { act, waitFor } from '@testing-library/react-native';
import type { AccountNotification } from '../../src/services/api/schema.generated';
import { apiMock } from './apiMock';

export function buildNotification(
  overrides: Partial<AccountNotification> = {},
): AccountNotification {
  return {
    id: `account-1_${overrides.sequenceNumber ?? 8}`,
    sequenceNumber: 8,
    type: 'sale_paid',
    subjectId: 'sale-1',
    amountCents: 28_990,
    label: 'Linen dress',
    isRead: false,
    occurredAt: '2027-01-08T17:28:00.000Z',
    ...overrides,
  };
}

/** Holds each long poll until `sendUpdate`. The account starts with 7 notifications. */
export function mockNotificationPolls() {
  const polls = [];
  apiMock
    .onGet('/notifications/updates')
    .reply(({ params: { after }, signal }) =>
      after === null
        ? [200, { items: [], newCount: 0, lastSequenceNumber: 7 }]
        : new Promise(respond => polls.push({ after, signal, respond })),
    );

  const listOpenPolls = () => polls.filter(poll => !poll.signal.aborted);

  async function waitForPoll() {
    await waitFor(() => expect(listOpenPolls()).toHaveLength(1));
    return listOpenPolls()[0];
  }

  async function sendUpdate(items: AccountNotification[], newCount = items.length) {
    const { after, respond } = await waitForPoll();
    polls.length = 0;
    await act(async () =>
      respond([200, { items, newCount, lastSequenceNumber: after + newCount }]),
    );
  }

  return { listOpenPolls, waitForPoll, sendUpdate };
}
