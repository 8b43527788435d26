import { read } from 'read';
import { z } from 'zod';
import { databaseConfigSchema, loadConfig } from '../config';
import { connectDatabase } from '../database/connection';
import { saveReviewer } from '../features/backOffice/reviewerService';
import { newReviewerSchema } from '../features/backOffice/schemas';
import { createLogger } from '../logger';

const [email, ...extraArguments] = process.argv.slice(2);
if (!email || extraArguments.length > 0) {
  console.error(
    'Usage: npm run create-reviewer -- EMAIL\nThe password is read from standard input.',
  );
  process.exit(1);
}
const config = loadConfig(databaseConfigSchema);

// An argument would show in the process list and in the shell's history.
const password = await read({ prompt: 'Password:', silent: true });
const credentials = newReviewerSchema.safeParse({ email, password });
if (!credentials.success) {
  console.error(`Invalid reviewer:\n${z.prettifyError(credentials.error)}`);
  process.exit(1);
}

const { pool, database } = connectDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
await saveReviewer(database, credentials.data);
await pool.end();
console.log(`${credentials.data.email} can sign in at /back-office with this password.`);
