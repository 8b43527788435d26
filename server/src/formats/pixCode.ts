import { generatePixPayload, removeAccents } from '@brazilian-utils/brazilian-utils';
import { parseEmvFields, parseEmvQrCode, type EmvFields, type EmvQrCodeError } from './emvQrCode';
import { parsePixKey, type PixKeyType } from './pixKey';

const FIELD_IDS = {
  currency: '53',
  amount: '54',
  merchantName: '59',
  merchantCity: '60',
  additionalData: '62',
};
const PIX_TEMPLATE_FIELD_IDS = { identifier: '00', key: '01', description: '02', url: '25' };
const TXID_FIELD_ID = '05';
const FIRST_ACCOUNT_TEMPLATE_ID = '26';
const LAST_ACCOUNT_TEMPLATE_ID = '51';

const PIX_IDENTIFIER = 'br.gov.bcb.pix';
const BRL_CURRENCY_CODE = '986';
const ABSENT_TXID = '***';

interface StaticPayment {
  kind: 'static';
  key: string;
  keyType: PixKeyType;
  url: null;
  /** Null when the payer chooses the amount. */
  amountCents: number | null;
  txid: string | null;
}

/** The recipient, amount and txid are behind `url`, which only the processor may fetch. */
interface DynamicPayment {
  kind: 'dynamic';
  key: null;
  url: string;
  amountCents: null;
  txid: null;
}

type PixCode = (StaticPayment | DynamicPayment) & {
  /** Written by whoever created the code. The verified name comes from the key directory. */
  merchantName: string;
  merchantCity: string;
  description: string | null;
};

export type PixCodeError = EmvQrCodeError | 'not_payable';

type PixCodeResult = ({ valid: true } & PixCode) | { valid: false; reason: PixCodeError };

interface PixCodeInput {
  key: string;
  merchantName: string;
  merchantCity: string;
  /** Omitted or null for an open amount. */
  amountCents?: number | null;
  /** 1 to 25 letters and digits. */
  txid?: string;
  description?: string;
}

/** Parses a BR Code, scanned or pasted as "Pix Copia e Cola". */
export function parsePixCode(text: string): PixCodeResult {
  const qrCode = parseEmvQrCode(text);
  if (!qrCode.valid) {
    return qrCode;
  }
  const { fields } = qrCode;
  const merchantName = fields.get(FIELD_IDS.merchantName);
  const merchantCity = fields.get(FIELD_IDS.merchantCity);
  if (!merchantName || !merchantCity) {
    return { valid: false, reason: 'malformed' };
  }
  const template = findPixTemplate(fields);
  const payment = template && parsePayment(fields, template);
  if (!payment || fields.get(FIELD_IDS.currency) !== BRL_CURRENCY_CODE) {
    return { valid: false, reason: 'not_payable' };
  }
  const description = template.get(PIX_TEMPLATE_FIELD_IDS.description) || null;
  return { valid: true, ...payment, merchantName, merchantCity, description };
}

/** Returns a static BR Code in ASCII, with the name cut to 25 characters and the city to 15. */
export function createPixCode(input: PixCodeInput): string {
  const { amountCents = null, txid } = input;
  const code = generatePixPayload({
    key: input.key,
    merchantName: ensureAsciiContent(input.merchantName),
    merchantCity: ensureAsciiContent(input.merchantCity),
    amount: amountCents === null ? undefined : amountCents / 100,
    txid,
    description: input.description,
  });
  if (!code) {
    throw new RangeError(`Invalid key, amountCents (${amountCents}) or txid (${txid})`);
  }
  return code;
}

/** Name and city are mandatory, and one in a non-Latin script is empty once reduced to ASCII. */
function ensureAsciiContent(text: string): string {
  return /[a-z\d]/i.test(removeAccents(text)) ? text : 'NAO INFORMADO';
}

function findPixTemplate(fields: EmvFields): EmvFields | undefined {
  return [...fields]
    .filter(([id]) => id >= FIRST_ACCOUNT_TEMPLATE_ID && id <= LAST_ACCOUNT_TEMPLATE_ID)
    .flatMap(([, value]) => parseEmvFields(value) ?? [])
    .find(
      template => template.get(PIX_TEMPLATE_FIELD_IDS.identifier)?.toLowerCase() === PIX_IDENTIFIER,
    );
}

function parsePayment(
  fields: EmvFields,
  template: EmvFields,
): StaticPayment | DynamicPayment | null {
  const url = template.get(PIX_TEMPLATE_FIELD_IDS.url);
  if (url) {
    return { kind: 'dynamic', key: null, url, amountCents: null, txid: null };
  }
  const keyResult = parsePixKey(template.get(PIX_TEMPLATE_FIELD_IDS.key) ?? '');
  // A phone key in a code starts with +55, so 11 ambiguous digits are the first candidate, the CPF.
  const key = keyResult.valid ? keyResult.candidates[0] : undefined;
  const amountCents = parseAmountCents(fields.get(FIELD_IDS.amount) || '0');
  if (!key || amountCents === null) {
    return null;
  }
  return {
    kind: 'static',
    key: key.value,
    keyType: key.type,
    url: null,
    amountCents: amountCents > 0 ? amountCents : null,
    txid: getTxid(fields),
  };
}

/** Returns null unless `text` is a decimal amount such as `12`, `12.5`, `12.50` or `.50`. */
function parseAmountCents(text: string): number | null {
  if (!/^\d{0,13}(\.\d{0,2})?$/.test(text) || text === '.') {
    return null;
  }
  const [wholePart, fractionalPart = ''] = text.split('.');
  return Number(wholePart + fractionalPart.padEnd(2, '0'));
}

function getTxid(fields: EmvFields): string | null {
  const txid = parseEmvFields(fields.get(FIELD_IDS.additionalData) ?? '')?.get(TXID_FIELD_ID);
  return txid && txid !== ABSENT_TXID ? txid : null;
}
