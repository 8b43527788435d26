import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../support/apiMock';
import { buildSale } from '../../support/fixtures';
import { pressButton, pressTab, renderApp, restartApp } from '../../support/renderApp';

/** A chip takes the label of its selected option. */
async function selectEachOption(chipLabel, optionLabels) {
  let currentLabel = chipLabel;
  for (const name of optionLabels) {
    await pressButton(currentLabel);
    const option = await screen.findByRole('radio', { name });
    await act(async () => fireEvent.press(option));
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    currentLabel = name;
  }
}

it("keeps Home's sales in the offline cache after many filters", async () => {
  const items = [buildSale({ description: 'Linen dress' })];
  apiMock.onGet('/sales').reply(200, { items, nextCursor: null, dayTotals: [] });
  apiMock.onGet('/sales/totals').reply(200, {
    saleCount: 1,
    grossCents: 90_000,
    netCents: 90_000,
    firstSaleDate: '2027-01-08',
  });
  const { device } = await renderApp();
  await pressTab('Sales');
  await selectEachOption('7 days', ['Today', 'Yesterday', '30 days', 'This month', 'Last month']);
  await selectEachOption('Status', [
    'Paid',
    'Pending',
    'Declined',
    'Refunded',
    'Expired',
    'Canceled',
  ]);
  apiMock.reset();
  apiMock.onAny().networkError();

  await restartApp(device);

  expect(await screen.findByText('Linen dress')).toBeOnTheScreen();
});
