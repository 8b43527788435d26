import { screen } from '@testing-library/react-native';
import { apiMock, buildProblem, getPostedBodies } from '../../../support/apiMock';
import { mockCardMachines } from '../../../support/inPerson';
import { fillFields, findHeading, pressButton, renderScreen } from '../../../support/renderApp';

const UNKNOWN_CODE_MESSAGE = 'No card machine is showing this code. Check its screen.';

async function submitPairing(pairingCode, name) {
  mockCardMachines();
  apiMock.onPost('/card-machines').reply(...buildProblem(422, 'invalid_pairing_code'));
  await renderScreen('PairCardMachine');
  await fillFields({ 'Pairing code': pairingCode, 'Machine name': name });
  await pressButton('Pair');
}

it.each(['123456', '123 456', ' 123-456\n'])('sends the code %j as its digits', async code => {
  await submitPairing(code, ' Counter ');

  await screen.findByText(UNKNOWN_CODE_MESSAGE);
  expect(getPostedBodies('/card-machines')).toEqual([{ pairingCode: '123456', name: 'Counter' }]);
});

it.each([
  ['12345', 'Counter', 'Type the 6 digits shown on the machine.'],
  ['1234567', 'Counter', 'Type the 6 digits shown on the machine.'],
  ['123456', ' ', 'Give the machine a name.'],
  ['123456', 'a'.repeat(31), 'Use up to 30 characters.'],
])('refuses the code %j with the name %j', async (code, name, expectedMessage) => {
  await submitPairing(code, name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getPostedBodies('/card-machines')).toEqual([]);
});

it('asks before it discards a typed name', async () => {
  mockCardMachines();
  await renderScreen('PairCardMachine');
  await fillFields({ 'Machine name': 'Deliveries' });

  await pressButton('Back');

  expect(await findHeading('Discard this name?')).toBeOnTheScreen();
});
