import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { apiMock } from './apiMock';

async function launchApp(device) {
  render(<App deviceServices={device} apiUrl="https://api.tilim.test" />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export async function renderApp({ device = createFakeDeviceServices(), isSignedIn = true } = {}) {
  if (isSignedIn) {
    await device.keychain.setToken('session-token');
  }
  await launchApp(device);
  return { device, navigation: navigationRef };
}

export async function restartApp(device) {
  screen.unmount();
  await launchApp(device);
}

/** Launches the app for a signed-in merchant, and opens the route `name`. */
export async function renderScreen(name, params = undefined, device = createFakeDeviceServices()) {
  const app = await renderApp({ device });
  await waitFor(() => expect(navigationRef.getRootState().routeNames).toContain(name));
  await act(async () => navigationRef.navigate(name, params));
  return app;
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Presses the keys of an amount keypad or a PIN pad. */
export async function pressDigits(digits: string) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function submitSignIn() {
  apiMock.onPost('/auth/login').reply(200, { token: 'new-session-token' });
  await fillFields({ 'E-mail': 'marina@example.com', Password: 'correct horse' });
  await pressButton('Sign in');
}

export async function pressTab(name: string) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => {
    fireEvent.press(tab);
  });
}
