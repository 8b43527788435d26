import testLogins from '../../dev/testLogins.json' with { type: 'json' };
import '../scripts/buildBrowserAssets';
import { startWorker } from '../src/jobs/worker';
import { createLogger } from '../src/logger';
import { DATABASE_URL, DatabaseUnreachableError, dropDatabase, prepareDatabase } from './databases';
import { startDevServer } from './devServer';
import { offsetClock } from './offsetClock';
import { seedDatabase } from './seed/seedDatabase';
import { hasUnfinishedSeed } from './seed/seedMarker';

try {
  await prepareDatabase(DATABASE_URL);
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}
if (await hasUnfinishedSeed(DATABASE_URL)) {
  await dropDatabase(DATABASE_URL);
  await prepareDatabase(DATABASE_URL);
}

const server = await startDevServer({
  databaseUrl: DATABASE_URL,
  port: Number(process.env.PORT ?? 3000),
  processorPort: Number(process.env.PROCESSOR_PORT ?? 3001),
  clock: offsetClock,
  logger: createLogger(process.env.LOG_LEVEL ?? 'warn'),
  seedData: seedDatabase,
});
await startWorker(server.dependencies);

console.log(`API                  ${server.url}`);
console.log(`Back office          ${server.url}/back-office`);
console.log(`Processor simulator  ${server.simulatorUrl}`);
for (const [name, login] of Object.entries(testLogins)) {
  const pin = 'pin' in login ? `  PIN ${login.pin}` : '';
  console.log(`${name.padEnd(20)} ${login.email}  ${login.password}${pin}`);
}
