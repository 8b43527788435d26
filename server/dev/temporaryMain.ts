// Runs the dev server for the browser tests, on a database that exists only while it runs.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createTemporaryDatabase, dropDatabase } from './databases';

const databaseUrl = await createTemporaryDatabase();
const serverProcess = fork(new URL('main.ts', import.meta.url), {
  env: { ...process.env, DATABASE_URL: databaseUrl },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => serverProcess.kill(signal));
}

const [exitCode] = await once(serverProcess, 'exit');
await dropDatabase(databaseUrl);
process.exitCode = exitCode;
