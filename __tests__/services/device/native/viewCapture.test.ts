import { viewCapture } from '../../../../src/services/device/native/viewCapture';
import { contentByPath } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (_viewRef, { result }) =>
    result === 'base64' ? 'iVBORw==' : 'file:///external/cache/snapshot.png',
}));

it('writes the image to the directory that the share sheet can read', async () => {
  const uri = await viewCapture.captureView({ current: null });

  expect(uri).toBe('file:///app/tmp/capture.png');
  expect(contentByPath.get('/app/tmp/capture.png').toString('hex')).toBe('89504e47');
});
