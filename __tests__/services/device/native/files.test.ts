import { files } from '../../../../src/services/device/native/files';
import { contentByPath } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));

const CONTENT = Uint8Array.of(0xef, 0xbb, 0xbf, 0xc3, 0xa9).buffer;

it('writes the bytes unchanged, byte order mark included', async () => {
  await files.writeCacheFile('statement.csv', CONTENT);

  expect(contentByPath.get('/app/tmp/statement.csv').toString('hex')).toBe('efbbbfc3a9');
});

it.each([
  ['Ateliê Maré #1.csv', 'file:///app/tmp/Atelie-Mare-1.csv'],
  ['extrato 08/01/2027.csv', 'file:///app/tmp/extrato-08-01-2027.csv'],
  ['../statement.csv', 'file:///app/tmp/..-statement.csv'],
])('writes %s to a valid URI inside the cache directory', async (fileName, expectedUri) => {
  expect(await files.writeCacheFile(fileName, CONTENT)).toBe(expectedUri);
});

it('leaves no file after clearCache', async () => {
  await files.writeCacheFile('statement.csv', CONTENT);

  await files.clearCache();

  expect(contentByPath.size).toBe(0);
});
