import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../http/ApiError';
import { getAccount } from '../accounts/queries';
import type { PublicCharge } from '../charges/publicService';
import { listCharges } from '../charges/queries';
import { requirePublicCharge } from '../checkout/service';
import { findSale } from '../sales/queries';
import { findPayableSlip } from './slip';
import { buildSlipFields } from './slipFields';
import { renderSlipPdf } from './slipPdf';

interface SlipFile {
  fileName: string;
  content: Buffer;
}

/** A slip that is paid, expired or canceled has no PDF, so that nobody pays it by mistake. */
export async function createSlipFile(
  { database }: Dependencies,
  publicCharge: PublicCharge,
): Promise<SlipFile> {
  const slip = requireFound(findPayableSlip(publicCharge), 'a payable slip');
  const account = await getAccount(database, publicCharge.merchant.id);
  return {
    fileName: `boleto-${slip.dueDate}.pdf`,
    content: await renderSlipPdf(buildSlipFields(publicCharge, slip, account)),
  };
}

export async function createMerchantSlipFile(
  dependencies: Dependencies,
  merchantId: string,
  saleId: string,
): Promise<SlipFile> {
  const { database } = dependencies;
  const sale = requireFound(await findSale(database, merchantId, saleId), `sale ${saleId}`);
  const [charge] = await listCharges(database, [sale.id]);
  const token = requireFound(charge?.token ?? undefined, `the slip of sale ${saleId}`);
  return createSlipFile(dependencies, await requirePublicCharge(dependencies, 'slip', token));
}
