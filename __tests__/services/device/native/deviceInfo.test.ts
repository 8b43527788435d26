import { Platform } from 'react-native';
import { getDeviceInfo } from '../../../../src/services/device/native/deviceInfo';

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['samsung', 'SM-A546E', 'Samsung SM-A546E'],
  ['motorola', 'motorola edge 40', 'Motorola edge 40'],
])('names the Android phone %s %s as %s', (Manufacturer, Model, deviceName) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Manufacturer, Model });

  expect(getDeviceInfo()).toMatchObject({ deviceName });
});

it('names an iOS phone iPhone', () => {
  expect(getDeviceInfo()).toMatchObject({ deviceName: 'iPhone' });
});
