import { createNavigationContainerRef, createStaticNavigation } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { RootStack } from '../../src/navigation/RootStack';
import './apiMock';

const API_URL = 'https://api.tilim.test';

/** Launches the app. Pass the `device` of an earlier, unmounted render to restart it. */
export async function renderApp({ device = createFakeDeviceServices(), isSignedIn = true } = {}) {
  if (isSignedIn) {
    await device.keychain.setToken('session-token');
  }
  render(<App deviceServices={device} apiUrl={API_URL} />);
  await screen.findAllByRole('button');
  return { device };
}

/** Launches the app for an active merchant, and opens the route `name` over the tabs. */
export async function renderScreen(name, params = undefined, device = createFakeDeviceServices()) {
  const Navigation = createStaticNavigation(RootStack);
  const navigation = createNavigationContainerRef();
  await device.keychain.setToken('session-token');
  render(
    <AppProviders deviceServices={device} apiUrl={API_URL}>
      <Navigation ref={navigation} />
    </AppProviders>,
  );
  await waitFor(() => expect(navigation.current?.getRootState()?.routeNames).toContain(name));
  await act(async () => navigation.navigate(name, params));
  return { device, navigation };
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
