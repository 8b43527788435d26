import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { maskTaxId } from '../../formats/taxId';
import { renderBuyerPage, renderOutcomePage, scheduleRefresh } from '../checkout/renderBuyerPage';
import { requirePublicCharge } from '../checkout/service';
import { encodeBarcode } from './barcode';
import { createSlipFile } from './service';
import { findPayableSlip } from './slip';

export function createSlipPageRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/slip/:token', async (request, response) => {
    const { token } = request.params;
    const publicCharge = await requirePublicCharge(dependencies, 'slip', token);
    if (publicCharge.state !== 'open') {
      renderOutcomePage(response, publicCharge);
      return;
    }
    const slip = findPayableSlip(publicCharge);
    if (!slip) {
      scheduleRefresh(response);
      renderBuyerPage(response, 'slipRegistering', publicCharge);
      return;
    }
    renderBuyerPage(response, 'slip', publicCharge, {
      slip: { ...slip, payerTaxId: maskTaxId(slip.payerTaxId) },
      barcode: encodeBarcode(slip.barcode),
      pdfPath: `/slip/${token}/pdf`,
    });
  });

  router.get('/slip/:token/pdf', async (request, response) => {
    const publicCharge = await requirePublicCharge(dependencies, 'slip', request.params.token);
    const { fileName, content } = await createSlipFile(dependencies, publicCharge);
    response.attachment(fileName).send(content);
  });

  return router;
}
