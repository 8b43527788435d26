import { getDaysBetween, getStartOfWeek, type IsoDate } from '../../../domain/isoDate';
import { executeStatement } from '../../src/database/statements';
import type { Dependencies } from '../../src/dependencies';
import { getAccount } from '../../src/features/accounts/queries';
import { createEndToEndId } from '../../src/formats/endToEndId';
import type { PixKeyType } from '../../src/formats/pixKey';
import { maskTaxId } from '../../src/formats/taxId';
import { buildMovement } from '../../src/ledger/movement';
import { buildPosting } from '../../src/ledger/postings';
import { OWNER_BY_PIX_KEY } from '../processor-simulator/pixDirectory';
import { getTimeOnDate, type SeedEvent } from './timeline';

interface WeeklyPix {
  /** 0 is Monday. */
  weekday: number;
  pixKey: { type: PixKeyType; value: keyof typeof OWNER_BY_PIX_KEY };
  description: string;
  /** The part of the balance above the reserve that is sent. */
  surplusShare: number;
}

const RESERVE_CENTS = 600_000;
const WEEKLY_PIXES: WeeklyPix[] = [
  {
    weekday: 1,
    pixKey: { type: 'cnpj', value: '11222333000181' },
    description: 'Tecidos',
    surplusShare: 0.7,
  },
  {
    weekday: 4,
    pixKey: { type: 'email', value: 'carla.tavares@example.com' },
    description: 'Costura',
    surplusShare: 0.4,
  },
];

async function saveWeeklyPix(
  { database, clock, institutionCode }: Dependencies,
  merchantId: string,
  { pixKey, description, surplusShare }: WeeklyPix,
): Promise<void> {
  const account = await getAccount(database, merchantId);
  const amountCents =
    Math.floor(((account.availableCents - RESERVE_CENTS) * surplusShare) / 1000) * 1000;
  if (amountCents <= 0) {
    return;
  }
  const owner = OWNER_BY_PIX_KEY[pixKey.value];
  const movement = buildMovement({
    accountId: account.id,
    type: 'pix_out',
    amountCents: -amountCents,
    counterpartyName: owner.name,
    counterpartyDoc: maskTaxId(owner.taxId),
    counterpartyBank: owner.bankName,
    description,
    destination: { kind: 'pix', pixKey },
    endToEndId: createEndToEndId(institutionCode, clock.now()),
    createdAt: clock.now(),
  });
  await executeStatement(database, buildPosting(movement, 'clearing'));
}

export function listExpenseEvents(merchantId: string, date: IsoDate): SeedEvent[] {
  const weekday = getDaysBetween(getStartOfWeek(date), date);
  return WEEKLY_PIXES.filter(pix => pix.weekday === weekday).map(pix => ({
    time: getTimeOnDate(date, 9.7),
    applyEvent: dependencies => saveWeeklyPix(dependencies, merchantId, pix),
  }));
}
