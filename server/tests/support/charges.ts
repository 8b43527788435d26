import { postWebhook } from '../../dev/processor-simulator/Simulator';
import { createCharge, getResource } from './requests';
import { processorRecords, requestAs, runControl, server } from './server';
import { postPayment } from './transfers';

export const SLIP_TERMS = {
  payerName: 'Carla Tavares',
  payerTaxId: '111.777.888-61',
  dueDate: '2027-01-15',
};

/** Requests a charge of R$100.00 that the buyer pays later. */
export function postOpenCharge(merchant, method, overrides = {}) {
  const terms = method === 'slip' ? SLIP_TERMS : {};
  return createCharge(merchant, { method, card: undefined, ...terms, ...overrides });
}

export async function createOpenCharge(merchant, method, overrides = {}) {
  return (await postOpenCharge(merchant, method, overrides).expect(201)).body;
}

export function reloadSale(merchant, sale) {
  return getResource(merchant, `/sales/${sale.id}`);
}

export function cancelCharge(merchant, sale) {
  return requestAs(merchant).post(`/sales/${sale.id}/cancel`);
}

export function postRefund(merchant, sale, overrides = {}) {
  return postPayment(merchant, `/sales/${sale.id}/refund`, overrides);
}

/** Pays `sale` at the simulator and returns the event that it sent. */
export function payCharge(sale, overrides = {}) {
  return runControl('/charges/pay', { reference: sale.id, ...overrides });
}

export function sendEvent(event) {
  return postWebhook(server.url, event);
}

/** Settles the merchant's sales without waiting for their settlement date. */
export function settleSales(merchant) {
  return runControl('/settle', { merchantId: merchant.id });
}

/** Lists what the processor was asked to refund of one payment. */
export function listProcessorRefunds(paymentId) {
  return [...processorRecords.refunds.values()]
    .filter(({ request }) => request.paymentId === paymentId)
    .map(({ request, result }) => ({ amountCents: request.amountCents, status: result.status }));
}
