import { act, fireEvent, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { appearance } from '../../src/services/device/native/appearance';
import { renderScreen } from '../support/renderApp';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(() => renderScreen('Profile', undefined, { ...createFakeDeviceServices(), appearance }));

it("leaves system dialogs in the phone's theme by default", () => {
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

it('gives system dialogs the theme that is chosen in Profile', async () => {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Dark' })));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
