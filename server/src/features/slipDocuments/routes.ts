import { Readable } from 'node:stream';
import { Download, downloadSchema } from '../../http/route';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { saleParamsSchema } from '../sales/schemas';
import { createMerchantSlipFile } from './service';

export const slipDocumentRoutes = [
  defineMerchantRoute({
    operationId: 'downloadSlip',
    summary: 'Download the PDF of a bank slip that can still be paid',
    method: 'get',
    path: '/sales/{saleId}/slip',
    params: saleParamsSchema,
    response: downloadSchema,
    responseMediaType: 'application/pdf',
    handleRequest: async ({ dependencies, merchant, params }) => {
      const file = await createMerchantSlipFile(dependencies, merchant.id, params.saleId);
      return new Download(file.fileName, Readable.from(file.content));
    },
  }),
];
