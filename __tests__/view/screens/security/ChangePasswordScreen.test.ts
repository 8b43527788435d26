import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../../support/apiMock';
import { pressButton, renderScreen } from '../../../support/renderApp';

it.each([
  ['', 'another password', 'Enter your current password.'],
  ['correct horse', 'correct horse', 'Choose a password other than the current one.'],
])('refuses to change "%s" to "%s"', async (currentPassword, newPassword, expectedMessage) => {
  await renderScreen('ChangePassword');
  fireEvent.changeText(screen.getByLabelText('Current password'), currentPassword);
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);

  await pressButton('Save password');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(apiMock.history.put).toEqual([]);
});
