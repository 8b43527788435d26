import { screen } from '@testing-library/react-native';
import { apiMock } from '../../support/apiMock';
import { pressButton, renderScreen } from '../../support/renderApp';

const RANDOM_KEY = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

it('lists a key that was created without a response', async () => {
  apiMock.onGet('/pix/keys').reply(200, { items: [], maxKeyCount: 5 });
  await renderScreen('PixKeys');
  await pressButton(/Random key/);
  const items = [{ id: 'key-1', type: 'random', value: RANDOM_KEY, isConfirmed: true }];
  apiMock.onGet('/pix/keys').reply(200, { items, maxKeyCount: 5 });
  apiMock.onPost('/pix/keys').networkError();

  await pressButton('Create key');
  await pressButton('Cancel');

  expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
});
