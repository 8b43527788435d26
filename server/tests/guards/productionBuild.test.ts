import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../../dev/databaseProxy';
import { createEmptyDatabase, dropDatabase, getDocumentDirectory } from '../../dev/databases';
import {
  createProductionEnvironment,
  isHealthy,
  startProductionProcess,
} from '../../dev/productionProcess';
import { enqueueJobs } from '../../src/database/jobQueue';
import { createDocumentStore } from '../../src/documentStore';
import { resolveServerPath } from '../../src/paths';
import { interruptAtAccountLock, waitUntil } from '../support/locks';
import { createCharge, getAccount } from '../support/requests';
import {
  createMerchant,
  database,
  databaseUrl,
  dependencies,
  server,
  setTime,
} from '../support/server';

const runFile = promisify(execFile);
const TEN_DAYS_MS = 10 * 24 * 60 * 60_000;

function runBundle(name, env) {
  return runFile(process.execPath, [resolveServerPath(`dist/${name}.js`)], {
    env,
    timeout: 20_000,
  });
}

async function startServer(serverDatabaseUrl = databaseUrl) {
  const production = await startProductionProcess(
    await createProductionEnvironment(server, serverDatabaseUrl),
  );
  onTestFinished(() => production.stop('SIGKILL'));
  return production;
}

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(() => proxy.stop());
  return { proxy, production: await startServer(proxy.databaseUrl) };
}

function addApplicationName(serverDatabaseUrl) {
  const url = new URL(serverDatabaseUrl);
  url.searchParams.set('application_name', 'production');
  return url.href;
}

/** Ends the server's connections with SQLSTATE 57P01, as a shutdown of PostgreSQL does. */
async function terminateConnections() {
  await dependencies.pool.query(`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and application_name = 'production'`);
}

async function beginShutdown(production) {
  const exit = production.stop('SIGTERM');
  await waitUntil(async () => !(await isHealthy(production.url)));
  return { exit };
}

/** Returns a function that sends the same transfer of R$80.00 on each call. */
async function prepareTransfer(production, agent?) {
  const sender = await createMerchant({ balanceCents: 20_000 });
  const { accountId } = await createMerchant();
  const body = {
    idempotencyKey: randomUUID(),
    pin: sender.pin,
    amountCents: 8_000,
    recipientAccountId: accountId,
  };
  const sendTransfer = () =>
    supertest(production.url)
      .post('/p2p')
      .agent(agent)
      .auth(sender.token, { type: 'bearer' })
      .send(body);
  return { sender, sendTransfer };
}

async function queueSettlement(merchant) {
  await createCharge(merchant).expect(201);
  await enqueueJobs(database, 'settleDueSales', [merchant.id]);
}

beforeAll(() => runFile('npm', ['run', 'build'], { cwd: resolveServerPath('') }));

// The production process has the system clock, by which a sale of this date is due.
beforeEach(() => setTime(Date.now() - TEN_DAYS_MS));

describe('the production build', () => {
  it('refuses a bad configuration, naming each variable and no value', async () => {
    const failure = await runBundle('main', {
      ...(await createProductionEnvironment(server, databaseUrl)),
      DATABASE_URL: undefined,
      PIN_KEYS: 'v1:short-secret',
      PUBLIC_URL: 'http://tilim.example',
    }).catch(error => error);

    expect(failure.code).toBe(1);
    expect(failure.stderr.match(/(?<=at )[A-Z_]+/g).sort()).toEqual([
      'DATABASE_URL',
      'PIN_KEYS',
      'PUBLIC_URL',
    ]);
    expect(failure.stderr).not.toContain('short-secret');
  });

  it.each([
    ['TRUSTED_PROXY_COUNT', ''],
    ['PROCESSOR_WEBHOOK_SECRET', 'whsec_this secret is not in base64!'],
    ['PIN_KEYS', `v1:${'a'.repeat(32)},v1:${'b'.repeat(32)}`],
  ])('refuses %s=%s', async (name, value) => {
    const environment = await createProductionEnvironment(server, databaseUrl);

    const failure = await runBundle('main', { ...environment, [name]: value }).catch(
      error => error,
    );

    expect(failure.stderr).toContain(`at ${name}`);
  });

  it('migrates an empty database with one command, which is safe to repeat', async () => {
    const emptyDatabaseUrl = await createEmptyDatabase();
    onTestFinished(() => dropDatabase(emptyDatabaseUrl));
    await createDocumentStore(getDocumentDirectory(emptyDatabaseUrl));

    await runBundle('migrate', { DATABASE_URL: emptyDatabaseUrl });
    await runBundle('migrate', { DATABASE_URL: emptyDatabaseUrl });

    const { url } = await startServer(emptyDatabaseUrl);
    const response = await supertest(url)
      .post('/auth/login')
      .send({ email: 'nobody@example.com', password: 'sample-password' });
    expect(response.body.code).toBe('invalid_credentials');
  });

  it('finishes a request on SIGTERM', async () => {
    const production = await startServer();
    const { sender, sendTransfer } = await prepareTransfer(production);

    const { work, exit } = await interruptAtAccountLock(sender, sendTransfer, () =>
      beginShutdown(production),
    );

    expect((await work).body.status).toBe('completed');
    expect(await exit).toBe(0);
  });

  it('closes a connection that a reverse proxy keeps using after SIGTERM', async () => {
    const production = await startServer();
    const { sender, sendTransfer } = await prepareTransfer(
      production,
      new Agent({ keepAlive: true }),
    );
    const { work, exit } = await interruptAtAccountLock(sender, sendTransfer, () =>
      beginShutdown(production),
    );
    await work;

    const response = await sendTransfer();

    expect(response.headers.connection).toBe('close');
    expect(await exit).toBe(0);
  });

  it('finishes a job on SIGTERM', async () => {
    const production = await startServer();
    const merchant = await createMerchant();

    const { exit } = await interruptAtAccountLock(
      merchant,
      () => queueSettlement(merchant),
      () => beginShutdown(production),
    );

    expect(await exit).toBe(0);
    expect((await getAccount(merchant)).balanceCents).toBe(9_651);
  });

  it('pays once when a transfer is resent after a database outage interrupted it', async () => {
    const { proxy, production } = await startServerBehindProxy();
    const { sender, sendTransfer } = await prepareTransfer(production);
    const { work } = await interruptAtAccountLock(sender, sendTransfer, proxy.startOutage);
    expect((await work).body.code).toBe('internal_error');

    proxy.endOutage();

    expect((await sendTransfer()).body.status).toBe('completed');
    expect((await getAccount(sender)).balanceCents).toBe(12_000);
  });

  it('pays once when a transfer is resent after PostgreSQL terminated its connections', async () => {
    const production = await startServer(addApplicationName(databaseUrl));
    const { sender, sendTransfer } = await prepareTransfer(production);
    const { work } = await interruptAtAccountLock(sender, sendTransfer, terminateConnections);
    expect((await work).body.code).toBe('internal_error');

    await waitUntil(() => isHealthy(production.url));

    expect((await sendTransfer()).body.status).toBe('completed');
    expect((await getAccount(sender)).balanceCents).toBe(12_000);
  });

  it('runs jobs again after a database outage interrupted one', async () => {
    const { proxy, production } = await startServerBehindProxy();
    const merchant = await createMerchant();
    await interruptAtAccountLock(merchant, () => queueSettlement(merchant), proxy.startOutage);
    expect(await isHealthy(production.url)).toBe(false);

    proxy.endOutage();
    await enqueueJobs(database, 'settleDueSales', [merchant.id]);

    await waitUntil(async () => (await getAccount(merchant)).balanceCents === 9_651);
    expect(await isHealthy(production.url)).toBe(true);
  });
});
