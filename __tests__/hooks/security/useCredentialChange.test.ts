import { screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../support/apiMock';
import { fillFields, pressButton, pressDigits, renderScreen } from '../../support/renderApp';

const CURRENT_PIN = '482913';
const NEW_PIN = '135790';

describe('a PIN change without a response', () => {
  beforeEach(async () => {
    apiMock.onPost('/pin/verify').reply(204);
    apiMock.onPut('/pin').networkError();
    await renderScreen('ChangePin');
    await pressButton('Continue');
    await pressDigits(CURRENT_PIN + NEW_PIN + NEW_PIN);
  });

  it('says that the new PIN may be saved', async () => {
    expect(await screen.findByText(/The new one may already be saved/)).toBeOnTheScreen();
  });

  it.each([
    ['saved', NEW_PIN],
    ['not saved', CURRENT_PIN],
  ])('succeeds on a retry when it was %s', async (_outcome, storedPin) => {
    apiMock
      .onPut('/pin')
      .reply(({ data }) =>
        JSON.parse(data).currentPin === storedPin ? [204] : [...buildProblem(403, 'wrong_pin')],
      );

    await pressDigits(NEW_PIN + NEW_PIN);

    expect(await screen.findByText('PIN changed')).toBeOnTheScreen();
  });
});

it('retries a password change that was saved without a response', async () => {
  apiMock.onPut('/password').networkError();
  await renderScreen('ChangePassword');
  await fillFields({ 'Current password': 'correct horse', 'New password': 'another password' });
  await pressButton('Save password');
  apiMock
    .onPut('/password')
    .reply(({ data }) =>
      JSON.parse(data).currentPassword === 'another password'
        ? [204]
        : [...buildProblem(403, 'wrong_password')],
    );

  await pressButton('Save password');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});
