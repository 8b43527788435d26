import { getNextBusinessDay } from '../../../domain/businessDays';
import { addDays, getIsoWeekday, getStartOfMonth, type IsoDate } from '../../../domain/isoDate';
import type { Dependencies } from '../../src/dependencies';
import { getAccount } from '../../src/features/accounts/queries';
import type { Payee } from '../../src/features/outgoing/payee';
import type { BillKind } from '../../src/formats/billLayout';
import { saveNeighborTransfer, savePayout, saveReceivedPix, type PastPayout } from './movements';
import { buildBillPayee, buildPixPayee, LANDLORD_PAYEE } from './payees';
import { getTimeOnDate, type SeedEvent } from './timeline';

type MovementWriter = (
  dependencies: Dependencies,
  merchantId: string,
  date: IsoDate,
) => Promise<void>;

interface RecurringMovement {
  isDue(date: IsoDate): boolean;
  hour: number;
  saveMovement: MovementWriter;
}

const RESERVE_CENTS = 600_000;
const SUPPLIER_PAYEE = buildPixPayee('cnpj', '11222333000181');

/** 1 is Monday. */
function matchWeekday(weekday: number): RecurringMovement['isDue'] {
  return date => getIsoWeekday(date) === weekday;
}

/** Matches `dayOfMonth`, or the next business day if it is none. */
function matchDayOfMonth(dayOfMonth: number): RecurringMovement['isDue'] {
  return date => date === getNextBusinessDay(addDays(getStartOfMonth(date), dayOfMonth - 2));
}

/** Sends `surplusShare` of the balance above the reserve. */
function createSurplusPix(payee: Payee, description: string, surplusShare: number): MovementWriter {
  return async (dependencies, merchantId) => {
    const { availableCents } = await getAccount(dependencies.database, merchantId);
    const amountCents = Math.floor(((availableCents - RESERVE_CENTS) * surplusShare) / 1000) * 1000;
    if (amountCents > 0) {
      const pix = { type: 'pix_out', payee, amountCents, description } as const;
      await savePayout(dependencies, merchantId, pix);
    }
  };
}

function createPayout(payout: PastPayout): MovementWriter {
  return (dependencies, merchantId) => savePayout(dependencies, merchantId, payout);
}

function createBillPayment(kind: BillKind, amountCents: number): MovementWriter {
  return (dependencies, merchantId, date) => {
    const payee = buildBillPayee(kind, amountCents, addDays(date, 2));
    return savePayout(dependencies, merchantId, { type: 'bill', payee, amountCents });
  };
}

const RECURRING_MOVEMENTS: RecurringMovement[] = [
  {
    isDue: matchWeekday(2),
    hour: 9.7,
    saveMovement: createSurplusPix(SUPPLIER_PAYEE, 'Tecidos', 0.7),
  },
  {
    isDue: matchWeekday(5),
    hour: 9.7,
    saveMovement: createSurplusPix(
      buildPixPayee('email', 'carla.tavares@example.com'),
      'Costura',
      0.4,
    ),
  },
  {
    isDue: matchWeekday(4),
    hour: 15.2,
    saveMovement: (dependencies, merchantId) =>
      saveReceivedPix(dependencies, merchantId, {
        payerName: 'Paulo Nogueira',
        amountCents: 18_000,
        description: 'Aula de costura',
      }),
  },
  {
    isDue: matchWeekday(3),
    hour: 11.4,
    saveMovement: (dependencies, merchantId) =>
      saveNeighborTransfer(dependencies, merchantId, {
        direction: 'out',
        amountCents: 24_000,
        description: 'Bordados',
      }),
  },
  {
    isDue: matchDayOfMonth(4),
    hour: 16.1,
    saveMovement: (dependencies, merchantId) =>
      saveNeighborTransfer(dependencies, merchantId, {
        direction: 'in',
        amountCents: 35_000,
        description: 'Metade do estande',
      }),
  },
  {
    isDue: matchDayOfMonth(5),
    hour: 10.3,
    saveMovement: createPayout({
      type: 'ted_out',
      payee: LANDLORD_PAYEE,
      amountCents: 220_000,
      description: 'Aluguel',
    }),
  },
  { isDue: matchDayOfMonth(7), hour: 17.4, saveMovement: createBillPayment('utility', 31_277) },
  { isDue: matchDayOfMonth(15), hour: 8.9, saveMovement: createBillPayment('bankSlip', 64_890) },
  {
    isDue: matchDayOfMonth(20),
    hour: 14.6,
    saveMovement: createPayout({
      type: 'pix_out',
      payee: SUPPLIER_PAYEE,
      amountCents: 12_500,
      description: 'Frete',
      outcome: 'failed',
    }),
  },
  {
    isDue: matchDayOfMonth(23),
    hour: 13.2,
    saveMovement: createPayout({
      type: 'ted_out',
      payee: LANDLORD_PAYEE,
      amountCents: 41_000,
      description: 'Condomínio',
      outcome: 'reversed',
    }),
  },
];

/** Lists what goes in and out of the account on `date`, besides sales. */
export function listExpenseEvents(merchantId: string, date: IsoDate): SeedEvent[] {
  return RECURRING_MOVEMENTS.filter(({ isDue }) => isDue(date)).map(({ hour, saveMovement }) => ({
    time: getTimeOnDate(date, hour),
    applyEvent: dependencies => saveMovement(dependencies, merchantId, date),
  }));
}
