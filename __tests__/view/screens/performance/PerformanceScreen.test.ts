import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../support/apiMock';
import { buildSalesSummary } from '../../../support/fixtures';
import { pressButton, pressTab, renderApp } from '../../../support/renderApp';

it("lists the chart's days as text, also one without sales", async () => {
  const totals = { saleCount: 1, grossCents: 10_000, netCents: 9_651 };
  const summary = buildSalesSummary({
    ...totals,
    series: [
      { saleCount: 0, grossCents: 0, netCents: 0, startDate: '2027-01-07', endDate: '2027-01-07' },
      { ...totals, startDate: '2027-01-08', endDate: '2027-01-08' },
    ],
    byMethod: [{ ...totals, method: 'typed' }],
  });
  apiMock.onGet('/sales/summary').reply(200, summary);
  await renderApp();
  await pressTab('Performance');

  await pressButton('Show as a list');

  expect(await screen.findByText('Thursday, January 7 · no sales')).toBeOnTheScreen();
});

it.each([
  ['No sales yet', null],
  ['No sales in this period', '2026-12-01'],
])('says "%s" when the first sale date is %s', async (expectedTitle, firstSaleDate) => {
  apiMock.onGet('/sales/summary').reply(200, buildSalesSummary({ firstSaleDate }));
  await renderApp();

  await pressTab('Performance');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
