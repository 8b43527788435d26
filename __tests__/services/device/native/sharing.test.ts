import { sharing } from '../../../../src/services/device/native/sharing';
import { contentByPath } from './fileSystemMock';

const mockShareSheet = { content: null, isDismissed: false };

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));
jest.mock('react-native-share', () => ({
  async open({ failOnCancel = true, ...content }) {
    mockShareSheet.content = content;
    if (mockShareSheet.isDismissed && failOnCancel) {
      throw new Error('User did not share');
    }
  },
}));

const RECEIPT = {
  uri: 'file:///app/tmp/capture.png',
  fileName: 'receipt.png',
  mimeType: 'image/png',
};

beforeEach(() => {
  mockShareSheet.isDismissed = false;
  contentByPath.clear();
  contentByPath.set('/app/tmp/capture.png', Buffer.from('new receipt'));
});

it('shares text', async () => {
  await sharing.shareText('Pay R$10.00');

  expect(mockShareSheet.content).toEqual({ message: 'Pay R$10.00' });
});

it('shares a file under its fileName', async () => {
  await sharing.shareFile(RECEIPT);

  expect(mockShareSheet.content).toEqual({ url: 'file:///app/tmp/receipt.png', type: 'image/png' });
});

it('replaces an earlier file of the same name', async () => {
  contentByPath.set('/app/tmp/receipt.png', Buffer.from('old receipt'));

  await sharing.shareFile(RECEIPT);

  expect(contentByPath.get('/app/tmp/receipt.png').toString()).toBe('new receipt');
});

it('keeps a file that already has its fileName', async () => {
  await sharing.shareFile({ ...RECEIPT, fileName: 'capture.png' });

  expect([...contentByPath.keys()]).toEqual(['/app/tmp/capture.png']);
});

it('resolves when the user dismisses the share sheet', async () => {
  mockShareSheet.isDismissed = true;

  await expect(sharing.shareText('Pay R$10.00')).resolves.toBeUndefined();
  await expect(sharing.shareFile(RECEIPT)).resolves.toBeUndefined();
});
