import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../../../support/apiMock';
import { buildPricing, mockPricing } from '../../../support/charge';
import { mockCardMachines } from '../../../support/inPerson';
import { renderScreen } from '../../../support/renderApp';

/** Stores settings as the server does. A `PUT` is answered only after `releaseResponses`. */
function mockSettingsServer({ failureCount = 0 } = {}) {
  const server = { settings: buildPricing().settings, releaseResponses: () => {} };
  const release = new Promise<void>(resolve => (server.releaseResponses = resolve));
  mockPricing();
  mockCardMachines();
  apiMock.onGet('/settings').reply(() => [200, server.settings]);
  apiMock.onPut('/settings').reply(async ({ data }) => {
    await release;
    if (apiMock.history.put.length <= failureCount) {
      return buildProblem(500, 'internal_error');
    }
    server.settings = JSON.parse(data);
    return [200, server.settings];
  });
  return server;
}

const getSwitch = name => screen.getByRole('switch', { name });

async function toggleSwitches(...names) {
  for (const name of names) {
    const row = await screen.findByRole('switch', { name });
    await act(async () => fireEvent.press(row));
  }
}

it('shows a change before the server answers', async () => {
  mockSettingsServer();
  await renderScreen('PaymentSettings');

  await toggleSwitches(/Typed card/);

  expect(getSwitch(/Typed card/)).not.toBeChecked();
});

it('saves every one of several quick changes', async () => {
  const server = mockSettingsServer();
  await renderScreen('PaymentSettings');

  await toggleSwitches(/Typed card/, /Card machine/, /Typed card/, /Pass the fee on/);
  server.releaseResponses();

  await waitFor(() =>
    expect(server.settings).toMatchObject({
      typed: true,
      cardMachine: false,
      feePassThroughDefault: true,
    }),
  );
});

it('reports a failed save and undoes only that change', async () => {
  const server = mockSettingsServer({ failureCount: 1 });
  await renderScreen('PaymentSettings');

  await toggleSwitches(/Typed card/, /Card machine/);
  server.releaseResponses();

  await waitFor(() => expect(server.settings).toMatchObject({ typed: true, cardMachine: false }));
  expect(screen.getByText("Your change wasn't saved")).toBeOnTheScreen();
  expect(getSwitch(/Typed card/)).toBeChecked();
  expect(getSwitch(/Card machine/)).not.toBeChecked();
});

it('keeps a change that was made on another phone', async () => {
  const server = mockSettingsServer();
  await renderScreen('PaymentSettings');
  await screen.findByText('Up to 24x');
  server.settings = { ...server.settings, maxInstallments: 6 };

  await toggleSwitches(/Typed card/);
  server.releaseResponses();

  await screen.findByText('Up to 6x');
  expect(server.settings).toMatchObject({ typed: false, maxInstallments: 6 });
});

it('disables the switches while offline', async () => {
  mockSettingsServer();
  const { device } = await renderScreen('PaymentSettings');
  await screen.findByText('Up to 24x');

  await act(async () => device.network.setOnline(false));

  expect(getSwitch(/Typed card/)).toBeDisabled();
});
