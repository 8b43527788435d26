import { downloadFile } from '../../../src/services/api/downloadFile';
import { apiMock } from '../../support/apiMock';

function mockDownload(status, contentType, text) {
  const body = new TextEncoder().encode(text).buffer;
  apiMock.onGet('/sales/export').reply(status, body, { 'content-type': contentType });
}

it('keeps a byte order mark', async () => {
  mockDownload(200, 'text/csv', '\ufeffa');

  const content = await downloadFile('/sales/export');

  expect([...new Uint8Array(content)]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

it('reads the error code of a problem response', async () => {
  const problem = { status: 429, code: 'rate_limited', detail: 'Exportação' };
  mockDownload(429, 'application/problem+json; charset=utf-8', JSON.stringify(problem));

  await expect(downloadFile('/sales/export')).rejects.toMatchObject({ code: 'rate_limited' });
});

it("reports a proxy's error page as an internal error", async () => {
  mockDownload(502, 'text/html', '<html>Bad Gateway</html>');

  await expect(downloadFile('/sales/export')).rejects.toMatchObject({ code: 'internal_error' });
});
