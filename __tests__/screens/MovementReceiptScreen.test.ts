import { screen } from '@testing-library/react-native';
import { apiMock } from '../support/apiMock';
import { buildMerchant, buildMovement } from '../support/fixtures';
import { pressButton, renderScreen } from '../support/renderApp';

function renderReceipt(overrides = {}) {
  apiMock.onGet('/movements/movement-1').reply(200, buildMovement(overrides));
  return renderScreen('MovementReceipt', { movementId: 'movement-1' });
}

it.each([
  [{ status: 'completed' }, 'Pix sent'],
  [{ status: 'pending' }, 'Not confirmed yet'],
  [{ status: 'pending', scheduledFor: '2027-01-11T09:30:00.000Z' }, 'Scheduled, not paid yet'],
  [{ status: 'failed' }, 'Payment failed'],
  [{ status: 'reversed' }, 'Payment reversed'],
  [{ status: 'canceled' }, 'Payment canceled'],
])('titles a movement with %j "%s"', async (overrides, expectedTitle) => {
  await renderReceipt(overrides);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('polls a pending movement until it completes', async () => {
  await renderReceipt({ status: 'pending' });
  await screen.findByText('Not confirmed yet');

  apiMock.onGet('/movements/movement-1').reply(200, buildMovement());

  expect(await screen.findByRole('heading', { name: 'Pix sent' })).toBeOnTheScreen();
});

it("shares the receipt as text, with the merchant's CPF masked", async () => {
  apiMock
    .onGet('/me')
    .reply(
      200,
      buildMerchant({ legalName: "Marina D'Ávila", taxType: 'CPF', taxId: '52998224725' }),
    );
  const { device } = await renderReceipt();

  await pressButton('Share receipt');
  await pressButton('As text');

  expect(device.sharing.sharedTexts[0].split('\n\n')).toEqual([
    expect.stringMatching(/^Pix sent\nR\$80\.00\nJanuary 8, 2027, 2:28\sPM$/),
    'To: Carla Tavares\nCPF/CNPJ: ***.777.888-**\nBank: Banco do Brasil',
    "From: Marina D'Ávila\nCPF: ***.982.247-**",
    'Type: Pix',
    'Tilim',
  ]);
});

it('shares the receipt as an image', async () => {
  const { device } = await renderReceipt();

  await pressButton('Share receipt');
  await pressButton('As an image');

  expect(device.sharing.sharedFiles).toMatchObject([
    { fileName: 'tilim-receipt.png', mimeType: 'image/png' },
  ]);
});
