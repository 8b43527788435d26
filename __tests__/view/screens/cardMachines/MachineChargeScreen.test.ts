import { screen, waitFor } from '@testing-library/react-native';
import { quoteCharge } from '../../../../src/hooks/charge/chargeQuote';
import { apiMock, buildProblem, getPostedBodies } from '../../../support/apiMock';
import { buildDraft, mockPricing } from '../../../support/charge';
import { buildInPersonPricing, mockCardMachines } from '../../../support/inPerson';
import { pressButton, renderScreen } from '../../../support/renderApp';

function renderMachineCharge(...machineNames) {
  mockPricing(buildInPersonPricing());
  mockCardMachines(...machineNames);
  const quote = quoteCharge(buildDraft({ method: 'machine' }), buildInPersonPricing());
  return renderScreen('MachineCharge', { quote });
}

it('does not repeat a refused charge by itself', async () => {
  apiMock.onPost('/charges').reply(...buildProblem(409, 'card_machine_busy'));

  await renderMachineCharge('Counter');

  expect(await screen.findByText(/has a sale in progress/)).toBeOnTheScreen();
  expect(getPostedBodies('/charges')).toHaveLength(1);
});

it('resends a timed-out charge to the chosen machine under the same key', async () => {
  apiMock.onPost('/charges').timeout();
  await renderMachineCharge('Counter', 'Delivery');
  await pressButton(/Delivery/);

  await pressButton('Send again');

  await waitFor(() => expect(getPostedBodies('/charges')).toHaveLength(2));
  const [first, second] = getPostedBodies('/charges');
  expect(second).toEqual({ ...first, cardMachineId: 'machine-2' });
});
