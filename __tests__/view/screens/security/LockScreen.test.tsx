import { render, screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../dev/fakes/createFakeDeviceServices';
import { App } from '../../../../src/App';
import { apiMock } from '../../../support/apiMock';
import { pressButton } from '../../../support/renderApp';

async function launchLockedApp(lockOverrides = {}) {
  const device = createFakeDeviceServices();
  await device.keychain.setToken('session-token');
  await device.biometricLock.enable({ title: 'Enable', cancelLabel: 'Cancel' });
  device.settings.isBiometryAccepted = false;
  Object.assign(device.biometricLock, lockOverrides);
  render(<App deviceServices={device} apiUrl="https://api.tilim.test" />);
  await screen.findByRole('heading', { name: 'Tilim is locked' });
  return device;
}

it('mounts no figure while it is locked', async () => {
  await launchLockedApp();

  expect(screen.queryByText(/R\$/, { includeHiddenElements: true })).toBeNull();
  expect(apiMock.history.get.map(request => request.url)).toEqual(['/me']);
});

it('opens Home once the prompt is passed', async () => {
  const device = await launchLockedApp();
  device.settings.isBiometryAccepted = true;

  await pressButton('Unlock');

  expect(await screen.findByText('R$1,000.00')).toBeOnTheScreen();
});

it('locks when the state of the lock is unreadable', async () => {
  await launchLockedApp({ isEnabled: () => Promise.reject(new Error('keystore failure')) });

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

it('revokes the token on sign out', async () => {
  await launchLockedApp();

  await pressButton('Sign out');

  expect(apiMock.history.post).toMatchObject([
    { url: '/auth/logout', headers: { Authorization: 'Bearer session-token' } },
  ]);
});
