import {availableParallelism} from 'node:os';
import path from 'node:path';
import {z} from 'zod';
import {emailSchema} from './http/schemas.ts';
import {WEBMAIL_SERVERS} from './mailboxes/webmailProviders.ts';
import {oidcEnvironmentShape, readOidcSettings} from './oidc/oidcSettings.ts';

const ENCRYPTION_KEY_BYTE_COUNT = 32;

const requiredString = z.string({error: 'is required'});
const positiveInteger = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: requiredString.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: requiredString.pipe(z.coerce.number<string>().int().min(0).max(65_535)),
  PUBLIC_URL: requiredString.pipe(
    z
      .url({protocol: /^https?$/, error: 'must be an http:// or https:// URL'})
      .regex(/^[^/]+\/\/[^/?#]+\/*$/, 'must have no path'),
  ),
  SMTP_URL: requiredString.pipe(
    z.url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL'}),
  ),
  MAIL_FROM: requiredString.includes('@', 'must contain an e-mail address'),
  MEDIA_DIRECTORY: requiredString,
  ENCRYPTION_KEY: requiredString
    .transform(value => Buffer.from(value, 'base64'))
    .refine(
      key => key.length === ENCRYPTION_KEY_BYTE_COUNT,
      `must be ${ENCRYPTION_KEY_BYTE_COUNT} bytes in base64 (openssl rand -base64 32)`,
    ),
  HOST: z.string().optional(),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WORKER_CONCURRENCY: positiveInteger.default(Math.min(4, Math.ceil(availableParallelism() / 2))),
  DATABASE_POOL_SIZE: positiveInteger.min(2).default(10),
  DATABASE_TIMEOUT_SECONDS: positiveInteger.max(3600).default(30),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SIGN_IN_LIMIT_PER_ADDRESS: positiveInteger.default(5),
  SIGN_IN_LIMIT_PER_IP: positiveInteger.default(100),
  OUTBOUND_ALLOWED_HOSTS: z.string().default(''),
  MAILBOX_FETCH_INTERVAL_MINUTES: positiveInteger.default(5),
  SUPPORT_EMAILS: z
    .string()
    .default('')
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(emailSchema)),
  ...oidcEnvironmentShape,
});

const configSchema = environmentSchema.transform((environment, refinement) => ({
  databaseUrl: environment.DATABASE_URL,
  port: environment.PORT,
  /** Without a trailing slash. */
  publicUrl: environment.PUBLIC_URL.replace(/\/+$/, ''),
  smtpUrl: environment.SMTP_URL,
  mailFrom: environment.MAIL_FROM,
  mediaDirectory: path.resolve(environment.MEDIA_DIRECTORY),
  encryptionKey: environment.ENCRYPTION_KEY,
  host: environment.HOST,
  processRole: environment.PROCESS_ROLE,
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  workerConcurrency: environment.WORKER_CONCURRENCY,
  databasePoolSize: environment.DATABASE_POOL_SIZE,
  databaseTimeoutMs: environment.DATABASE_TIMEOUT_SECONDS * 1000,
  logLevel: environment.LOG_LEVEL,
  signInLimitPerAddress: environment.SIGN_IN_LIMIT_PER_ADDRESS,
  signInLimitPerIp: environment.SIGN_IN_LIMIT_PER_IP,
  outboundAllowedHosts: environment.OUTBOUND_ALLOWED_HOSTS.split(/[\s,]+/).filter(Boolean),
  mailboxFetchIntervalMinutes: environment.MAILBOX_FETCH_INTERVAL_MINUTES,
  supportEmails: environment.SUPPORT_EMAILS,
  oidcSettings: readOidcSettings(environment, refinement),
  webmailServers: WEBMAIL_SERVERS,
}));

export type Config = z.output<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

/** Throws a ConfigError that names each invalid variable, without its value. */
export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({DATABASE_URL: true}), environment).DATABASE_URL;
}
