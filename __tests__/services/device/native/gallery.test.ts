import { launchImageLibrary } from 'react-native-image-picker';
import { gallery } from '../../../../src/services/device/native/gallery';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibrary);

it.each([
  ['image/jpeg', 'photo.jpeg', 'image/jpeg'],
  ['image/jpg', 'photo.jpeg', 'image/jpeg'],
  ['image/png', 'photo.png', 'image/png'],
])('returns a picked %s as a multipart file', async (pickedType, name, type) => {
  launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///tmp/1', type: pickedType }] });

  expect(await gallery.pickPhoto()).toEqual({
    uri: 'file:///tmp/1',
    formDataPart: { uri: 'file:///tmp/1', name, type },
  });
});

it('returns null when the user cancels', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });

  expect(await gallery.pickPhoto()).toBeNull();
});

it('rejects when the picker resolves with an error code', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(gallery.pickPhoto()).rejects.toThrow('failed with code others: Activity error');
});
