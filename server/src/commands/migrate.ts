import { databaseConfigSchema, loadConfig } from '../config';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrations';
import { createLogger } from '../logger';

const config = loadConfig(databaseConfigSchema);
const logger = createLogger(config.LOG_LEVEL);
const { pool, database } = connectDatabase(config.DATABASE_URL, logger);
await migrateDatabase(pool, database);
await pool.end();
logger.info('database is up to date');
