import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { SetupError } from './errors.js';

const count = (fallback) => z.coerce.number().int().positive().default(fallback);
const url = (protocol, example) => z.url({ protocol, error: `Use an address like ${example}` });

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default('.data'),
  PUBLIC_URL: url(/^https?$/, 'https://binjari.example.com').optional(),
  TRUST_PROXY: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  CALLS_PER_USER_MINUTE: count(600),
  CALLS_PER_ADDRESS_MINUTE: count(6000),
});

// The demo reads none of these, so it cannot reach a real database or sender.
const realServerSettings = settings.extend({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use an address like postgres://user:password@host/database')
    .optional(),
  DATABASE_POOL_SIZE: count(10),
  SECRET_KEY: z.string().min(16).optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().optional(),
  SMS_WEBHOOK_URL: url(/^https?$/, 'https://texts.example.com/send').optional(),
  SMS_DAILY_CAP: count(5000),
  PAYMENTS: z.literal('stand-in').optional(),
});

export const isLoopback = (host) => /^(localhost|::1|127(\.\d+){3})$/.test(host);

function parse(schema, env) {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given.map(([k, v]) => [k, v.trim()])));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join('\n'),
  );
}

export function loadConfig(env, { demo = false } = {}) {
  const values = demo
    ? realServerSettings.parse({ PAYMENTS: 'stand-in' })
    : parse(realServerSettings, env);
  Object.assign(values, parse(settings, env));
  const dataDir = path.resolve(values.DATA_DIR, demo ? 'demo' : '');

  return {
    demo,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    callsPerUserMinute: values.CALLS_PER_USER_MINUTE,
    callsPerAddressMinute: values.CALLS_PER_ADDRESS_MINUTE,
    dataDir,
    sqliteFile: path.join(dataDir, demo ? 'demo.sqlite' : 'binjari.sqlite'),
    keyFile: path.join(dataDir, 'secret.key'),
    photoDir: path.join(dataDir, 'photos'),
    databaseUrl: values.DATABASE_URL,
    poolSize: values.DATABASE_POOL_SIZE,
    secretKey: values.SECRET_KEY,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    smsWebhookUrl: values.SMS_WEBHOOK_URL,
    smsDailyCap: values.SMS_DAILY_CAP,
    payments: values.PAYMENTS,
    socket: { helloMs: 10_000, heartbeatMs: 30_000 },
  };
}

function lanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** The address for links when the owner has set none. */
export function defaultPublicUrl({ host }, port) {
  const name = ['0.0.0.0', '::'].includes(host) ? (lanAddress() ?? '127.0.0.1') : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}
