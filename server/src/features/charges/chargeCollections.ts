import { randomBytes } from 'node:crypto';
import { DateTime, type DurationLike } from 'luxon';
import { getLastSlipPaymentDate, isSlipDueDateAllowed } from '../../../../domain/chargeLimits';
import { getBusinessDate } from '../../../../domain/isoDate';
import { getStartOfNextDay, type Clock } from '../../clock';
import type { Dependencies } from '../../dependencies';
import { parseTaxId } from '../../formats/taxId';
import { createFieldError } from '../../http/ApiError';
import { requireIdleCardMachine } from '../cardMachines/service';
import type { Collection } from './collection';
import { submitCharge } from './lifecycleService';
import { insertCharge, type ChargeTerms } from './queries';
import type { SlipChargeRequest } from './schemas';

const PIX_LIFETIME = { minutes: 30 };
const MACHINE_LIFETIME = { minutes: 5 };
const TOKEN_BYTE_COUNT = 16;

function getExpiry(clock: Clock, lifetime: DurationLike): Date {
  return DateTime.fromJSDate(clock.now(), { zone: 'utc' }).plus(lifetime).toJSDate();
}

function createPublicPage(baseUrl: string): Pick<ChargeTerms, 'token' | 'url'> {
  // Hexadecimal, because chat apps read `_` as markup and leave a trailing `-` out of a link.
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  return { token, url: `${baseUrl}/${token}` };
}

/** Collects a sale that stays open until the buyer pays it. */
function createChargeCollection(dependencies: Dependencies, terms: ChargeTerms): Collection {
  return {
    saveRecords: (transaction, sale) => insertCharge(transaction, sale.id, terms),
    submitToProcessor: sale => submitCharge(dependencies, sale.id),
  };
}

export function createLinkCollection(
  dependencies: Dependencies,
  expiresInDays: number,
): Collection {
  return createChargeCollection(dependencies, {
    ...createPublicPage(`${dependencies.publicUrl}/pay`),
    expiresAt: getExpiry(dependencies.clock, { days: expiresInDays }),
  });
}

export function createSlipCollection(
  dependencies: Dependencies,
  { payerName, payerTaxId, dueDate }: SlipChargeRequest,
): Collection {
  const taxId = parseTaxId(payerTaxId);
  if (!taxId.valid) {
    throw createFieldError('payerTaxId', 'invalid_tax_id');
  }
  if (!isSlipDueDateAllowed(dueDate, getBusinessDate(dependencies.clock.now()))) {
    throw createFieldError('dueDate', 'due_date_out_of_range');
  }
  return createChargeCollection(dependencies, {
    ...createPublicPage(`${dependencies.publicUrl}/slip`),
    payerName,
    payerTaxId: taxId.normalized,
    dueDate,
    expiresAt: getStartOfNextDay(getLastSlipPaymentDate(dueDate)),
  });
}

export function createPixCollection(dependencies: Dependencies): Collection {
  return createChargeCollection(dependencies, {
    expiresAt: getExpiry(dependencies.clock, PIX_LIFETIME),
  });
}

export function createMachineCollection(
  dependencies: Dependencies,
  cardMachineId: string,
): Collection {
  const expiresAt = getExpiry(dependencies.clock, MACHINE_LIFETIME);
  const collection = createChargeCollection(dependencies, { cardMachineId, expiresAt });
  return {
    ...collection,
    saveRecords: async (transaction, sale) => {
      await requireIdleCardMachine(transaction, { merchantId: sale.merchantId, cardMachineId });
      await collection.saveRecords(transaction, sale);
    },
  };
}
