// A slip is a Brazilian bank document, so it is in Portuguese for every reader.
import { getBusinessDate } from '../../../../domain/isoDate';
import { formatDate, formatMoney } from '../../web/formatting';
import { formatAddress, formatTaxId } from '../../web/identityFormatting';
import { formatAccountNumber } from '../accounts/institution';
import type { PublicCharge } from '../charges/publicService';
import { addressSchema } from '../merchants/schemas';
import type { Sale } from '../sales/schemas';
import type { PayableSlip } from './slip';

const FREE_FIELD_LENGTH = 25;
const DOCUMENT_NUMBER_LENGTH = 10;

/** The printed values of a slip. */
export interface SlipFields {
  shopName: string;
  bankCode: string;
  formattedLine: string;
  barcode: string;
  beneficiary: string[];
  beneficiaryCode: string;
  payer: string[];
  issueDate: string;
  dueDate: string;
  documentNumber: string;
  issuerNumber: string;
  amount: string;
  instructions: string[];
}

function listInstructions(sale: Sale, slip: PayableSlip): string[] {
  const instructions = [`Não receber após ${formatDate(slip.lastPaymentDate, 'pt')}.`];
  if (sale.description) {
    instructions.push(`Referente a: ${sale.description}`);
  }
  if (sale.buyerTotalCents > sale.grossCents) {
    const surcharge = formatMoney(sale.buyerTotalCents - sale.grossCents, 'pt');
    instructions.push(`O valor inclui acréscimo de ${surcharge} da taxa do boleto.`);
  }
  return instructions;
}

export function buildSlipFields(
  { sale, merchant }: PublicCharge,
  slip: PayableSlip,
  account: { branch: string; number: string },
): SlipFields {
  return {
    shopName: merchant.tradeName ?? merchant.legalName,
    // A bank code has the same modulo 11 check digit as an account number.
    bankCode: formatAccountNumber(Number(slip.barcode.slice(0, 3))).padStart(5, '0'),
    formattedLine: slip.formattedLine,
    barcode: slip.barcode,
    beneficiary: [
      merchant.legalName,
      `${merchant.taxType} ${formatTaxId(merchant.taxId)}`,
      formatAddress(addressSchema.parse(merchant.address)),
    ],
    beneficiaryCode: `${account.branch} / ${account.number}`,
    payer: [slip.payerName, `CPF/CNPJ ${formatTaxId(slip.payerTaxId)}`],
    issueDate: formatDate(getBusinessDate(sale.createdAt), 'pt'),
    dueDate: formatDate(slip.dueDate, 'pt'),
    documentNumber: sale.id.slice(-DOCUMENT_NUMBER_LENGTH).toUpperCase(),
    issuerNumber: slip.barcode.slice(-FREE_FIELD_LENGTH),
    amount: formatMoney(sale.buyerTotalCents, 'pt'),
    instructions: listInstructions(sale, slip),
  };
}
