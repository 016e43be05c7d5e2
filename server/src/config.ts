import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { serverDirectory } from './paths.js';

export function isLoopbackUrl(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

function isOrigin(url: string): boolean {
  return new URL(url).href === `${new URL(url).origin}/`;
}

/** These options of nodemailer turn off encryption or certificate checks, or log each mail. */
function hasUnsafeSmtpOption(url: string): boolean {
  return /ignoreTLS|requireTLS=false|rejectUnauthorized|logger/.test(
    new URL(url).search,
  );
}

const variablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(isOrigin, 'must be an origin, without a path')
    .refine(
      (url) => url.startsWith('https:') || isLoopbackUrl(url),
      'must use https unless the host is localhost or 127.0.0.1',
    ),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, abort: true })
    .refine(
      (url) => isLoopbackUrl(url) || !hasUnsafeSmtpOption(url),
      'must not disable TLS or certificate checks, or enable the logger, for a remote host',
    ),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIRECTORY: z.string().min(1),
  MEDIA_RESERVE_MB: z.coerce.number().int().min(1).default(100),
  OPERATOR_NAME: z.string().trim().min(1),
  OPERATOR_EMAIL: z.email(),
  OPERATOR_ADDRESS: z.string().trim().optional(),
  HOSTING_PROVIDER: z.string().trim().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

// The server speaks plain HTTP, so an https address implies a reverse proxy.
const environmentSchema = variablesSchema.refine(
  ({ PUBLIC_URL, TRUSTED_PROXY_COUNT }) =>
    !PUBLIC_URL.startsWith('https:') || TRUSTED_PROXY_COUNT > 0,
  {
    path: ['TRUSTED_PROXY_COUNT'],
    message:
      'must be at least 1 when PUBLIC_URL uses https, or all clients share the rate limits of the proxy',
  },
);

/** The data controller that the privacy policy names. */
export interface Operator {
  name: string;
  email: string;
  address?: string;
  hostingProvider?: string;
}

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  /** Origin without a trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** Absolute path. */
  mediaDirectory: string;
  /** The free space that uploads leave on the media disk. */
  mediaReserveBytes: number;
  operator: Operator;
  trustedProxyCount: number;
  logLevel: string;
}

/** Returns the process environment, completed by server/.env when it exists. */
export function readEnvironment(): NodeJS.ProcessEnv {
  const filePath = path.join(serverDirectory, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
  return process.env;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(
      `Invalid configuration. Set these variables in the environment or in server/.env:\n${z.prettifyError(error)}`,
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    mediaDirectory: path.resolve(data.MEDIA_DIRECTORY),
    mediaReserveBytes: data.MEDIA_RESERVE_MB * 1e6,
    operator: {
      name: data.OPERATOR_NAME,
      email: data.OPERATOR_EMAIL,
      address: data.OPERATOR_ADDRESS,
      hostingProvider: data.HOSTING_PROVIDER,
    },
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    logLevel: data.LOG_LEVEL,
  };
}
