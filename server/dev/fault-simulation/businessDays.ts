// The end and the start of a business day: TEDs around the window, and the morning's settlement.
import { setTimeout as sleep } from 'node:timers/promises';
import { getNextBusinessDay } from '../../../domain/businessDays';
import { getBusinessDate } from '../../../domain/isoDate';
import { getMovement } from '../../src/features/movements/service';
import { getSaleRow } from '../../src/features/sales/service';
import { periodicJobs } from '../../src/jobs/jobs';
import { getTimeOnDate } from '../seed/timeline';
import type { OperationContext, PaymentResult, Simulation } from './context';
import type { Counters } from './Counters';
import { createTypedSale, refundSale } from './saleOperations';
import { cancelTed, submitTed } from './transferOperations';

const CLOSING_HOUR = 17;
/** The TED window opens, and the previous day's sales are due. */
const OPENING_HOUR = 6.5;
const RACE_PERCENTAGE = 60;
/** A server reaches a queued job after milliseconds or after seconds, depending on its load. */
const RACE_DELAYS_MS = [0, 10, 30, 100, 300, 1_000];
const PERIODIC_JOB_INTERVAL_MS = 3_000;
const OUTCOME_POLL_INTERVAL_MS = 250;

const OUTCOMES = {
  tedSentImmediately: 'closing: TED sent at once',
  tedSentByJob: 'opening: scheduled TED sent by a job',
  tedCanceled: 'opening: scheduled TED canceled before its job',
  saleSettledByJob: 'opening: due sale settled by a job',
  saleRefunded: 'opening: due sale refunded before its job',
};

/** Lists the outcomes that every run must have, whichever side wins a race, and this one lacks. */
export function listMissingOutcomes(counters: Counters): string[] {
  const { tedSentImmediately, tedSentByJob, saleSettledByJob } = OUTCOMES;
  return [tedSentImmediately, tedSentByJob, saleSettledByJob].filter(
    outcome => counters.getCount(outcome) === 0,
  );
}

async function findTedOutcome(
  { devServer, merchant }: OperationContext,
  { id }: PaymentResult,
): Promise<string | undefined> {
  if (devServer.processorRecords.payouts.has(id)) {
    return OUTCOMES.tedSentByJob;
  }
  const { status } = await getMovement(devServer.dependencies.database, merchant.accountId, id);
  return status === 'canceled' ? OUTCOMES.tedCanceled : undefined;
}

async function findSaleOutcome(
  { devServer }: OperationContext,
  { id }: PaymentResult,
): Promise<string | undefined> {
  const { settlementId, refundStatus } = await getSaleRow(devServer.dependencies.database, id);
  if (settlementId) {
    return OUTCOMES.saleSettledByJob;
  }
  return refundStatus && refundStatus !== 'failed' ? OUTCOMES.saleRefunded : undefined;
}

/** A kind of record that a job takes at the opening, unless a request takes it first. */
interface Race {
  createRecord(context: OperationContext): Promise<PaymentResult | undefined>;
  dueStatus: string;
  sendCompetingRequest(context: OperationContext, record: PaymentResult): Promise<unknown>;
  findOutcome(context: OperationContext, record: PaymentResult): Promise<string | undefined>;
}

interface DueRecord {
  race: Race;
  context: OperationContext;
  record: PaymentResult;
}

const RACES: Race[] = [
  {
    createRecord: submitTed,
    dueStatus: 'pending',
    sendCompetingRequest: cancelTed,
    findOutcome: findTedOutcome,
  },
  {
    createRecord: createTypedSale,
    dueStatus: 'approved',
    sendCompetingRequest: refundSale,
    findOutcome: findSaleOutcome,
  },
];

async function createDueRecord(race: Race, context: OperationContext): Promise<DueRecord | null> {
  const record = await race.createRecord(context);
  return record?.status === race.dueStatus ? { race, context, record } : null;
}

async function runRace({ race, context, record }: DueRecord): Promise<void> {
  if (context.random.drawBoolean(RACE_PERCENTAGE)) {
    await sleep(context.random.drawItem(RACE_DELAYS_MS));
    await race.sendCompetingRequest(context, record);
  }
  let outcome: string | undefined;
  while (!(outcome = await race.findOutcome(context, record))) {
    await sleep(OUTCOME_POLL_INTERVAL_MS);
  }
  context.counters.incrementCount(outcome);
}

/** The servers' own schedule runs these jobs once in a real minute, which is longer than a day here. */
async function queuePeriodicJobsUntil(
  { devServer }: Simulation,
  work: Promise<unknown>,
): Promise<void> {
  const completion = work.then(() => true);
  do {
    await devServer.dependencies.pool.query(
      'select graphile_worker.add_job(name) from unnest($1::text[]) as name',
      [Object.keys(periodicJobs)],
    );
  } while (!(await Promise.race([completion, sleep(PERIODIC_JOB_INTERVAL_MS, false)])));
}

/** Sends a TED from each of `contexts`, and then closes the TED window. */
export async function closeBusinessDay(
  { devServer, clock, counters }: Simulation,
  contexts: OperationContext[],
): Promise<void> {
  for (const ted of await Promise.all(contexts.map(submitTed))) {
    if (ted && devServer.processorRecords.payouts.has(ted.id)) {
      counters.incrementCount(OUTCOMES.tedSentImmediately);
    }
  }
  clock.setTime(getTimeOnDate(getBusinessDate(clock.now()), CLOSING_HOUR));
}

/** Schedules a TED and makes a sale in each of `contexts`, and then races the next day's jobs. */
export async function openBusinessDay(
  simulation: Simulation,
  contexts: OperationContext[],
): Promise<void> {
  const { clock } = simulation;
  const dueRecords = await Promise.all(
    RACES.flatMap(race => contexts.map(context => createDueRecord(race, context))),
  );
  clock.setTime(getTimeOnDate(getNextBusinessDay(getBusinessDate(clock.now())), OPENING_HOUR));
  const races = dueRecords.filter(dueRecord => dueRecord !== null).map(runRace);
  await queuePeriodicJobsUntil(simulation, Promise.all(races));
}
