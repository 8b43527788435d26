import { z } from 'zod';
import testLogins from '../../../dev/testLogins.json' with { type: 'json' };
import type { Clock } from '../../src/clock';
import { createEndToEndId } from '../../src/formats/endToEndId';
import { parsePixCode } from '../../src/formats/pixCode';
import { parsePixKey } from '../../src/formats/pixKey';
import type { IncomingPix } from '../../src/processor/pixPayments';
import { OWNER_BY_PIX_KEY } from './pixDirectory';
import type { Simulator } from './Simulator';

const PAYER = OWNER_BY_PIX_KEY['+5521998765432'];
const PAYER_INSTITUTION_CODE = '60701190';

const pixOrderSchema = z.object({
  pixKeyOrCode: z.string(),
  amountCents: z.coerce.number().int().positive().default(5_000),
  payerName: z.string().default(PAYER.name),
  description: z.string().nullable().default(null),
});
type PixOrder = z.output<typeof pixOrderSchema>;

function parseTarget(order: PixOrder): Pick<IncomingPix, 'pixKey' | 'txid' | 'amountCents'> {
  const { pixKeyOrCode, amountCents } = order;
  const key = parsePixKey(pixKeyOrCode);
  if (key.valid && key.candidates[0]) {
    return { pixKey: key.candidates[0], txid: null, amountCents };
  }
  const code = parsePixCode(pixKeyOrCode);
  if (!code.valid || code.kind !== 'static') {
    throw new RangeError(`pixKeyOrCode must be a key or a static code, received "${pixKeyOrCode}"`);
  }
  const pixKey = { type: code.keyType, value: code.key };
  return { pixKey, txid: code.txid, amountCents: code.amountCents ?? amountCents };
}

export function createIncomingPix(order: PixOrder, now: Date): IncomingPix {
  return {
    ...parseTarget(order),
    endToEndId: createEndToEndId(PAYER_INSTITUTION_CODE, now),
    description: order.description,
    payer: { ...PAYER, name: order.payerName },
  };
}

export function simulateIncomingPix(simulator: Simulator, clock: Clock): Map<string, IncomingPix> {
  const pixByEndToEndId = new Map<string, IncomingPix>();

  simulator.addControl('/incoming-pix', pixOrderSchema, async order => {
    const pix = createIncomingPix(order, clock.now());
    pixByEndToEndId.set(pix.endToEndId, pix);
    await simulator.sendWebhook('pix.received', pix);
    return pix;
  });
  simulator.addSection(() => ({
    title: 'Pix from another bank',
    description: "Pays a Tilim key, or a code from Pix receive. A code's fixed amount comes first.",
    forms: [
      {
        label: 'Send Pix',
        path: '/incoming-pix',
        inputs: [
          {
            name: 'pixKeyOrCode',
            label: 'Key or code',
            defaultValue: testLogins.activeMerchant.email,
          },
          { name: 'amountCents', label: 'Amount in cents', defaultValue: '5000' },
          { name: 'payerName', label: 'Payer', defaultValue: PAYER.name },
        ],
      },
    ],
  }));
  return pixByEndToEndId;
}
