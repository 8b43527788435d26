import { screen } from '@testing-library/react-native';
import { apiMock } from '../support/apiMock';
import { buildSalesSummary } from '../support/buildSalesSummary';
import { buildSale } from '../support/fixtures';
import { pressTab, renderApp } from '../support/renderApp';

it('describes the chart to a screen reader', async () => {
  const totals = { saleCount: 1, grossCents: 10_000, netCents: 9_651 };
  const summary = buildSalesSummary({
    ...totals,
    series: [{ ...totals, startDate: '2027-01-08' }],
    byMethod: [{ ...totals, method: 'typed' }],
  });
  apiMock.onGet('/sales/summary').reply(200, summary);
  await renderApp();

  await pressTab('Performance');

  expect(
    await screen.findByRole('img', { name: 'January 8: gross R$100.00, net R$96.51' }),
  ).toBeOnTheScreen();
});

it.each([
  ['No sales yet', []],
  ['No sales in the last 7 days', [buildSale()]],
])('says "%s" for an empty period', async (expectedTitle, items) => {
  apiMock.onGet('/sales').reply(200, { items, nextCursor: null, dayTotals: [] });
  await renderApp();

  await pressTab('Performance');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
