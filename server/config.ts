import { z } from 'zod';
import { StartupError } from './startupError';

const count = z.coerce.number('must be a number').int().positive('must be above 0');

const settings = z
  .object({
    DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: count.default(10),
    TOKEN_SECRET: z
      .string('is required; make one with `openssl rand -hex 32`')
      .min(32, 'must have at least 32 characters'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    TRUSTED_PROXIES: z.string().optional(),
    CORS_ORIGINS: z.string().optional(),
    PROVIDERS_MODULE: z.string().optional(),
    CODES_PER_ADDRESS_PER_HOUR: count.default(120),
    GUEST_QUESTIONS_PER_ADDRESS_PER_DAY: count.default(900),
    LLM_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
    LLM_PROVIDER_NAME: z.string().optional(),
    LLM_TIMEOUT_MS: count.max(55_000).default(25_000),
    LLM_PROMPT_PRODUCTS: count.default(200),
  })
  .refine((values) => !values.LLM_BASE_URL || values.LLM_MODEL, {
    path: ['LLM_MODEL'],
    error: 'is required when LLM_BASE_URL is set',
  });

export type Config = z.infer<typeof settings>;
export type Environment = Record<string, string | undefined>;

function read<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new StartupError(['Correct these settings:', ...problems].join('\n'));
}

export function readConfig(environment: Environment): Config {
  return read(settings, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return read(z.object({ DATABASE_URL: settings.shape.DATABASE_URL }), environment).DATABASE_URL;
}
