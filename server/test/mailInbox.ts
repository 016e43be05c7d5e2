import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MailDev, type Servers } from 'maildev';
import { afterAll, beforeAll, beforeEach } from 'vitest';

const LOOPBACK = '127.0.0.1';

type ReceivedMail = Awaited<ReturnType<Servers['smtp']['getEmail']>>;

export interface MailInbox {
  /** Pass it to `setUpTestServer`, which must be called after `setUpMailInbox`. */
  getEnvironment: () => NodeJS.ProcessEnv;
  /** Oldest first. */
  listMails(): Promise<ReceivedMail[]>;
  /** Runs `action` while the SMTP port refuses connections. */
  runDuringOutage(action: () => Promise<unknown>): Promise<void>;
}

/** Gives the test file a local SMTP server, emptied before each test. */
export function setUpMailInbox(): MailInbox {
  let mailDirectory: string;
  let mailDev: MailDev;
  let smtp: Servers['smtp'];
  let port = 0;

  async function startInbox(): Promise<void> {
    mailDev = new MailDev({
      ip: LOOPBACK,
      smtp: port,
      mailDirectory,
      disableWeb: true,
      silent: true,
    });
    ({ smtp } = await mailDev.start());
    port = smtp.getPort();
  }

  beforeAll(async () => {
    mailDirectory = await mkdtemp(path.join(tmpdir(), 'oulfa-mail-'));
    await startInbox();
  });
  beforeEach(async () => {
    await smtp.deleteAllEmails();
  });
  afterAll(async () => {
    await mailDev.stop();
    await rm(mailDirectory, { recursive: true });
  });

  return {
    getEnvironment: () => ({
      SMTP_URL: `smtp://${LOOPBACK}:${port}?ignoreTLS=true`,
    }),
    async listMails() {
      const mails = await smtp.getAllEmails();
      return mails.toSorted(
        (first, second) => Number(first.time) - Number(second.time),
      );
    },
    async runDuringOutage(action) {
      await mailDev.stop();
      await action().finally(startInbox);
    },
  };
}
