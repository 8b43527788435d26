import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { buildMerchant } from '../../../support/fixtures';
import { pressButton, renderApp } from '../../../support/renderApp';

async function submitDeletion() {
  apiMock.onGet('/me').reply(200, buildMerchant({ status: 'pending_review', hasPin: false }));
  await renderApp();
  await pressButton('Delete account');
  fireEvent.changeText(await screen.findByLabelText('Your password, to confirm'), 'correct horse');
  await pressButton('Delete my account');
}

it('deletes the application with the typed password', async () => {
  apiMock.onDelete('/application', { data: { password: 'correct horse' } }).reply(204);

  await submitDeletion();

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
});

it('confirms a deletion whose response was lost', async () => {
  apiMock.onDelete('/application').reply(() => {
    apiMock.onGet('/me').reply(...buildProblem(401, 'unauthorized', { isAccountDeleted: true }));
    return [504];
  });

  await submitDeletion();

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
});

it.each([
  [403, 'wrong_password', 'Wrong password.'],
  [429, 'rate_limited', 'Too many attempts. Wait a few minutes and try again.'],
] as const)('explains a %i %s', async (status, code, expectedMessage) => {
  apiMock.onDelete('/application').reply(...buildProblem(status, code));

  await submitDeletion();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('is not offered to a blocked merchant', async () => {
  apiMock.onGet('/me').reply(200, buildMerchant({ status: 'blocked' }));

  await renderApp();
  await screen.findByText('Account blocked');

  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
});
