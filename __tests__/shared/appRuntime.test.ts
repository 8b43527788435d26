import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { apiMock } from '../support/apiMock';
import { buildAccount, buildMovement } from '../support/fixtures';
import { renderApp, renderScreen } from '../support/renderApp';

const appStateListeners = new Set();

beforeAll(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function setAppState(state) {
  await act(async () => appStateListeners.forEach(listener => listener(state)));
}

afterEach(() => setAppState('active'));

it('refreshes the balance on return to the foreground', async () => {
  await renderApp();
  await screen.findByText('R$1,000.00');
  await setAppState('background');
  apiMock.onGet('/account').reply(200, buildAccount({ availableCents: 190_000 }));

  await setAppState('active');

  expect(await screen.findByText('R$1,900.00')).toBeOnTheScreen();
});

it('sends no request in the background while a payment is pending', async () => {
  apiMock.onGet('/movements/movement-1').reply(200, buildMovement({ status: 'pending' }));
  await renderScreen('MovementReceipt', { movementId: 'movement-1' });
  await screen.findByText('Not confirmed yet');

  await setAppState('background');
  apiMock.resetHistory();
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(apiMock.history.get).toEqual([]);
});
