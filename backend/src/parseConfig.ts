import {z} from 'zod';

const MAX_PORT = 65_535;
const CERT_FINGERPRINT_PATTERN = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;
const ORIGIN_PATTERN = /^https?:\/\/[^/?#]+\/?$/i;

const requiredTextSchema = z.string({error: 'is required'});

const certFingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    CERT_FINGERPRINT_PATTERN,
    'must be SHA-256 fingerprints (AB:CD:...), separated by commas',
  );

/** Each variable is described in .env.example. */
const configSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://',
  ),
  PUBLIC_URL: requiredTextSchema
    .regex(ORIGIN_PATTERN, 'must be an origin, such as https://example.com')
    .pipe(z.url())
    .transform(url => new URL(url).origin),
  SMTP_URL: requiredTextSchema.regex(
    /^smtps?:\/\/./,
    'must start with smtp:// or smtps://',
  ),
  MAIL_FROM: requiredTextSchema.includes('@', 'must contain an email address'),
  GOOGLE_APPLICATION_CREDENTIALS: requiredTextSchema,
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(certFingerprintSchema))
    .default([]),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info'),
});

type Config = z.infer<typeof configSchema>;

/** Throws an error with one line for each missing or invalid variable. Blank counts as missing. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const lines = result.error.issues.map(
      ({path, message}) => `${String(path[0])}: ${message}`,
    );
    throw new Error(lines.join('\n'));
  }
  return result.data;
}
