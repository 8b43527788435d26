import { randomBytes } from 'node:crypto';
import { generatePixPayload } from '@brazilian-utils/brazilian-utils';
import { z } from 'zod';
import type { Database } from '../../src/database/connection';
import type { Dependencies } from '../../src/dependencies';
import { createPixCode } from '../../src/formats/pixCode';
import type { DynamicCode, DynamicCodeRequest } from '../../src/processor/pixPayments';
import { OWNER_BY_PIX_KEY } from './pixDirectory';
import type { Simulator } from './Simulator';
import type { SingleUseCodes } from './SingleUseCodes';
import { findTilimCharge } from './tilimCharges';

const sampleKindSchema = z.enum(['fixed', 'open', 'dynamic', 'expired']);
type SampleKind = z.infer<typeof sampleKindSchema>;

const LABEL_BY_KIND: Record<SampleKind, string> = {
  fixed: 'Fixed amount',
  open: 'Open amount',
  dynamic: 'Dynamic, payable once',
  expired: 'Dynamic, expired',
};
const SUPPLIER_KEY = { type: 'cnpj', value: '11222333000181' } as const;
const SUPPLIER_LABELS = { merchantName: 'Tecidos Aurora', merchantCity: 'Blumenau' };
const SAMPLE_TERMS = { amountCents: 4_590, description: 'Pedido 1042' };
/** The key at which the processor collects Pix sales. */
const COLLECTION_KEY = { type: 'random', value: '5b1c7a52-0f0e-4c57-9d38-6a3f4e2d8c11' } as const;

function createSampleCode(kind: SampleKind): string | null {
  const staticFields = { ...SUPPLIER_LABELS, key: SUPPLIER_KEY.value };
  if (kind === 'open') {
    return createPixCode(staticFields);
  }
  if (kind === 'fixed') {
    return createPixCode({ ...staticFields, ...SAMPLE_TERMS, txid: 'PEDIDO1042' });
  }
  const url = `pix.example.com/${kind}/${randomBytes(16).toString('hex')}`;
  return generatePixPayload({ ...SUPPLIER_LABELS, url });
}

async function resolveSaleCode(database: Database, txid: string): Promise<DynamicCode | null> {
  const charge = await findTilimCharge(database, { txid });
  if (!charge) {
    return null;
  }
  const { status, merchantId, holder: recipient, amountCents, description } = charge;
  return { status, merchantId, recipient, pixKey: COLLECTION_KEY, txid, amountCents, description };
}

/** A sample's URL holds its kind, so the sample stays valid after a restart. */
function resolveSampleCode(kind: string | undefined, txid: string): DynamicCode {
  return {
    ...SAMPLE_TERMS,
    status: kind === 'expired' ? 'expired' : 'payable',
    merchantId: null,
    recipient: OWNER_BY_PIX_KEY[SUPPLIER_KEY.value],
    pixKey: SUPPLIER_KEY,
    txid,
  };
}

export function simulatePixCodes(
  simulator: Simulator,
  { database }: Dependencies,
  singleUseCodes: SingleUseCodes,
): void {
  simulator.addCall('/pix-codes/lookup', ({ url }: DynamicCodeRequest) => {
    const [, directory, txid] = /^pix\.example\.com\/(\w+)\/([\da-f]{32})$/.exec(url) ?? [];
    if (!txid) {
      return null;
    }
    if (singleUseCodes.isPaid(txid)) {
      return { status: 'paid' };
    }
    return directory === 'qr'
      ? resolveSaleCode(database, txid)
      : resolveSampleCode(directory, txid);
  });
  simulator.addControl('/pix-codes', z.object({ kind: sampleKindSchema }), ({ kind }) => ({
    pixCode: createSampleCode(kind),
  }));
  simulator.addSection(() => ({
    title: 'Pix codes to pay',
    description: 'Paste one into Pix. Reloading this page issues a new dynamic code.',
    rows: sampleKindSchema.options.map(kind => ({
      label: LABEL_BY_KIND[kind],
      detail: String(createSampleCode(kind)),
    })),
  }));
}
