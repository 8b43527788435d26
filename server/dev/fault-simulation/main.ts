import { inspect, parseArgs } from 'node:util';
import { z } from 'zod';
import { createTemporaryDatabase, dropDatabase, getDatabaseName } from '../databases';
import { getLogPath } from '../productionProcess';
import { Counters } from './Counters';
import { runSimulation } from './runSimulation';

const PRINTED_VIOLATION_COUNT = 5;

const optionsSchema = z.object({
  operations: z.coerce.number().int().positive().default(10_000),
  seed: z.string().default('1'),
});

function printInvariant(invariant: string, violations: string[]): void {
  console.log(
    violations.length === 0
      ? `   PASS  ${invariant}`
      : `   FAIL  ${invariant} (${violations.length})`,
  );
  for (const violation of violations.slice(0, PRINTED_VIOLATION_COUNT)) {
    console.log(`           ${violation}`);
  }
}

const { values } = parseArgs({
  options: { operations: { type: 'string' }, seed: { type: 'string' } },
});
const { data: options, error } = optionsSchema.safeParse(values);
if (!options) {
  console.error(`Invalid options:\n${z.prettifyError(error)}`);
  process.exit(1);
}
const { operations: operationCount, seed } = options;
console.log(`Running ${operationCount} operations with seed ${seed}`);

const counters = new Counters();
const databaseUrl = await createTemporaryDatabase();
const violationsByInvariant = await runSimulation(
  databaseUrl,
  { operationCount, seed },
  counters,
).catch((cause: unknown) => ({ 'the simulation finishes': [inspect(cause)] }));

console.log(`\n${counters.formatCounts()}\n`);
for (const [invariant, violations] of Object.entries(violationsByInvariant)) {
  printInvariant(invariant, violations);
}
if (Object.values(violationsByInvariant).flat().length > 0) {
  console.log(
    `\nKept for inspection: database ${getDatabaseName(databaseUrl)} and ${getLogPath(databaseUrl)}`,
  );
  process.exit(1);
}
await dropDatabase(databaseUrl);
