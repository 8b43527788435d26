import { act, screen } from '@testing-library/react-native';
import { apiMock } from '../../../support/apiMock';
import { buildMovement } from '../../../support/fixtures';
import { pressButton, pressTab, renderApp } from '../../../support/renderApp';

async function renderStatement(movement = buildMovement()) {
  const closingBalances = [{ date: '2027-01-08', balanceCents: 92_000 }];
  apiMock.onGet('/movements').reply(200, { items: [movement], nextCursor: null, closingBalances });
  const { device } = await renderApp();
  await pressTab('Account');
  return { device, row: await screen.findByRole('button', { name: /Carla Tavares/ }) };
}

it("shows a day's closing balance", async () => {
  await renderStatement();

  expect(screen.getByText('Balance R$920.00')).toBeOnTheScreen();
});

it('labels a movement that failed', async () => {
  const { row } = await renderStatement(buildMovement({ status: 'failed' }));

  expect(row).toHaveTextContent(/Failed/);
});

it('keeps the statement and disables Pix while offline', async () => {
  const { device, row } = await renderStatement();

  await act(async () => device.network.setOnline(false));

  expect(row).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pix' })).toBeDisabled();
});

it("opens a listed movement's receipt while offline", async () => {
  const { device } = await renderStatement();
  apiMock.onGet('/movements/movement-1').networkError();
  await act(async () => device.network.setOnline(false));

  await pressButton(/Carla Tavares/);

  expect(await screen.findByRole('heading', { name: 'Pix sent' })).toBeOnTheScreen();
});
