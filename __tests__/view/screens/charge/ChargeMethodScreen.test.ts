import { screen } from '@testing-library/react-native';
import { SETTING_BY_METHOD } from '../../../../domain/paymentSettings';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { buildPricing, mockPricing } from '../../../support/charge';
import { pressButton, renderScreen } from '../../../support/renderApp';

it("shows a method's starting rate", async () => {
  mockPricing();
  await renderScreen('ChargeMethod');

  expect(await screen.findByRole('button', { name: /Typed card/ })).toHaveTextContent(
    /From 3\.49%/,
  );
});

it('shows an empty state when every method is off', async () => {
  const switches = Object.values(SETTING_BY_METHOD).map(name => [name, false]);
  mockPricing(buildPricing(Object.fromEntries(switches)));
  await renderScreen('ChargeMethod');

  expect(await screen.findByText('No payment method is on')).toBeOnTheScreen();
});

it('starts the draft with the default pass-through', async () => {
  mockPricing(buildPricing({ feePassThroughDefault: true }));
  await renderScreen('ChargeMethod');

  await pressButton(/Typed card/);

  expect(screen.getByRole('switch')).toBeChecked();
});

it('loads the methods on retry after a failure', async () => {
  apiMock.onGet('/fees').reply(...buildProblem(429, 'rate_limited'));
  await renderScreen('ChargeMethod');
  await screen.findByRole('button', { name: 'Try again' });

  mockPricing();
  await pressButton('Try again');

  expect(await screen.findByText('Typed card')).toBeOnTheScreen();
});
