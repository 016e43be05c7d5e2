import path from 'node:path';
import { MailDev } from 'maildev';
import { exitWithError } from '../src/cli/runCommand.js';
import { parseConfig, readEnvironment } from '../src/config.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { loadContent } from '../src/features/content/loadContent.js';
import { serverDirectory } from '../src/paths.js';
import { serveUntilSignal } from '../src/serve.js';
import {
  createDatabaseIfMissing,
  DEVELOPMENT_DATABASE_URL,
} from './databases.js';
import { loadDemoData } from './demo/index.js';
import { testLogins } from './testLogins.js';

const LOOPBACK = '127.0.0.1';

function printAddresses(port: number, inboxPort: number): void {
  const logins = Object.entries(testLogins).map(
    ([role, { email, password }]) =>
      `  ${role.padEnd(9)}${email} / ${password}`,
  );
  console.log(
    [
      `API          http://${LOOPBACK}:${port}`,
      `Back office  http://${LOOPBACK}:${port}/admin/`,
      `Mail inbox   http://${LOOPBACK}:${inboxPort}`,
      'Test logins',
      ...logins,
    ].join('\n'),
  );
}

async function runDevelopmentServer(): Promise<void> {
  const environment = readEnvironment();
  const inboxPort = Number(environment.MAIL_INBOX_PORT ?? 1080);
  const smtpPort = Number(environment.MAIL_SMTP_PORT ?? 1025);
  const config = parseConfig({
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    PUBLIC_URL: `http://${LOOPBACK}:${environment.PORT ?? 3000}`,
    MEDIA_DIRECTORY: path.join(serverDirectory, '.data/media'),
    MAIL_FROM: 'Oulfa <contact@oulfa.test>',
    OPERATOR_NAME: 'Association de démonstration',
    OPERATOR_EMAIL: 'contact@oulfa.test',
    LOG_LEVEL: 'warn',
    ...environment,
    HOST: LOOPBACK,
    SMTP_URL: `smtp://${LOOPBACK}:${smtpPort}?ignoreTLS=true`,
  });

  await createDatabaseIfMissing(config.databaseUrl);
  const context = await createContext(config);
  await migrateDatabase(context);
  await loadContent(context);
  // `DEMO_DATA=off` shows the app as it is on a new production server.
  if (process.env.DEMO_DATA !== 'off') await loadDemoData(context);

  const inbox = new MailDev({
    ip: LOOPBACK,
    smtp: smtpPort,
    webIp: LOOPBACK,
    web: inboxPort,
    silent: true,
  });
  await inbox.start();
  await serveUntilSignal(context, (port) => printAddresses(port, inboxPort));
  await inbox.stop();
  await context.pool.end();
}

await runDevelopmentServer().catch(exitWithError);
