import { screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { pressButton, pressDigits, renderScreen } from '../../../support/renderApp';

function mockBlockers(...types) {
  const items = types.map(type => ({ type, count: 2, amountCents: 5_000 }));
  apiMock.onGet('/me/deletion-blockers').reply(200, { items });
}

it.each([
  ['balance', /Balance of R\$50.00/, 'TransferMethod'],
  ['pending_movement', /2 pending payments/, 'Account'],
  ['unsettled_sale', /2 sales to receive/, 'Receivables'],
  ['open_charge', /2 open charges/, 'Sales'],
])('leads from the blocker %s to its next step', async (type, rowName, expectedRouteName) => {
  mockBlockers(type);
  const { navigation } = await renderScreen('DeleteAccount');

  await pressButton(rowName);

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

it('does not ask for the PIN while there is a blocker', async () => {
  mockBlockers('balance');

  await renderScreen('DeleteAccount');

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('shows a blocker that appeared while the PIN was typed', async () => {
  mockBlockers();
  await renderScreen('DeleteAccount');
  await pressButton('Delete my account');
  mockBlockers('balance');
  apiMock.onDelete('/me').reply(...buildProblem(409, 'deletion_refused'));

  await pressDigits('482913');

  expect(await screen.findByText('Balance of R$50.00')).toBeOnTheScreen();
});

describe('without a response to the deletion', () => {
  beforeEach(async () => {
    mockBlockers();
    await renderScreen('DeleteAccount');
    await pressButton('Delete my account');
    apiMock.onDelete('/me').networkError();
  });

  it('confirms a deletion that happened', async () => {
    apiMock
      .onGet('/me/deletion-blockers')
      .reply(...buildProblem(401, 'unauthorized', { isAccountDeleted: true }));

    await pressDigits('482913');

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  });

  it('reports the failure while the account exists', async () => {
    await pressDigits('482913');

    expect(await screen.findByText(/^We couldn't reach Tilim/)).toBeOnTheScreen();
  });
});
