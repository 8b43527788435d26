import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../../support/apiMock';
import { mockPricing } from '../../../../support/charge';
import { buildSale } from '../../../../support/fixtures';
import { pressButton, renderScreen } from '../../../../support/renderApp';

function renderReceipt(sale) {
  mockPricing();
  apiMock.onGet(`/sales/${sale.id}`).reply(200, sale);
  return renderScreen('SaleReceipt', { saleId: sale.id, isNewSale: true });
}

it("shares the buyer's total and never the net", async () => {
  const { device } = await renderReceipt(buildSale({ buyerTotalCents: 100_000, netCents: 90_000 }));

  await pressButton('Share receipt');
  await pressButton('As text');

  expect(device.sharing.sharedTexts[0]).toContain('R$1,000.00');
  expect(device.sharing.sharedTexts[0]).not.toContain('R$900.00');
});

it('tells a processing error from a decline', async () => {
  await renderReceipt(buildSale({ status: 'declined', declineReason: 'processing_error' }));

  expect(await screen.findByText("We couldn't process the card")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('starts a new sale with the same method and an empty amount', async () => {
  await renderReceipt(buildSale({ method: 'typed' }));
  await screen.findByRole('button', { name: 'New sale', disabled: false });

  await pressButton('New sale');

  expect(screen.getByRole('heading', { name: 'Typed card' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter R$1.00 or more' })).toBeOnTheScreen();
});
