import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { serverDirectory } from './paths.js';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .regex(
      /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:|\/|$))/,
      'must use https unless the host is localhost or 127.0.0.1',
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIRECTORY: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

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
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    logLevel: data.LOG_LEVEL,
  };
}
