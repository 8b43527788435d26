import { screen, userEvent, within } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { buildMerchant, buildMovement } from '../../../support/fixtures';
import { pressButton, renderScreen } from '../../../support/renderApp';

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
    'To: Carla Tavares\nCPF: ***.777.888-**\nBank: Banco do Brasil',
    "From: Marina D'Ávila\nCPF: ***.982.247-**",
    'Type: Pix',
    'Transaction ID\nmovement-1',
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

it('masks a Pix key that is a CPF', async () => {
  await renderReceipt({
    destination: { kind: 'pix', pixKey: { type: 'cpf', value: '12345678909' } },
  });

  expect(await screen.findByText('***.456.789-**')).toBeOnTheScreen();
});

it.each([
  ['completed', 1],
  ['failed', 1],
  ['pending', 0],
])('gives a %s transfer %i "Send again" buttons', async (status, expectedCount) => {
  await renderReceipt({ status, destination: { kind: 'p2p', accountId: 'account-2' } });
  await screen.findByText('Share receipt');

  expect(screen.queryAllByRole('button', { name: 'Send again' })).toHaveLength(expectedCount);
});

it.each([
  [{}, 1],
  [{ occurredAt: '2020-01-08T17:28:00.000Z' }, 0],
  [{ returnMovementId: 'movement-2' }, 0],
  [{ type: 'refund' }, 0],
])('gives a received Pix with %j %i "Return Pix" buttons', async (overrides, expectedCount) => {
  await renderReceipt({ type: 'pix_in', amountCents: 8_000, ...overrides });
  await screen.findByText('Share receipt');

  expect(screen.queryAllByRole('button', { name: 'Return Pix' })).toHaveLength(expectedCount);
});

it('shows a TED as sent when its cancellation came too late', async () => {
  await renderReceipt({ type: 'ted_out', status: 'pending', scheduledFor: '2027-01-11T09:30:00Z' });
  await pressButton('Cancel TED');
  apiMock.onPost('/movements/movement-1/cancel').reply(...buildProblem(409, 'ted_not_cancelable'));
  apiMock.onGet('/movements/movement-1').reply(200, buildMovement({ type: 'ted_out' }));

  const sheet = within(await screen.findByLabelText('Cancel this TED?'));
  await userEvent.press(sheet.getByRole('button', { name: 'Cancel TED' }));

  expect(await screen.findByRole('heading', { name: 'TED sent' })).toBeOnTheScreen();
});
