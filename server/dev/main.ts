import testLogins from '../../dev/testLogins.json' with { type: 'json' };
import '../scripts/buildBrowserAssets';
import { startWorker } from '../src/jobs/worker';
import { createLogger } from '../src/logger';
import { DATABASE_URL, DatabaseUnreachableError, prepareDatabase } from './databases';
import { startDevServer } from './devServer';
import { offsetClock } from './offsetClock';
import { seedDatabase } from './seed/seedDatabase';

try {
  await prepareDatabase(DATABASE_URL);
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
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
