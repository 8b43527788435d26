import { screen } from '@testing-library/react-native';
import { apiMock } from '../support/apiMock';
import { buildSale } from '../support/fixtures';
import { pressTab, renderApp } from '../support/renderApp';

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
