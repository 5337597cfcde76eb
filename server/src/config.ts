import * as z from 'zod';

function createCountSchema(minimum: number, defaultValue: number) {
  return z.coerce.number().int().min(minimum).default(defaultValue);
}

/** What the `migrate` and `grant-pro` commands need. */
export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: createCountSchema(1, 10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;

const APPLE_KEYS = [
  'APPLE_CLIENT_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

export const configSchema = databaseConfigSchema
  .extend({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUST_PROXY_HOPS: createCountSchema(0, 0),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string('must be the sender address of outgoing mail').includes('@'),
    RATE_LIMIT_PER_IP: createCountSchema(1, 100),
    RATE_LIMIT_PER_EMAIL: createCountSchema(1, 10),
    GOOGLE_CLIENT_IDS: z
      .string()
      .transform((list) => list.split(',').map((clientId) => clientId.trim()))
      .optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().startsWith('-----BEGIN PRIVATE KEY-----').optional(),
  })
  .refine(
    (config) => APPLE_KEYS.every((key) => config[key]) || !APPLE_KEYS.some((key) => config[key]),
    { path: ['APPLE_*'], error: `set all of ${APPLE_KEYS.join(', ')}, or none` },
  );
export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function loadConfig<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}
