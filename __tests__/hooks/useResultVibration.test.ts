import { waitFor } from '@testing-library/react-native';
import { apiMock } from '../support/apiMock';
import { mockPricing } from '../support/charge';
import { buildSale } from '../support/fixtures';
import { renderScreen } from '../support/renderApp';

it.each([
  ['approved', 'success'],
  ['declined', 'error'],
] as const)('vibrates once for a new %s sale, as %s', async (status, expectedFeedback) => {
  const sale = buildSale({ status });
  mockPricing();
  apiMock.onGet(`/sales/${sale.id}`).reply(200, sale);

  const { device } = await renderScreen('SaleReceipt', { saleId: sale.id, isNewSale: true });

  await waitFor(() => expect(device.haptics.vibrations).toEqual([expectedFeedback]));
});
