import { act, screen } from '@testing-library/react-native';
import { apiMock, buildProblem } from '../support/apiMock';
import { buildSale } from '../support/fixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

/** Starts an export of the sales, whose response waits for `finishDownload`. */
async function startExport() {
  let respond;
  apiMock.onGet('/sales').reply(200, { items: [buildSale()], nextCursor: null, dayTotals: [] });
  apiMock.onGet('/sales/export').reply(() => new Promise(resolve => (respond = resolve)));
  const { device } = await renderApp();
  await pressTab('Sales');
  await screen.findByRole('button', { name: 'Export sales', disabled: false });
  await pressButton('Export sales');
  return { device, finishDownload: () => act(async () => respond([200, new ArrayBuffer(8)])) };
}

it('shares the downloaded file', async () => {
  const { device, finishDownload } = await startExport();

  await finishDownload();

  expect(device.sharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});

it('discards a download that ends after the session', async () => {
  const { device, finishDownload } = await startExport();
  apiMock.onGet('/account').reply(...buildProblem(401, 'unauthorized'));
  await pressTab('Home');
  await screen.findByLabelText('Password');

  await finishDownload();

  expect(device.files.contentByUri.size).toBe(0);
  expect(device.sharing.sharedFiles).toEqual([]);
});
