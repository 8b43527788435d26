import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockPricing } from '../support/charge';
import { pressButton, pressDigits, renderScreen } from '../support/renderApp';

async function enterAmount(digits) {
  mockPricing();
  const { device } = await renderScreen('ChargeMethod');
  await pressButton(/Typed card/);
  await pressDigits(digits);
  return device;
}

it('blocks the chosen installments when the amount is lowered', async () => {
  await enterAmount('10000');
  await pressButton(/^Installments/);
  fireEvent.press(screen.getByText('12 × R$8.33'));

  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent('Each installment must be at least R$5.00.');
  expect(screen.getByRole('button', { name: 'Charge R$10.00' })).toBeDisabled();
});

it('names the minimum while the amount is below it', async () => {
  await enterAmount('99');

  expect(screen.getByRole('button', { name: 'Enter R$1.00 or more' })).toBeDisabled();
});

it('blocks an amount above the maximum', async () => {
  await enterAmount('5000001');

  expect(screen.getByRole('alert')).toHaveTextContent('Charge between R$1.00 and R$50,000.00.');
  expect(screen.getByRole('button', { name: 'Charge R$50,000.01' })).toBeDisabled();
});

it('disables the charge while offline', async () => {
  const device = await enterAmount('500');

  await act(async () => device.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Charge R$5.00' })).toBeDisabled();
});
