import { act, fireEvent, screen } from '@testing-library/react-native';
import { CARD_FUNDINGS } from '../../../../../domain/saleMethods';
import { apiMock, buildProblem } from '../../../../support/apiMock';
import { buildFeeRate, buildPricing, mockPricing } from '../../../../support/charge';
import { pressButton, pressDigits, renderScreen } from '../../../../support/renderApp';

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

it('shows a debit sale as one installment that cannot be changed', async () => {
  const { settings } = buildPricing();
  const rates = CARD_FUNDINGS.map(cardFunding => buildFeeRate({ method: 'tap', cardFunding }));
  mockPricing({ settings, rates });
  await renderScreen('ChargeMethod');
  await pressButton(/Tap On Phone/);
  await pressDigits('4500');

  fireEvent.press(screen.getByRole('radio', { name: 'Debit' }));

  expect(screen.getByRole('button', { name: /^Installments: 1 × R\$45\.00/ })).toBeDisabled();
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

it("shows a link's new total when the fee has changed", async () => {
  const { settings } = buildPricing({ feePassThroughDefault: true });
  mockPricing({ settings, rates: [buildFeeRate({ method: 'link', rateBasisPoints: 1_000 })] });
  await renderScreen('ChargeMethod');
  await pressButton(/Payment link/);
  await pressDigits('9000');
  mockPricing({ settings, rates: [buildFeeRate({ method: 'link', rateBasisPoints: 2_500 })] });
  apiMock.onPost('/charges').reply(...buildProblem(409, 'buyer_total_changed'));

  await pressButton('Charge R$100.00');

  expect(await screen.findByRole('button', { name: 'Charge R$120.00' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/The fee has changed/);
});
