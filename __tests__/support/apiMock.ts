import AxiosMockAdapter from 'axios-mock-adapter';
import { apiClient } from '../../src/services/api/client';
import type { ErrorCode, Problem } from '../../src/services/api/schema.generated';
import { buildAccount, buildMerchant, buildSalesSummary } from './fixtures';

/** Answers the app's requests. A later handler for a URL replaces an earlier one; others get 404. */
export const apiMock = new AxiosMockAdapter(apiClient);

/** The arguments of `reply` for an error response. */
export function buildProblem(status: number, code: ErrorCode, details: Partial<Problem> = {}) {
  return [status, { status, code, title: code, detail: code, ...details }] as const;
}

export function getPostedBodies(url: string) {
  return apiMock.history.post
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data ?? 'null'));
}

beforeEach(() => {
  apiMock.reset();
  apiMock.onGet('/health').reply(200);
  apiMock.onGet('/me').reply(200, buildMerchant());
  apiMock.onGet('/notifications').reply(200, { items: [], nextCursor: null, unreadCount: 0 });
  // A long poll that never responds.
  apiMock.onGet('/notifications/updates').reply(() => new Promise(() => {}));
  apiMock.onGet('/account').reply(200, buildAccount());
  apiMock.onGet('/sales').reply(200, { items: [], nextCursor: null, dayTotals: [] });
  apiMock
    .onGet('/sales/totals')
    .reply(200, { saleCount: 0, grossCents: 0, netCents: 0, firstSaleDate: null });
  apiMock.onGet('/receivables').reply(200, { saleCount: 0, netCents: 0, items: [] });
  apiMock.onGet('/sales/summary').reply(200, buildSalesSummary());
  apiMock.onGet('/movements').reply(200, { items: [], nextCursor: null, closingBalances: [] });
});
