import { z } from 'zod';

const secretSchema = z.string().min(32);
const originSchema = z
  .url({ protocol: /^https?$/ })
  .regex(/^(https:|http:\/\/127\.0\.0\.1(:\d+)?(\/|$))/, 'must use HTTPS, except on 127.0.0.1')
  .overwrite(url => url.replace(/\/$/, ''));

/** `VERSION:SECRET` pairs separated by commas. New PIN hashes use the first. */
const pinKeysSchema = z
  .string()
  .transform(text => text.split(',').map(pair => pair.trim().split(':')))
  .pipe(z.array(z.tuple([z.string().regex(/^\w+$/), secretSchema])))
  .transform(pairs => ({
    currentVersion: String(pairs[0]?.[0]),
    secretByVersion: Object.fromEntries(pairs),
  }));

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: originSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  INSTITUTION_CODE: z.string().regex(/^\d{8}$/),
  DOCUMENT_DIRECTORY: z.string().min(1),
  PIN_KEYS: pinKeysSchema,
  PROCESSOR_URL: originSchema,
  PROCESSOR_API_KEY: z.string().min(1),
  PROCESSOR_WEBHOOK_SECRET: secretSchema,
  PROCESSOR_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
});

/** Returns the validated environment, or ends the process with a list of what is wrong. */
export function loadConfig<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (!result.success) {
    console.error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
