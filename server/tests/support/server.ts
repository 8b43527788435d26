// Importing this module gives the test file its own database, server and processor simulator.
import supertest from 'supertest';
import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { startDevServer } from '../../dev/devServer';
import { listLedgerViolations } from '../../dev/ledgerAudit';
import { runJobsOnce } from '../../dev/runJobsOnce';
import { createSampleMerchant } from '../../dev/seed/sampleMerchant';
import { createLogger } from '../../src/logger';

/** Friday, 14:00 in São Paulo. */
const INITIAL_TIME = '2027-01-08T17:00:00Z';

let currentTime = new Date(INITIAL_TIME);
export const logLines = [];
export const databaseUrl = await createTemporaryDatabase();
export const server = await startDevServer({
  databaseUrl,
  port: 0,
  processorPort: 0,
  clock: { now: () => currentTime },
  logger: createLogger('debug', { write: line => logLines.push(line) }),
});
export const { dependencies, processorRecords } = server;
export const { database } = dependencies;

beforeEach(async () => {
  setTime(INITIAL_TIME);
  await database.deleteFrom('rateLimits').execute();
});

afterEach(async () => {
  server.simulator.queuedFaults.length = 0;
  expect(await listLedgerViolations(dependencies.pool)).toEqual([]);
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

export function setTime(timestamp) {
  currentTime = new Date(timestamp);
}

export function advanceMinutes(minutes) {
  setTime(currentTime.getTime() + minutes * 60_000);
}

export function createMerchant(options = {}) {
  return createSampleMerchant(dependencies, options);
}

/** Returns an HTTP client that is signed in as `merchant`, or anonymous without one. */
export function requestAs(merchant?) {
  const agent = supertest.agent(server.url);
  return merchant ? agent.auth(merchant.token, { type: 'bearer' }) : agent;
}

export async function runControl(path, body) {
  const response = await supertest(server.simulatorUrl)
    .post(`/control${path}`)
    .send(body)
    .expect(200);
  return response.body;
}

export function queueFault(fault, path?) {
  server.simulator.queuedFaults.push({ fault, path });
}

export function runJobs() {
  return runJobsOnce(dependencies);
}

export function runInParallel(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

/** Counts responses by their error code, or by their status when they have none. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { body, status } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
