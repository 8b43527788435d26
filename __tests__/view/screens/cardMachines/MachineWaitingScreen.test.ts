import { screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { mockPricing } from '../../../support/charge';
import { buildSale } from '../../../support/fixtures';
import { mockCardMachines } from '../../../support/inPerson';
import { findHeading, pressButton, renderScreen } from '../../../support/renderApp';

const buildMachineSale = status => buildSale({ id: 'sale-1', method: 'machine', status });

function mockSaleStatus(status) {
  apiMock.onGet('/sales/sale-1').reply(200, buildMachineSale(status));
}

async function renderWaitingScreen() {
  mockPricing();
  mockCardMachines('Counter');
  mockSaleStatus('pending');
  const app = await renderScreen('MachineWaiting', { saleId: 'sale-1' });
  await findHeading('Pay on the card machine');
  return app;
}

it('ends in the receipt when the sale was approved before the cancellation', async () => {
  await renderWaitingScreen();
  apiMock.onPost('/sales/sale-1/cancel').reply(() => {
    mockSaleStatus('approved');
    return [200, buildMachineSale('approved')];
  });

  await pressButton('Cancel charge');

  expect(await findHeading('Sale approved')).toBeOnTheScreen();
});

it('says when the charge expires', async () => {
  await renderWaitingScreen();

  mockSaleStatus('expired');

  expect(await findHeading('Charge expired')).toBeOnTheScreen();
});

it('asks to cancel the charge before closing', async () => {
  await renderWaitingScreen();

  await pressButton('Close');

  expect(await findHeading('Cancel this charge?')).toBeOnTheScreen();
});

it('can be closed after the cancellation fails', async () => {
  const { navigation } = await renderWaitingScreen();
  apiMock.onPost('/sales/sale-1/cancel').reply(...buildProblem(500, 'internal_error'));
  await pressButton('Cancel charge');
  await screen.findByText(/went wrong/);

  await pressButton('Close');

  expect(navigation.getCurrentRoute().name).toBe('Home');
});
