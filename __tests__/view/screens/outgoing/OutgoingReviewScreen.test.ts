import { screen } from '@testing-library/react-native';
import { toTedDraft } from '../../../../src/hooks/ted/toTedDraft';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { pressButton, renderScreen } from '../../../support/renderApp';

const TED_DRAFT = toTedDraft(
  {
    bankCode: '001',
    branch: '1234',
    accountNumber: '12345-X',
    accountType: 'checking',
    holderName: 'Joana Ribeiro',
    holderTaxId: '52998224725',
  },
  'Banco do Brasil',
);

function renderTedReview() {
  return renderScreen('OutgoingReview', { payment: { ...TED_DRAFT, amountCents: 1_000 } });
}

it('shows when a TED outside the window will run', async () => {
  apiMock.onGet('/ted/schedule').reply(200, { scheduledFor: '2027-02-10T09:30:00.000Z' });

  await renderTedReview();

  expect(await screen.findByText('It goes out on Wednesday, February 10')).toBeOnTheScreen();
});

it("does not ask for the PIN while a TED's schedule is loading", async () => {
  apiMock.onGet('/ted/schedule').reply(() => new Promise(() => {}));
  await renderTedReview();

  await pressButton('Confirm');

  expect(screen.queryByRole('button', { name: '1' })).not.toBeOnTheScreen();
});

it("disables Confirm when a TED's schedule fails to load", async () => {
  apiMock.onGet('/ted/schedule').reply(...buildProblem(429, 'rate_limited'));

  await renderTedReview();

  await screen.findByText(/Too many/);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
