import { z } from 'zod';

const secretSchema = z.string().min(32);
const webhookSecretSchema = secretSchema.refine(
  secret => z.base64().safeParse(secret.trim().replace(/^whsec_/, '')).success,
  'must be whsec_ followed by base64',
);
const originSchema = z
  .url({ protocol: /^https?$/ })
  .regex(/^(https:|http:\/\/127\.0\.0\.1(:\d+)?(\/|$))/, 'must use HTTPS, except on 127.0.0.1')
  .overwrite(url => url.replace(/\/$/, ''));

/** `VERSION:SECRET` pairs separated by commas. New PIN hashes use the first. */
const pinKeysSchema = z
  .string()
  .transform(text => text.split(',').map(pair => pair.trim().split(':')))
  .pipe(z.array(z.tuple([z.string().regex(/^\w+$/), secretSchema])))
  .refine(pairs => new Map(pairs).size === pairs.length, 'must not repeat a version')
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
  PROCESSOR_WEBHOOK_SECRET: webhookSecretSchema,
  PROCESSOR_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
});

/** Returns the validated environment, or ends the process with a list of what is wrong. */
export function loadConfig<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  // An empty variable counts as unset. As a number it would be 0, and as HOST every interface.
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    console.error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
