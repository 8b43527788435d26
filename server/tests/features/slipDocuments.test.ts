import { PDFiumLibrary } from '@hyzyla/pdfium';
import { scanRGBABuffer } from '@undecaf/zbar-wasm';
import { describe, expect, it } from 'vitest';
import { bankSlipLayout } from '../../src/formats/bankSlipCode';
import { createPublicCharge, getBuyerPage } from '../support/buyer';
import { cancelCharge, payCharge } from '../support/charges';
import { createMerchant, queueFault, requestAs } from '../support/server';

const PIXELS_PER_POINT = 300 / 72;
const pdfium = await PDFiumLibrary.init();

/** The slip is due on a Saturday. */
function createSlip(overrides = {}) {
  return createPublicCharge({
    method: 'slip',
    payerName: 'João Conceição',
    payerTaxId: '529.982.247-25',
    dueDate: '2027-01-16',
    ...overrides,
  });
}

async function downloadPdfPage({ merchant, sale }) {
  const { body } = await requestAs(merchant).get(`/sales/${sale.id}/slip`).expect(200);
  return (await pdfium.loadDocument(body)).getPage(0);
}

async function scanBarcode(page) {
  const { data, width, height } = await page.render({ scale: PIXELS_PER_POINT, render: 'bitmap' });
  const [symbol] = await scanRGBABuffer(data, width, height);
  return symbol;
}

describe('slip PDF', () => {
  it('has a barcode that decodes to the digitable line', async () => {
    const slip = await createSlip();

    const barcode = await scanBarcode(await downloadPdfPage(slip));

    expect(barcode.typeName).toBe('ZBAR_I25');
    expect(bankSlipLayout.toDigitableLine(barcode.decode())).toBe(slip.sale.charge.digitableLine);
  });

  it('prints the payer, the amount and the dates', async () => {
    const text = (await downloadPdfPage(await createSlip())).getText();

    expect(text).toContain('João Conceição');
    expect(text).toMatch(/R\$\s100,00/);
    expect(text).toContain('16/01/2027');
    expect(text).toContain('Não receber após 18/01/2027');
  });

  it('leaves out the emoji of a description', async () => {
    const page = await downloadPdfPage(await createSlip({ description: 'Bolo 🎂 de 2 kg' }));

    expect(page.getText()).toContain('Bolo de 2 kg');
  });

  it("downloads from the slip's page without a session", async () => {
    const response = await getBuyerPage(`${(await createSlip()).path}/pdf`);

    expect(response.headers['content-disposition']).toMatch(/filename="?boleto-2027-01-16\.pdf/);
  });

  it('is not found for another merchant', async () => {
    const { sale } = await createSlip();

    const response = await requestAs(await createMerchant()).get(`/sales/${sale.id}/slip`);

    expect(response.body.code).toBe('not_found');
  });

  it('is not found once the slip is canceled', async () => {
    const { merchant, sale, path } = await createSlip();

    await cancelCharge(merchant, sale);

    expect((await getBuyerPage(`${path}/pdf`)).status).toBe(404);
  });
});

describe('slip page', () => {
  it('shows the digitable line with its printed punctuation', async () => {
    const { sale, path } = await createSlip();

    const [line] = (await getBuyerPage(path)).text.match(
      /\d{5}\.\d{5}( \d{5}\.\d{6}){2} \d \d{14}/,
    );

    expect(line.replace(/\D/g, '')).toBe(sale.charge.digitableLine);
  });

  it('names the next business day when the due date is not one', async () => {
    const { text } = await getBuyerPage((await createSlip()).path);

    expect(text).toContain('you can pay until January 18, 2027');
  });

  it('waits for a slip that the processor has not registered', async () => {
    queueFault('error_before', '/charges');

    expect((await getBuyerPage((await createSlip()).path)).text).toContain('Preparing the slip');
  });

  it('becomes a receipt once the slip is paid', async () => {
    const { sale, path } = await createSlip();

    await payCharge(sale);

    expect((await getBuyerPage(path)).text).toContain('This slip has been paid');
  });

  it('does not open as a card checkout', async () => {
    const { path } = await createSlip();

    expect((await getBuyerPage(path.replace('/slip/', '/pay/'))).status).toBe(404);
  });
});
