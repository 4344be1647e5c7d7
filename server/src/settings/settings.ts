import path from 'node:path';

import { emailSchema } from '@gingham/contract';
import { z } from 'zod';

export const SETTINGS = Symbol('SETTINGS');

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, { error: 'must be a postgresql:// URL', abort: true })
    // The host may be empty after a user name, when a `host` parameter names a Unix socket.
    .refine(
      (url) => URL.canParse(url.replace('@/', '@localhost/')),
      'must be a valid URL, with special characters in the password percent-encoded',
    ),
});

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const timeoutMsSchema = z.coerce.number().pipe(z.int32().positive());

const settingsSchema = databaseSettingsSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    MEDIA_DIR: z.string().transform((directory) => path.resolve(directory)),
    PUBLIC_URL: httpUrlSchema.transform((url) => new URL(url).href.replace(/\/+$/, '')),
    AUTH_SECRET: z.string().min(32),
    CONTACT_EMAIL: emailSchema,
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: z.coerce.number().int().min(0).optional(),
    SMS_GATEWAY_URL: httpUrlSchema.optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    STATEMENT_TIMEOUT_MS: timeoutMsSchema.default(10_000),
    DELIVERY_TIMEOUT_MS: timeoutMsSchema.default(10_000),
    SHUTDOWN_TIMEOUT_MS: timeoutMsSchema.default(20_000),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAM_ID.BUNDLE_ID')
      .optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform((list) => list.toUpperCase().split(/\s*,\s*/))
      .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be AA:BB:…')))
      .optional(),
  })
  .refine(
    ({ PUBLIC_URL, TRUST_PROXY }) => PUBLIC_URL.startsWith('http:') || TRUST_PROXY !== undefined,
    {
      path: ['TRUST_PROXY'],
      error: 'is required when PUBLIC_URL is https',
    },
  )
  .refine(({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }) => !ANDROID_PACKAGE === !ANDROID_CERT_SHA256, {
    path: ['ANDROID_PACKAGE'],
    error: 'must be set together with ANDROID_CERT_SHA256',
  });

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  /** Each of `problems` starts with the name of a setting. */
  constructor(...problems: string[]) {
    super(`Invalid settings. ${problems.join('; ')}`);
  }
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonBlankEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonBlankEntries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new SettingsError(...problems);
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

/** The CLI needs no setting but this one. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}
