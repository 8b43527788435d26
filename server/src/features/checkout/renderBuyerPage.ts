import type { Response } from 'express';
import { getCardBrandName } from '../../../../domain/cardBrandNames';
import { maskTaxId } from '../../formats/taxId';
import { renderPage } from '../../web/renderPage';
import type { PublicCharge } from '../charges/publicService';
import { saleSchema } from '../sales/schemas';
import { BUYER_TEXTS } from './texts';

const REFRESH_INTERVAL_SECONDS = 3;

/** An allowlist, so that no template can show the merchant's net. */
const buyerSaleSchema = saleSchema.pick({
  method: true,
  description: true,
  grossCents: true,
  buyerTotalCents: true,
  installments: true,
  installmentCents: true,
  lastInstallmentCents: true,
  last4: true,
  authorizationCode: true,
  paidAt: true,
  refundedAt: true,
});

/** Makes the browser reload the page, with or without JavaScript. */
export function scheduleRefresh(response: Response): void {
  response.set('Refresh', String(REFRESH_INTERVAL_SECONDS));
}

export function renderBuyerPage(
  response: Response,
  template: string,
  { state, sale, merchant }: PublicCharge,
  data: object = {},
): void {
  renderPage(response, `buyer/${template}`, BUYER_TEXTS, {
    ...data,
    state,
    sale: {
      ...buyerSaleSchema.parse(sale),
      surchargeCents: sale.buyerTotalCents - sale.grossCents,
      cardBrandName: sale.cardBrand && getCardBrandName(sale.cardBrand),
    },
    shop: {
      name: merchant.tradeName ?? merchant.legalName,
      taxType: merchant.taxType,
      taxId: maskTaxId(merchant.taxId),
    },
  });
}

/** Sends the page of a link or slip that is not open: in progress, a receipt, or why it is closed. */
export function renderOutcomePage(
  response: Response,
  publicCharge: PublicCharge,
  data: object = {},
): void {
  switch (publicCharge.state) {
    case 'processing':
      scheduleRefresh(response);
      return renderBuyerPage(response, 'processing', publicCharge);
    case 'paid':
    case 'refunded':
      return renderBuyerPage(response, 'receipt', publicCharge, data);
    default:
      return renderBuyerPage(response.status(410), 'closed', publicCharge);
  }
}
