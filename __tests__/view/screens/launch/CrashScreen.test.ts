import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../support/apiMock';
import { buildAccount } from '../../../support/fixtures';
import { pressButton, pressTab, renderApp } from '../../../support/renderApp';

it('discards the cached response that caused the crash on "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp();
  await screen.findByText('R$1,000.00');
  apiMock.onGet('/account').reply(200, buildAccount({ availableCents: 0.5 }));
  await pressTab('Account');
  await screen.findByText(/Your money is safe/);
  apiMock.onGet('/account').reply(200, buildAccount({ availableCents: 12_345 }));

  await pressButton('Try again');

  expect(await screen.findByText('R$123.45')).toBeOnTheScreen();
  consoleError.mockRestore();
});
