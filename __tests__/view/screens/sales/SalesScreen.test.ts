import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../support/apiMock';
import { buildSale } from '../../../support/fixtures';
import { pressButton, pressTab, renderApp } from '../../../support/renderApp';

it("shows a sale's method, installments, amount and status", async () => {
  apiMock.onGet('/sales').reply(200, { items: [buildSale()], nextCursor: null, dayTotals: [] });
  await renderApp();

  await pressTab('Sales');

  const expectedText = /Typed card.*Credit 12x.*R\$900\.00.*Approved/;
  expect(await screen.findByRole('button', { name: /Typed card/ })).toHaveTextContent(expectedText);
});

it('offers a first charge when there are no sales', async () => {
  await renderApp();

  await pressTab('Sales');

  expect(await screen.findByRole('heading', { name: 'No sales yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make a charge' })).toBeEnabled();
});

it('says that nothing matches when all sales are outside the filter', async () => {
  apiMock
    .onGet('/sales/totals')
    .reply(200, { saleCount: 0, grossCents: 0, netCents: 0, firstSaleDate: '2025-01-10' });
  await renderApp();

  await pressTab('Sales');

  expect(await screen.findByRole('heading', { name: 'Nothing matches' })).toBeOnTheScreen();
});

it('gives a lower bound when a search has too many matches to total', async () => {
  apiMock
    .onGet('/sales/totals')
    .reply(200, { saleCount: 100, grossCents: null, netCents: null, firstSaleDate: '2025-01-10' });
  await renderApp();

  await pressTab('Sales');

  expect(await screen.findByText('More than 100 sales')).toBeOnTheScreen();
});

it('says so when an export cannot be saved', async () => {
  apiMock.onGet('/sales').reply(200, { items: [buildSale()], nextCursor: null, dayTotals: [] });
  apiMock.onGet('/sales/export').reply(200, new ArrayBuffer(8));
  const { device } = await renderApp();
  jest.spyOn(device.files, 'writeCacheFile').mockRejectedValue(new Error('ENOSPC'));
  await pressTab('Sales');
  await screen.findByRole('button', { name: 'Export sales', disabled: false });

  await pressButton('Export sales');

  expect(await screen.findByText("We couldn't share the file. Try again.")).toBeOnTheScreen();
});
