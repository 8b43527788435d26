import { act, screen } from '@testing-library/react-native';
import { apiMock, buildProblem, getPostedBodies } from '../../../support/apiMock';
import { pressButton, renderScreen } from '../../../support/renderApp';

const BARCODE = '00193373700000001000500940144816060680935031';

async function renderScanner() {
  apiMock.onPost('/bills/lookup').reply(...buildProblem(404, 'bill_not_found'));
  const { device } = await renderScreen('BillScanner');
  await screen.findByText(/fit the whole barcode/);
  return code => act(async () => device.camera.scanCode(code));
}

it('ignores a partly read barcode', async () => {
  const scanCode = await renderScanner();

  await scanCode(BARCODE.slice(0, 20));
  await scanCode(BARCODE);

  await screen.findByText(/This bill isn't registered/);
  expect(getPostedBodies('/bills/lookup')).toEqual([{ billCode: BARCODE }]);
});

it('looks up a barcode that stays in view once', async () => {
  const scanCode = await renderScanner();
  await scanCode(BARCODE);
  await screen.findByText(/This bill isn't registered/);

  await scanCode(BARCODE);

  expect(getPostedBodies('/bills/lookup')).toHaveLength(1);
});

it('looks up the same barcode after "Scan again"', async () => {
  const scanCode = await renderScanner();
  await scanCode(BARCODE);

  await pressButton('Scan again');
  await scanCode(BARCODE);

  expect(getPostedBodies('/bills/lookup')).toHaveLength(2);
});
