import { screen } from '@testing-library/react-native';
import type { Sale } from '../../../../src/services/api/schema.generated';
import { apiMock } from '../../../support/apiMock';
import { buildSale } from '../../../support/fixtures';
import { renderScreen } from '../../../support/renderApp';

async function renderSaleDetail(sale: Sale) {
  apiMock.onGet(`/sales/${sale.id}`).reply(200, sale);
  await renderScreen('SaleDetail', { saleId: sale.id });
  await screen.findByRole('heading', { name: 'Amounts' });
}

it('breaks down a fee that was passed on', async () => {
  await renderSaleDetail(
    buildSale({ feePassThrough: true, rateBasisPoints: 1_000, feeCents: 10_000 }),
  );

  expect(screen.getByText('+ R$100.00')).toBeOnTheScreen();
  expect(screen.getByText('10% fee')).toBeOnTheScreen();
  expect(screen.getByText('− R$100.00')).toBeOnTheScreen();
});

it('shows the expected settlement date', async () => {
  await renderSaleDetail(buildSale({ settlementDate: '2027-01-11', settlementId: null }));

  expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
  expect(screen.getByText('Expected')).toBeOnTheScreen();
});

it('shows that a declined sale costs and pays nothing', async () => {
  await renderSaleDetail(buildSale({ status: 'declined', paidAt: null, settlementDate: null }));

  expect(screen.getByText('R$0.00')).toBeOnTheScreen();
  expect(screen.queryByText('10% fee')).not.toBeOnTheScreen();
});

it.each<[string, Partial<Sale>]>([
  ['Refund in progress', { refundStatus: 'pending' }],
  ['Refund not completed', { refundStatus: 'failed' }],
  ['Pix returned', { method: 'pix', status: 'paid', returnMovementId: 'movement-1' }],
])('shows "%s" in the timeline', async (expectedTitle, overrides) => {
  await renderSaleDetail(buildSale(overrides));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
